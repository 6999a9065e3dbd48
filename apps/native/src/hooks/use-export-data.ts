import { lightFormat } from "date-fns/lightFormat";
import { useEffect, useEffectEvent } from "react";

import { countRecords, exportData } from "@/db/queries/export-data";
import { useSettingsStore } from "@/stores/settings-store";

import { useAppStateEffect } from "./use-app-state";
import { useBlockingMutation } from "./use-blocking-mutation";
import { useDatabase, useDatabaseQuery } from "./use-database";
import { useServices } from "./use-services";

export function useRecordCounts() {
  return useDatabaseQuery(["recordCounts"], countRecords);
}

export function useExportData() {
  const database = useDatabase();
  const { dataFiles } = useServices();

  return useBlockingMutation(() => {
    const now = Date.now();
    const text = exportData(database, useSettingsStore.getState(), now);
    return dataFiles.shareFile(`wane-export-${lightFormat(now, "yyyy-MM-dd")}.json`, text);
  });
}

/** Deletes exports that an ended process left behind, on mount and in each foreground. */
export function useExportCleanup(): void {
  const { dataFiles } = useServices();
  // After a failure, the next foreground tries again.
  const deleteExpiredExports = () => void dataFiles.deleteExpiredExports().catch(() => {});
  const deleteOnMount = useEffectEvent(deleteExpiredExports);

  useEffect(() => deleteOnMount(), []);
  useAppStateEffect("active", deleteExpiredExports);
}
