import { useNavigation } from "@react-navigation/native";

import { deleteAllRecords, purgeDeletedRows } from "@/db/queries/delete-data";
import { resetStores } from "@/stores/reset-stores";

import { useBlockingMutation } from "./use-blocking-mutation";
import { useDatabase } from "./use-database";
import { useServices } from "./use-services";
import { useWriteWithHandler } from "./use-write";

/** `name` is shown to the user if `run` fails. */
type DeletionStep = { name: string; run: () => unknown };

/** Runs every step, whatever the others do, and returns the names of those that failed. */
async function runSteps(steps: DeletionStep[]): Promise<string[]> {
  const results = await Promise.allSettled(steps.map(async ({ run }) => await run()));
  return steps.filter((_, index) => results[index]?.status === "rejected").map(({ name }) => name);
}

/** Returns to the tour once nothing is left. Otherwise the screen stays, for another attempt. */
export function useDeleteAllData() {
  const navigation = useNavigation();
  const database = useDatabase();
  const { voice, notifications, widget, dataFiles } = useServices();
  const write = useWriteWithHandler((message) => {
    throw new Error(message);
  });

  // The settings hold the app lock, which must outlast the records that it protects.
  function deleteRecordsAndSettings() {
    write(deleteAllRecords);
    resetStores();
    purgeDeletedRows(database);
  }

  const { mutate, isPending, data } = useBlockingMutation(async () => {
    const failedNames = await runSteps([
      { name: "your settings, habits and history", run: deleteRecordsAndSettings },
      { name: "your voice recording", run: () => voice.deleteAllRecordings() },
      { name: "your reminders", run: () => notifications.clearAll() },
      { name: "the widget’s streak", run: () => widget.clearSnapshot() },
      { name: "temporary files", run: () => dataFiles.deleteCachedFiles() },
    ]);
    if (failedNames.length === 0) navigation.reset({ routes: [{ name: "Tour" }] });
    return failedNames;
  });
  return { deleteAll: () => mutate(), isDeleting: isPending, failedNames: data ?? [] };
}
