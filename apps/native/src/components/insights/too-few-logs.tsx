import Note01Icon from "@hugeicons/core-free-icons/Note01Icon";

import { MIN_LOG_COUNT } from "@/domain/insights/summary";
import { formatCount } from "@/domain/wording";
import { useOpenAddHabit } from "@/hooks/use-habits";
import { openCravingSheet } from "@/stores/craving-sheet-store";

import { Button } from "../ui/button";
import { EmptyState } from "../ui/empty-state";
import { ProgressBar } from "../ui/progress-bar";
import { Text } from "../ui/text";
import { BarsScene } from "./bars-scene";

export function TooFewLogs({ logCount }: { logCount: number }) {
  return (
    <EmptyState
      illustration={<BarsScene litCount={logCount} />}
      title={`Log ${MIN_LOG_COUNT} cravings to see patterns`}
      message="Each one shows more about when they come and what sets them off. SOS sessions count too."
    >
      <ProgressBar fraction={logCount / MIN_LOG_COUNT} />
      <Text variant="smallStrong" tone="muted" className="text-center">
        {logCount} of {MIN_LOG_COUNT} logged
      </Text>
    </EmptyState>
  );
}

/** A craving belongs to a habit, so without an active one this adds a habit. */
export function FirstLogButton({ hasActiveHabit }: { hasActiveHabit: boolean }) {
  const openAddHabit = useOpenAddHabit();
  return hasActiveHabit ? (
    <Button label="Log craving" icon={Note01Icon} onPress={() => openCravingSheet()} />
  ) : (
    <Button label="Add a habit" onPress={openAddHabit} />
  );
}

export function TooFewMatches({ logCount }: { logCount: number }) {
  return (
    <EmptyState
      illustration={<BarsScene litCount={logCount} height={180} />}
      title="Too few cravings in this view"
      message={`It has ${logCount === 0 ? "no cravings" : formatCount(logCount, "craving")}, and patterns need ${MIN_LOG_COUNT}. Try a longer period or another habit.`}
    />
  );
}
