import { useNavigation } from "@react-navigation/native";
import { revalidateLogic, useForm } from "@tanstack/react-form";
import { randomUUID } from "expo-crypto";
import { useState } from "react";

import { addHabit, editHabit } from "@/db/queries/habits";
import { getLastStreakEnd } from "@/db/queries/streak-records";
import type { Habit } from "@/domain/habit";
import { validateStreakStart } from "@/domain/validation";
import { useDatabase } from "@/hooks/use-database";
import { useFormat } from "@/hooks/use-format";
import { useSubmit } from "@/hooks/use-write";

import { getInitialValues, parseHabitForm } from "./habit-form-values";

export type HabitFormApi = ReturnType<typeof useHabitForm>["form"];

/** Edits `habit`, or adds a habit when it is undefined. */
export function useHabitForm(habit: Habit | undefined) {
  const navigation = useNavigation();
  const database = useDatabase();
  const format = useFormat();
  const { submit, errorMessage, hasSubmitted } = useSubmit();
  const [defaultValues] = useState(() => getInitialValues(habit, format));

  const form = useForm({
    defaultValues,
    validationLogic: revalidateLogic(),
    canSubmitWhenInvalid: true,
    onSubmit: ({ value }) => {
      const isSaved = submit((connection, context) => {
        const input = parseHabitForm(value, format, context.now);
        if (!habit) return addHabit(connection, { ...input, id: randomUUID() }, context);

        // The field may show the spend rounded for another currency. Untouched, it is kept exactly.
        const dailySpend =
          value.spendText === defaultValues.spendText ? habit.dailySpend : input.dailySpend;
        editHabit(connection, { ...input, dailySpend, id: habit.id }, context);
      });
      if (!isSaved) return;
      if (habit) navigation.goBack();
      else
        navigation.navigate("Main", { screen: "Tabs", params: { screen: "Home" } }, { pop: true });
    },
  });

  function validateStart(start: number | null): string | undefined {
    const now = Date.now();
    return validateStreakStart(
      start ?? now,
      habit ? getLastStreakEnd(database, habit.id) : null,
      now,
    );
  }

  return { form, validateStart, errorMessage, hasSubmitted };
}
