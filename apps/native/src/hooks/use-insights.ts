import { useIsFocused } from "@react-navigation/native";
import { keepPreviousData, useQuery } from "@tanstack/react-query";

import { type InsightsResult, readInsights } from "@/db/queries/insights";
import type { InsightsFilter } from "@/domain/insights/period";

import { useStartOfToday } from "./use-clock";
import { useDatabase } from "./use-database";

/**
 * Unlike `useDatabaseQuery`, reads only while the screen is focused: a write elsewhere marks the
 * result stale, and the next focus reads it again. Undefined before the first focus.
 */
export function useInsights(filter: InsightsFilter): InsightsResult | undefined {
  const database = useDatabase();
  const isFocused = useIsFocused();
  const startOfToday = useStartOfToday();
  const readResult = () => readInsights(database, filter, startOfToday);

  return useQuery({
    queryKey: ["insights", filter, startOfToday],
    queryFn: readResult,
    enabled: isFocused,
    initialData: () => (isFocused ? readResult() : undefined),
    placeholderData: keepPreviousData,
    throwOnError: true,
  }).data;
}
