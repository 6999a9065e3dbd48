import { type QueryKey, useQuery } from "@tanstack/react-query";
import { createContext } from "react";

import type { Database } from "@/db/database";

import { useRequiredContext } from "./use-required-context";

export const DatabaseContext = createContext<Database | null>(null);

export function useDatabase(): Database {
  return useRequiredContext(DatabaseContext, "DatabaseContext");
}

/**
 * Reads on the first render, so a screen needs no loading state, and again after every write.
 * `queryKey` must hold every argument of `read`, which returns null and never undefined.
 */
export function useDatabaseQuery<Result extends NonNullable<unknown> | null>(
  queryKey: QueryKey,
  read: (database: Database) => Result,
): Result {
  const database = useDatabase();
  const readResult = () => read(database);
  return useQuery({ queryKey, queryFn: readResult, initialData: readResult, throwOnError: true })
    .data as Result;
}
