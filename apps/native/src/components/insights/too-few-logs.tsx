import Note01Icon from "@hugeicons/core-free-icons/Note01Icon";
import { View } from "react-native";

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
      message="See when they come and what sets them off. SOS sessions count too."
    />
  );
}

type LogProgressProps = { logCount: number; hasActiveHabit: boolean };

/** A craving belongs to a habit, so without an active one the button adds a habit. */
export function LogProgress({ logCount, hasActiveHabit }: LogProgressProps) {
  const openAddHabit = useOpenAddHabit();
  return (
    <>
      <View className="flex-row items-center gap-3 px-1 pb-1">
        <View className="flex-1">
          <ProgressBar fraction={logCount / MIN_LOG_COUNT} />
        </View>
        <Text variant="smallStrong" tone="muted" maxFontSizeMultiplier={1.5}>
          {logCount} of {MIN_LOG_COUNT} logged
        </Text>
      </View>
      {hasActiveHabit ? (
        <Button label="Log craving" icon={Note01Icon} onPress={() => openCravingSheet()} />
      ) : (
        <Button label="Add a habit" onPress={openAddHabit} />
      )}
    </>
  );
}

export function TooFewMatches({ logCount }: { logCount: number }) {
  return (
    <EmptyState
      illustration={<BarsScene litCount={logCount} />}
      title="Too few cravings in this view"
      message={`It has ${logCount === 0 ? "no cravings" : formatCount(logCount, "craving")}, and patterns need ${MIN_LOG_COUNT}. Try a longer period or another habit.`}
    />
  );
}
