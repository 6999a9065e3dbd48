import { randomUUID } from "expo-crypto";

import { deleteHabit } from "@/db/queries/habits";
import { archiveHabit, restoreHabit } from "@/db/queries/streak-changes";

import { useRequireHabitSlot } from "./use-habits";
import { useShowToast } from "./use-show-toast";
import { useWrite } from "./use-write";

export function useHabitActions(habitId: string) {
  const write = useWrite();
  const showToast = useShowToast();
  const requireHabitSlot = useRequireHabitSlot();

  function restore() {
    if (write((database, context) => restoreHabit(database, habitId, context))) {
      showToast("Restored. A new streak starts now.");
    }
  }

  return {
    archive: () =>
      write((database, { now }) =>
        archiveHabit(database, { habitId, recordId: randomUUID() }, now),
      ),
    remove: () => write((database) => deleteHabit(database, habitId)),
    restore: () => requireHabitSlot(restore),
  };
}
