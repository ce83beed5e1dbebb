/** The outcome of an operation that can be refused. `error` is a sentence for the user. */
export type Result<Data> = { success: true; data: Data } | { success: false; error: string };

export function createSuccess<Data>(data: Data): Result<Data> {
  return { success: true, data };
}

export function createFailure(error: string): Result<never> {
  return { success: false, error };
}
