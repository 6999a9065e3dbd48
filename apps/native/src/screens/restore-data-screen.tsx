import Folder01Icon from "@hugeicons/core-free-icons/Folder01Icon";

import { ExportPreview } from "@/components/data/export-preview";
import { RestoreIntro } from "@/components/data/restore-intro";
import { Button } from "@/components/ui/button";
import { Notice } from "@/components/ui/notice";
import { Screen } from "@/components/ui/screen";
import { ScreenHeader } from "@/components/ui/screen-header";
import { Text } from "@/components/ui/text";
import { useHabits } from "@/hooks/use-habits";
import { usePickExport, useRestoreData } from "@/hooks/use-restore-data";

export function RestoreDataScreen() {
  const { pickedExport, pickExport, isPicking, errorMessage: pickError } = usePickExport();
  const { restore, isRestoring, errorMessage: restoreError } = useRestoreData();
  const hasHabits = useHabits().length > 0;
  const header = <ScreenHeader title="Restore from a file" />;

  if (!pickedExport) {
    return (
      <Screen
        header={header}
        footer={
          <Button
            label={pickError ? "Choose another file" : "Choose a file"}
            icon={Folder01Icon}
            isBusy={isPicking}
            onPress={pickExport}
          />
        }
      >
        <RestoreIntro errorMessage={pickError} />
      </Screen>
    );
  }

  const errorMessage = restoreError ?? pickError;
  return (
    <Screen
      header={header}
      footer={
        <>
          {errorMessage && <Notice tone="danger">{errorMessage}</Notice>}
          {hasHabits && !errorMessage && (
            <Text variant="small" tone="muted" className="text-center">
              This replaces the habits, history and settings on this phone, and can’t be undone.
            </Text>
          )}
          <Button
            label="Replace my data"
            variant={hasHabits ? "danger" : "primary"}
            isBusy={isRestoring}
            isDisabled={isPicking}
            onPress={() => restore(pickedExport.contents)}
          />
          <Button
            label="Choose another file"
            variant="ghost"
            isDisabled={isPicking || isRestoring}
            onPress={pickExport}
          />
        </>
      }
    >
      <ExportPreview {...pickedExport} />
    </Screen>
  );
}
