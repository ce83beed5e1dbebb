import type { AssistantField, AssistantKind } from "@pendage/shared";

export interface AssistantCredentials {
  /** The full HTTPS address of a chat-completions endpoint. */
  endpoint: string;
  model: string;
  key: string;
}

/** What screens may know of the saved credentials. The key never leaves the service. */
export interface AssistantProfile {
  endpoint: string;
  host: string;
  model: string;
  maskedKey: string;
}

export type AssistantFailure =
  | "notConfigured"
  | "keyRefused"
  | "endpointNotFound"
  | "requestRejected"
  | "rateLimited"
  | "serverError"
  | "unreadableReply"
  | "timeout"
  | "unreachable";

/** Its message never quotes the response, because providers echo the key in their errors. */
export class AssistantError extends Error {
  constructor(
    readonly failure: AssistantFailure,
    options?: ErrorOptions,
  ) {
    super(`Assistant request failed: ${failure}`, options);
  }
}

export type AssistantForm = Record<keyof AssistantCredentials, string>;
export type AssistantFormErrors = Partial<AssistantForm>;

export interface Assistant {
  /** Returns null when no key is saved. */
  getProfile(): Promise<AssistantProfile | null>;
  /**
   * Validates and saves `form`. An empty key keeps the saved key, for the same host only.
   * Returns the message of each invalid field, or null once saved.
   */
  saveCredentials(form: AssistantForm): Promise<AssistantFormErrors | null>;
  deleteCredentials(): Promise<void>;
  /** Sends a fixed greeting with no notebook data. Rejects with an `AssistantError`. */
  testConnection(): Promise<void>;
  /** Sends one request and returns the reply's text. Rejects with an `AssistantError`. */
  run(
    kind: AssistantKind,
    fields: AssistantField[],
    photoJpeg?: Uint8Array,
    signal?: AbortSignal,
  ): Promise<string>;
}
