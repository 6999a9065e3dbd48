import Cancel01Icon from "@hugeicons/core-free-icons/Cancel01Icon";
import { useState } from "react";
import { View } from "react-native";

import { MAX_NOTE_LENGTH } from "@/domain/craving";
import { useShowToast } from "@/hooks/use-show-toast";
import {
  closeCravingSheet,
  type CravingSheetRequest,
  useCravingSheetStore,
} from "@/stores/craving-sheet-store";

import { HabitChips } from "../habit/habit-chips";
import { Button } from "../ui/button";
import { DateTimeField } from "../ui/date-time-field";
import { IconButton } from "../ui/icon-button";
import { Notice } from "../ui/notice";
import { Section } from "../ui/section";
import { Sheet } from "../ui/sheet";
import { Text } from "../ui/text";
import { NoteField } from "../ui/text-field";
import { IntensityPicker, TriggerPicker } from "./craving-pickers";
import { useCravingForm } from "./use-craving-form";

// Asked inside the sheet, because a dialog cannot be drawn above a native sheet on Android.
const QUESTIONS = {
  discard: { title: "Leave without saving?", confirmLabel: "Discard", cancelLabel: "Keep editing" },
  delete: { title: "Delete this craving?", confirmLabel: "Delete", cancelLabel: "Keep it" },
};

function CravingSheet({ request }: { request: CravingSheetRequest }) {
  const form = useCravingForm(request);
  const showToast = useShowToast();
  const [question, setQuestion] = useState<keyof typeof QUESTIONS | null>(null);
  const { values, errors, setFields } = form;
  const { log } = request;
  const title = log ? "Craving details" : "Log a craving";

  return (
    <Sheet
      label={title}
      onClose={closeCravingSheet}
      isDismissible={!form.hasTypedText}
      onDismissAttempt={() => setQuestion("discard")}
    >
      {(dismiss) => {
        const dismissWith = (message: string) => dismiss().then(() => showToast(message));
        const confirm = () => {
          if (question === "discard") return dismiss();
          if (log && form.remove(log.id)) return dismissWith("Craving deleted.");
          setQuestion(null);
        };

        if (question) {
          return (
            <>
              <Text role="heading" variant="subtitle">
                {QUESTIONS[question].title}
              </Text>
              <Button label={QUESTIONS[question].confirmLabel} variant="danger" onPress={confirm} />
              <Button
                label={QUESTIONS[question].cancelLabel}
                variant="secondary"
                onPress={() => setQuestion(null)}
              />
            </>
          );
        }
        return (
          <>
            <View className="flex-row items-center justify-between gap-2">
              <Text role="heading" variant="subtitle" className="shrink">
                {title}
              </Text>
              <IconButton
                label="Close"
                icon={Cancel01Icon}
                onPress={() => (form.hasTypedText ? setQuestion("discard") : dismiss())}
              />
            </View>
            {form.habitChoices.length > 0 && (
              <HabitChips
                habits={form.habitChoices}
                selectedId={form.habitId}
                onSelect={form.setHabitId}
              />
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
            <DateTimeField
              label="When?"
              value={values.at}
              onChange={form.setTime}
              error={errors.time}
            />
            <Section error={errors.note}>
              <NoteField
                label="Note"
                placeholder="Add a note, if you like"
                maxLength={MAX_NOTE_LENGTH}
                value={values.note}
                onChangeText={(note) => setFields({ note })}
              />
            </Section>
            {errors.write !== null && <Notice tone="danger">{errors.write}</Notice>}
            <Button label="Save" onPress={() => form.save() && dismissWith("Craving saved.")} />
            {log && (
              <Button
                label="Delete craving"
                variant="dangerLink"
                onPress={() => setQuestion("delete")}
              />
            )}
          </>
        );
      }}
    </Sheet>
  );
}

/** Shows the sheet that `openCravingSheet` asks for, above any screen. */
export function CravingSheetHost() {
  const request = useCravingSheetStore((state) => state.request);
  return request && <CravingSheet key={request.log?.id} request={request} />;
}
