import { useState } from "react";

import { listCravings } from "@/db/queries/cravings";
import { findLatestRelapse, listStreakRecords } from "@/db/queries/streak-records";
import type { CravingLog } from "@/domain/craving";
import type { StreakRecord } from "@/domain/streak";

import { useDatabaseQuery } from "./use-database";

const FIRST_PAGE_SIZE = 10;

export type HistoryTab = "streaks" | "cravings";

/** The newest rows of one history. `loadMore` doubles them, so scrolling reads each about twice. */
export function useHistoryPage(habitId: string) {
  const [{ tab, limit }, setPage] = useState({
    tab: "streaks" as HistoryTab,
    limit: FIRST_PAGE_SIZE,
  });
  const rows = useDatabaseQuery<(StreakRecord | CravingLog)[]>(
    ["history", habitId, tab, limit],
    (database) => (tab === "streaks" ? listStreakRecords : listCravings)(database, habitId, limit),
  );
  const latestRelapse = useDatabaseQuery(["latestRelapse", habitId], (database) =>
    findLatestRelapse(database, habitId),
  );

  return {
    tab,
    rows,
    latestRelapseId: latestRelapse?.id,
    selectTab: (nextTab: HistoryTab) => setPage({ tab: nextTab, limit: FIRST_PAGE_SIZE }),
    loadMore: () => {
      if (rows.length === limit) setPage({ tab, limit: limit * 2 });
    },
  };
}
