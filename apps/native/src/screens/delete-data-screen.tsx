import CrownIcon from "@hugeicons/core-free-icons/CrownIcon";
import Delete02Icon from "@hugeicons/core-free-icons/Delete02Icon";
import Upload01Icon from "@hugeicons/core-free-icons/Upload01Icon";
import { useNavigation } from "@react-navigation/native";
import { useState } from "react";

import { FileScene } from "@/components/data/file-scene";
import { Button } from "@/components/ui/button";
import { ListGroup, ListRow } from "@/components/ui/list";
import { Notice } from "@/components/ui/notice";
import { FormScreen } from "@/components/ui/screen";
import { ScreenHeader } from "@/components/ui/screen-header";
import { Section } from "@/components/ui/section";
import { Text } from "@/components/ui/text";
import { TextField } from "@/components/ui/text-field";
import { useDeleteAllData } from "@/hooks/use-delete-all-data";

const CONFIRMATION_WORD = "DELETE";

export function DeleteDataScreen() {
  const { navigate } = useNavigation();
  const [typedText, setTypedText] = useState("");
  const { deleteAll, isDeleting, failedNames } = useDeleteAllData();
  const hasFailed = failedNames.length > 0;

  return (
    <FormScreen
      header={<ScreenHeader title="Delete all data" />}
      footer={
        <>
          {hasFailed && (
            <Notice tone="danger">
              Wane couldn’t finish deleting {failedNames.join(" and ")}. Everything else is gone.
            </Notice>
          )}
          <Button
            label={hasFailed ? "Try again" : "Delete everything"}
            variant="danger"
            isDisabled={typedText.trim().toUpperCase() !== CONFIRMATION_WORD}
            isBusy={isDeleting}
            onPress={deleteAll}
          />
        </>
      }
    >
      <FileScene icon={Delete02Icon} />
      <Text role="heading" variant="title" className="pt-2">
        Erase everything.
      </Text>
      <Text tone="muted">
        Your habits, streaks, cravings, plans, voice recording and settings will be gone. This can’t
        be undone.
      </Text>
      <Section label={`Type “${CONFIRMATION_WORD}” to confirm`}>
        <TextField
          label={`Type ${CONFIRMATION_WORD} to confirm`}
          value={typedText}
          onChangeText={setTypedText}
          autoCapitalize="characters"
          autoComplete="off"
          autoCorrect={false}
          returnKeyType="done"
        />
      </Section>
      <ListGroup>
        <ListRow
          label="Export a copy first"
          icon={Upload01Icon}
          onPress={() => navigate("ExportData")}
        />
      </ListGroup>
      <Notice icon={CrownIcon}>
        This doesn’t cancel a subscription. Restore purchases brings Premium back.
      </Notice>
    </FormScreen>
  );
}
