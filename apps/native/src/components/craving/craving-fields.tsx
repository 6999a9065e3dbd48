import { MAX_NOTE_LENGTH } from "@/domain/craving";

import { HabitChips } from "../habit/habit-chips";
import { DateTimeField } from "../ui/date-time-field";
import { Section } from "../ui/section";
import { NoteField } from "../ui/text-field";
import { IntensityPicker, TriggerPicker } from "./craving-pickers";
import type { useCravingForm } from "./use-craving-form";

export function CravingFields({ form }: { form: ReturnType<typeof useCravingForm> }) {
  const { values, errors, setFields, habitChoices } = form;
  return (
    <>
      {habitChoices.length > 0 && (
        <HabitChips habits={habitChoices} selectedId={form.habitId} onSelect={form.setHabitId} />
      )}
      <IntensityPicker
        error={errors.intensity}
        value={values.intensity}
        onChange={(intensity) => setFields({ intensity })}
      />
      <TriggerPicker
        error={errors.trigger}
        value={values.trigger}
        onChange={(trigger) => setFields({ trigger })}
      />
      <DateTimeField label="When?" value={values.at} onChange={form.setTime} error={errors.time} />
      <Section error={errors.note}>
        <NoteField
          label="Note"
          placeholder="Add a note, if you like"
          maxLength={MAX_NOTE_LENGTH}
          value={values.note}
          onChangeText={(note) => setFields({ note })}
        />
      </Section>
    </>
  );
}
