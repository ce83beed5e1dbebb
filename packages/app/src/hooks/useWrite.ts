import type { Result } from "@pendage/shared";
import { useCallback } from "react";
import type { Database } from "../db/database";
import { useServices } from "../providers/ServicesContext";
import { writeNotebook } from "../services/writeNotebook";

export type WriteFunction = <Data>(operation: (database: Database) => Data) => Result<Data>;

/** Returns `writeNotebook` bound to the open notebook. */
export function useWrite(): WriteFunction {
  const { notebook } = useServices();
  return useCallback((operation) => writeNotebook(notebook, operation), [notebook]);
}
