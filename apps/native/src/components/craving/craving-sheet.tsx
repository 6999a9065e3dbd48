import Cancel01Icon from "@hugeicons/core-free-icons/Cancel01Icon";
import { useState } from "react";
import { View } from "react-native";

import { useShowToast } from "@/hooks/use-show-toast";
import {
  closeCravingSheet,
  type CravingSheetRequest,
  useCravingSheetStore,
} from "@/stores/craving-sheet-store";

import { Button } from "../ui/button";
import { IconButton } from "../ui/icon-button";
import { Notice } from "../ui/notice";
import { Sheet, useSheet } from "../ui/sheet";
import { Text } from "../ui/text";
import { CravingFields } from "./craving-fields";
import { useCravingForm } from "./use-craving-form";

// Asked inside the sheet, because a dialog cannot be drawn above a native sheet.
const QUESTIONS = {
  discard: { title: "Leave without saving?", confirmLabel: "Discard", cancelLabel: "Keep editing" },
  delete: { title: "Delete this craving?", confirmLabel: "Delete", cancelLabel: "Keep it" },
};

function CravingSheet({ request }: { request: CravingSheetRequest }) {
  const form = useCravingForm(request);
  const sheet = useSheet(closeCravingSheet);
  const showToast = useShowToast();
  const [question, setQuestion] = useState<keyof typeof QUESTIONS | null>(null);
  const { log } = request;
  const formTitle = log ? "Craving details" : "Log a craving";
  const title = question ? QUESTIONS[question].title : formTitle;

  const dismissWith = (message: string) => sheet.dismiss().then(() => showToast(message));
  const requestClose = () => (form.hasTypedText ? setQuestion("discard") : sheet.dismiss());

  function confirm() {
    if (question === "discard") return sheet.dismiss();
    if (log && form.remove(log.id)) return dismissWith("Craving deleted.");
    setQuestion(null);
  }

  const footer = question ? (
    <>
      <Button label={QUESTIONS[question].confirmLabel} variant="danger" onPress={confirm} />
      <Button
        label={QUESTIONS[question].cancelLabel}
        variant="secondary"
        onPress={() => setQuestion(null)}
      />
    </>
  ) : (
    <>
      {form.errors.write !== null && <Notice tone="danger">{form.errors.write}</Notice>}
      <Button label="Save" onPress={() => form.save() && dismissWith("Craving saved.")} />
    </>
  );

  return (
    <Sheet
      controller={sheet}
      label={title}
      footer={footer}
      isDismissible={!form.hasTypedText}
      onDismissAttempt={requestClose}
    >
      <View className="flex-row items-center justify-between gap-2">
        <Text role="heading" variant="subtitle" className="shrink">
          {title}
        </Text>
        {!question && <IconButton label="Close" icon={Cancel01Icon} onPress={requestClose} />}
      </View>
      {!question && <CravingFields form={form} />}
      {!question && log && (
        <Button label="Delete craving" variant="dangerLink" onPress={() => setQuestion("delete")} />
      )}
    </Sheet>
  );
}

/** Shows the sheet that `openCravingSheet` asks for, above any screen. */
export function CravingSheetHost() {
  const request = useCravingSheetStore((state) => state.request);
  return request && <CravingSheet key={request.log?.id} request={request} />;
}
