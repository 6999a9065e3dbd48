import { randomUUID } from "expo-crypto";
import { useState } from "react";

import { deleteCraving, editCraving, logCraving } from "@/db/queries/cravings";
import { isHabitReadOnly } from "@/domain/access";
import type { CravingDetails } from "@/domain/craving";
import { getActiveHabits, getLeadHabit } from "@/domain/habit";
import { RuleError } from "@/domain/rule-error";
import { validateNote, validatePastTime } from "@/domain/validation";
import { useAccess } from "@/hooks/use-access";
import { useHabits } from "@/hooks/use-habits";
import { useSubmit } from "@/hooks/use-write";
import type { CravingSheetRequest } from "@/stores/craving-sheet-store";
import { useSettingsStore } from "@/stores/settings-store";

/** A null `at` stands for the moment of saving. */
type CravingValues = Omit<CravingDetails, "at"> & { at: number | null };

const EMPTY_VALUES: CravingValues = { at: null, intensity: null, trigger: null, note: "" };

export function useCravingForm({ log, habitId: requestedHabitId }: CravingSheetRequest) {
  const habits = useHabits();
  const access = useAccess();
  const leadHabitId = useSettingsStore((settings) => settings.leadHabitId);
  const { submit, errorMessage } = useSubmit();
  const initialValues: CravingValues = log ?? EMPTY_VALUES;
  const [values, setValues] = useState(initialValues);
  const [hasTriedToSave, setHasTriedToSave] = useState(false);
  const [timeError, setTimeError] = useState<string>();

  const editableHabits = getActiveHabits(habits).filter(
    ({ id }) => !isHabitReadOnly(id, habits, access),
  );
  const [habitId, setHabitId] = useState(
    requestedHabitId ?? getLeadHabit(editableHabits, leadHabitId)?.id,
  );
  const noteError = validateNote(values.note);
  // Only a new log needs both. A saved one may come from SOS, where they are optional.
  const intensityError = !log && values.intensity === null ? "Pick how strong it was." : undefined;
  const triggerError = !log && values.trigger === null ? "Pick one, or Other." : undefined;

  function setTime(at: number | null) {
    setValues({ ...values, at });
    setTimeError(at === null ? undefined : validatePastTime(at, Date.now()));
  }

  function save(): boolean {
    setHasTriedToSave(true);
    if (intensityError ?? triggerError ?? timeError ?? noteError) return false;
    return submit((database, context) => {
      const details = { ...values, at: values.at ?? context.now };
      if (log) return editCraving(database, { ...details, id: log.id }, context.now);
      if (habitId === undefined) throw new RuleError("Add a habit first, then log its cravings.");
      logCraving(database, { ...details, id: randomUUID(), habitId }, context);
    });
  }

  return {
    values,
    setFields: (fields: Partial<CravingValues>) => setValues({ ...values, ...fields }),
    setTime,
    habitId,
    setHabitId,
    /** Empty when the habit is already decided. */
    habitChoices:
      log || requestedHabitId || getActiveHabits(habits).length < 2 ? [] : editableHabits,
    hasTypedText: values.note.trim() !== initialValues.note,
    errors: {
      intensity: hasTriedToSave ? intensityError : undefined,
      trigger: hasTriedToSave ? triggerError : undefined,
      time: timeError,
      note: noteError,
      write: errorMessage,
    },
    save,
    remove: (cravingId: string) => submit((database) => deleteCraving(database, cravingId)),
  };
}
