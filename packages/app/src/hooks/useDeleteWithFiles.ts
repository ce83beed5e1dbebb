import type { Database } from "../db/database";
import { useServices } from "../providers/ServicesContext";
import { deleteOrphanFiles } from "../services/photoFiles";
import { useWrite } from "./useWrite";

/**
 * Returns a function that deletes rows, then the photo files that no row names any more. It returns
 * false when the rows could not be deleted.
 */
export function useDeleteWithFiles(): (deleteRows: (database: Database) => void) => boolean {
  const services = useServices();
  const write = useWrite();
  return (deleteRows) => {
    const { success } = write(deleteRows);
    if (success) void deleteOrphanFiles(services);
    return success;
  };
}
