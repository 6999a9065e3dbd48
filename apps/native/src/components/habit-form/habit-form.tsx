import { useStore } from "@tanstack/react-form";

import type { Habit } from "@/domain/habit";
import { validateLabel } from "@/domain/validation";
import { usePlan } from "@/hooks/use-plan";

import { WithdrawalWarning } from "../resources/withdrawal-warning";
import { Button } from "../ui/button";
import { DateTimeField } from "../ui/date-time-field";
import { DiscardGuard } from "../ui/discard-guard";
import { Notice } from "../ui/notice";
import { FormScreen } from "../ui/screen";
import { ScreenHeader } from "../ui/screen-header";
import { Section } from "../ui/section";
import { Text } from "../ui/text";
import { TextField } from "../ui/text-field";
import { KIND_REQUIRED_MESSAGE } from "./habit-form-values";
import { KindPicker } from "./kind-picker";
import { RateFields } from "./rate-fields";
import { useHabitForm } from "./use-habit-form";

function PlanRemovalNotice({ habitId }: { habitId: string }) {
  return (
    usePlan(habitId) && (
      <Notice tone="warning">
        Saving another kind removes this habit’s plan. Your answers are kept.
      </Notice>
    )
  );
}

/** Edits `habit`, or adds a habit when it is undefined. */
export function HabitForm({ habit }: { habit?: Habit }) {
  const { form, validateStart, errorMessage, hasSubmitted } = useHabitForm(habit);
  const hasChanges = useStore(form.store, (state) => !state.isDefaultValue);
  // The field with the error may be scrolled out of view.
  const isRefused = useStore(form.store, (state) => state.submissionAttempts > 0 && !state.isValid);
  const footerMessage = isRefused ? "Not saved yet. Check the field marked in red." : errorMessage;

  return (
    <FormScreen
      header={<ScreenHeader isModal title={habit ? "Edit habit" : "New habit"} />}
      footer={
        <>
          {footerMessage !== null && <Notice tone="danger">{footerMessage}</Notice>}
          <Button
            label={habit ? "Save changes" : "Start my streak"}
            onPress={() => void form.handleSubmit()}
          />
        </>
      }
    >
      <Text role="heading" variant="title">
        What are you quitting?
      </Text>
      <form.Field
        name="kind"
        validators={{
          onDynamic: ({ value }) => (value === null ? KIND_REQUIRED_MESSAGE : undefined),
        }}
        listeners={{
          onChange: ({ value }) =>
            form.setFieldValue("unit", value === habit?.kind ? habit.unit : null),
        }}
      >
        {({ state, handleChange }) => (
          <Section error={state.meta.errors[0]}>
            <KindPicker value={state.value} onChange={handleChange} />
            {habit && state.value !== habit.kind && <PlanRemovalNotice habitId={habit.id} />}
            {state.value === "alcohol" && <WithdrawalWarning />}
          </Section>
        )}
      </form.Field>
      <form.Field name="streakStart" validators={{ onChange: ({ value }) => validateStart(value) }}>
        {({ state, handleChange }) => (
          <DateTimeField
            label="Quit since"
            value={state.value}
            onChange={handleChange}
            error={state.meta.errors[0]}
          />
        )}
      </form.Field>
      <RateFields form={form} />
      <form.Field name="label" validators={{ onChange: ({ value }) => validateLabel(value) }}>
        {({ state, handleChange }) => (
          <Section label="Name, optional" error={state.meta.errors[0]}>
            <TextField
              label="Name, optional"
              placeholder="Your own word for it"
              returnKeyType="done"
              value={state.value}
              onChangeText={handleChange}
              hasError={state.meta.errors.length > 0}
            />
          </Section>
        )}
      </form.Field>
      {habit && (
        <Notice>
          Changes apply to your current streak. Earlier streaks keep the spend they had.
        </Notice>
      )}
      <DiscardGuard hasChanges={hasChanges} hasSubmitted={hasSubmitted} />
    </FormScreen>
  );
}
