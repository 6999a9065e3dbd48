import { useNavigation } from "@react-navigation/native";
import { useForm } from "@tanstack/react-form";
import { randomUUID } from "expo-crypto";

import { saveSosSlip } from "@/db/queries/sos-logs";
import { recordRelapse } from "@/db/queries/streak-changes";
import type { Habit } from "@/domain/habit";
import { validateStreakEnd } from "@/domain/validation";
import { useShowToast } from "@/hooks/use-show-toast";
import { useSubmit } from "@/hooks/use-write";
import { setSosSession, useSosStore } from "@/stores/sos-store";

/** A null `at` stands for the moment of saving. */
const DEFAULT_VALUES: { at: number | null; note: string } = { at: null, note: "" };

export function useRelapseForm(habit: Habit, isFromSos: boolean) {
  const navigation = useNavigation();
  const showToast = useShowToast();
  const { submit, errorMessage, hasSubmitted } = useSubmit();

  const form = useForm({
    defaultValues: DEFAULT_VALUES,
    canSubmitWhenInvalid: true,
    onSubmit: ({ value }) => {
      const session = isFromSos ? useSosStore.getState().session : null;
      const isSaved = submit((database, context) => {
        const relapse = {
          id: randomUUID(),
          habitId: habit.id,
          at: value.at ?? context.now,
          note: value.note,
        };
        if (session) saveSosSlip(database, session, relapse, context.now);
        else recordRelapse(database, relapse, context);
      });
      if (!isSaved) return;

      if (session) setSosSession(null);
      if (isFromSos) navigation.navigate("Main", undefined, { pop: true });
      else navigation.goBack();
      showToast("A new streak has started. You can undo this in History.");
    },
  });

  function validateTime(at: number | null): string | undefined {
    const now = Date.now();
    return validateStreakEnd(at ?? now, habit.streakStart, now);
  }

  return { form, validateTime, errorMessage, hasSubmitted };
}
