import Note01Icon from "@hugeicons/core-free-icons/Note01Icon";

import { type CravingLog, getIntensityName, TRIGGER_NAMES } from "@/domain/craving";
import { useFormat } from "@/hooks/use-format";
import { openCravingSheet } from "@/stores/craving-sheet-store";
import { TRIGGER_ICONS } from "@/theme/trigger-icons";

import { Text } from "../ui/text";
import { Touchable } from "../ui/touchable";
import { HISTORY_ROW_CLASS_NAME, HistoryRowContent } from "./history-row";

const OUTCOMES = {
  resisted: { name: "Beaten", tone: "success" },
  slipped: { name: "Slipped", tone: "warning" },
  abandoned: { name: "Left early", tone: "muted" },
  logged: { name: "Logged", tone: "muted" },
} as const;

export function CravingRow({ log }: { log: CravingLog }) {
  const { formatDateTime } = useFormat();
  const outcome = OUTCOMES[log.outcome];
  const untitled = log.viaSos ? "SOS" : "Craving";
  const title = log.trigger === null ? untitled : TRIGGER_NAMES[log.trigger];
  const details = [formatDateTime(log.at), log.intensity && getIntensityName(log.intensity)]
    .filter(Boolean)
    .join(" · ");

  return (
    <Touchable
      label={title}
      details={[outcome.name, details, log.note]}
      accessibilityHint="Edit or delete this craving"
      className={HISTORY_ROW_CLASS_NAME}
      onPress={() => openCravingSheet({ log })}
    >
      <HistoryRowContent
        icon={log.trigger === null ? Note01Icon : TRIGGER_ICONS[log.trigger]}
        title={title}
        details={details}
        note={log.note}
      >
        <Text variant="smallStrong" tone={outcome.tone}>
          {outcome.name}
        </Text>
      </HistoryRowContent>
    </Touchable>
  );
}
