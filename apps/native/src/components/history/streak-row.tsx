import Archive02Icon from "@hugeicons/core-free-icons/Archive02Icon";
import ArrowTurnBackwardIcon from "@hugeicons/core-free-icons/ArrowTurnBackwardIcon";
import Flag02Icon from "@hugeicons/core-free-icons/Flag02Icon";
import { useState } from "react";
import { View } from "react-native";

import { undoRelapse } from "@/db/queries/streak-changes";
import type { StreakRecord } from "@/domain/streak";
import { SECOND_MS } from "@/domain/time";
import { formatDuration } from "@/domain/wording";
import { useFormat } from "@/hooks/use-format";
import { useWrite } from "@/hooks/use-write";

import { Button } from "../ui/button";
import { ConfirmDialog } from "../ui/confirm-dialog";
import { Text } from "../ui/text";
import { HISTORY_ROW_CLASS_NAME, HistoryRowContent } from "./history-row";

export function StreakRow({ record, canUndo }: { record: StreakRecord; canUndo: boolean }) {
  const { formatDate } = useFormat();
  const write = useWrite();
  const [isConfirming, setIsConfirming] = useState(false);
  const isRelapse = record.endedBy === "relapse";

  return (
    <View className={HISTORY_ROW_CLASS_NAME}>
      <HistoryRowContent
        icon={isRelapse ? Flag02Icon : Archive02Icon}
        title={formatDuration(record.lengthSec * SECOND_MS)}
        details={`${formatDate(record.start)} to ${formatDate(record.end)}`}
        note={record.note}
      >
        <Text variant="small" tone="muted">
          {isRelapse ? "Relapse" : "Archived"}
        </Text>
      </HistoryRowContent>
      {canUndo && (
        <Button
          label="Undo relapse"
          variant="link"
          icon={ArrowTurnBackwardIcon}
          className="-mb-2"
          onPress={() => setIsConfirming(true)}
        />
      )}
      {isConfirming && (
        <ConfirmDialog
          title="Undo this relapse?"
          message={`Your streak will count from ${formatDate(record.start)} again, and this entry and its note will be removed.`}
          confirmLabel="Restore my streak"
          onConfirm={() => write((database, { now }) => undoRelapse(database, record, now))}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </View>
  );
}
