import MicOff01Icon from "@hugeicons/core-free-icons/MicOff01Icon";
import SquareUnlock02Icon from "@hugeicons/core-free-icons/SquareUnlock02Icon";
import Upload01Icon from "@hugeicons/core-free-icons/Upload01Icon";

import { FactRow } from "@/components/data/fact-row";
import { FileScene } from "@/components/data/file-scene";
import { RecordCounts } from "@/components/data/record-counts";
import { Button } from "@/components/ui/button";
import { IconTile } from "@/components/ui/icon-tile";
import { ListGroup } from "@/components/ui/list";
import { Notice } from "@/components/ui/notice";
import { Screen } from "@/components/ui/screen";
import { ScreenHeader } from "@/components/ui/screen-header";
import { Text } from "@/components/ui/text";
import { useExportData, useRecordCounts } from "@/hooks/use-export-data";
import { useHabits } from "@/hooks/use-habits";

export function ExportDataScreen() {
  const habits = useHabits();
  const counts = useRecordCounts();
  const { mutate, isPending, isError } = useExportData();

  return (
    <Screen
      header={<ScreenHeader title="Export data" />}
      footer={
        <>
          {isError && (
            <Notice tone="danger">
              The export didn’t finish. Check that your phone has free space, then try again.
            </Notice>
          )}
          <Button
            label="Export my data"
            icon={Upload01Icon}
            isBusy={isPending}
            onPress={() => mutate()}
          />
        </>
      }
    >
      <FileScene icon={Upload01Icon} />
      <Text role="heading" variant="title" className="pt-2">
        Take it with you.
      </Text>
      <Text tone="muted">
        One file holds your streaks, notes, plans and settings. Keep it as a backup, or restore it
        on a new phone.
      </Text>
      <RecordCounts habits={habits} {...counts} />
      <ListGroup>
        <FactRow
          tile={<IconTile icon={MicOff01Icon} size={40} />}
          title="Your voice recording is not included"
          description="It stays on this phone."
        />
        <FactRow
          tile={<IconTile icon={SquareUnlock02Icon} size={40} />}
          title="The file has no password"
          description="Anyone who has it can read it, so keep it somewhere private."
        />
      </ListGroup>
    </Screen>
  );
}
