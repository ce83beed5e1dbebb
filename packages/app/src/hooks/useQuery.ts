import { useIsFocused } from "expo-router";
import isDeepEqual from "fast-deep-equal";
import { useRef, useSyncExternalStore } from "react";
import type { Database } from "../db/database";
import { useServices } from "../providers/ServicesContext";

interface CachedResult<Data> {
  revision: number;
  query: unknown;
  queryArguments: unknown[];
  data: Data;
}

function skipSubscription(): () => void {
  return () => undefined;
}

/**
 * Returns `query(database, ...queryArguments)`, and runs it again after each write. `query` is a
 * module-level repository function. An equal result keeps its identity and causes no render. A
 * screen that is not focused runs no query until it is focused again.
 */
export function useQuery<Arguments extends unknown[], Data>(
  query: (database: Database, ...queryArguments: Arguments) => Data,
  ...queryArguments: Arguments
): Data {
  const { notebook } = useServices();
  const isFocused = useIsFocused();
  const cache = useRef<CachedResult<Data>>(null);

  function getSnapshot(): Data {
    const cached = cache.current;
    const revision = notebook.getRevision();
    const isSameQuery =
      cached?.query === query && isDeepEqual(cached.queryArguments, queryArguments);
    if (isSameQuery && (cached.revision === revision || !isFocused)) return cached.data;

    const freshData = query(notebook.database, ...queryArguments);
    const data = cached && isDeepEqual(cached.data, freshData) ? cached.data : freshData;
    cache.current = { revision, query, queryArguments, data };
    return data;
  }

  return useSyncExternalStore(isFocused ? notebook.subscribe : skipSubscription, getSnapshot);
}
