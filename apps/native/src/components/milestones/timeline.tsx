import { useRef } from "react";
import { type LayoutChangeEvent, type ScrollView, View } from "react-native";

import { isMilestoneLocked } from "@/domain/access";
import type { Habit } from "@/domain/habit";
import { formatMilestoneSpan } from "@/domain/milestones";
import { pluralize } from "@/domain/wording";
import { useAccess, useRequirePremium } from "@/hooks/use-access";

import { KindTile } from "../habit/kind-tile";
import { Card } from "../ui/card";
import { HeroBanner } from "../ui/hero-banner";
import { MedicalNotice } from "../ui/notice";
import { Screen } from "../ui/screen";
import { ScreenHeader } from "../ui/screen-header";
import { Text } from "../ui/text";
import { MilestoneRow } from "./milestone-row";
import { useTimeline } from "./use-timeline";

// How far down the list the next milestone sits on opening, which leaves room for reached ones.
const NEXT_ROW_OFFSET = 300;

export function Timeline({ habit }: { habit: Habit }) {
  const access = useAccess();
  const requirePremium = useRequirePremium();
  const { rows, reachedCount, setName } = useTimeline(habit);
  const lockedRows = rows.filter(({ milestone }) => isMilestoneLocked(milestone, access));
  const lastLocked = lockedRows.at(-1);
  const scrollRef = useRef<ScrollView>(null);

  function scrollToRow({ nativeEvent }: LayoutChangeEvent) {
    scrollRef.current?.scrollTo({
      y: Math.max(0, nativeEvent.layout.y - NEXT_ROW_OFFSET),
      animated: false,
    });
  }

  const header = (
    <>
      <ScreenHeader title={setName} />
      <View className="flex-row items-center gap-3 px-5 pb-2.5">
        <KindTile kind={habit.kind} />
        <View className="flex-1">
          <Text variant="heading" maxFontSizeMultiplier={1.3}>
            {reachedCount} of {rows.length} reached
          </Text>
          <Text variant="small" tone="muted" maxFontSizeMultiplier={1.3}>
            General information, not medical advice
          </Text>
        </View>
      </View>
    </>
  );
  const banner = lastLocked && (
    <HeroBanner
      title="See the whole road ahead"
      description={`${lockedRows.length} more ${pluralize(lockedRows.length, "milestone")}, up to ${formatMilestoneSpan(lastLocked.milestone)}`}
      onPress={() => requirePremium("timeline")}
    />
  );

  return (
    <Screen scrollRef={scrollRef} header={header} footer={banner}>
      <Card className="gap-0">
        {rows.map((row, index) => (
          <MilestoneRow
            key={row.milestone.offsetHours}
            habit={habit}
            {...row}
            isLast={index === rows.length - 1}
            onLayout={row.state === "next" ? scrollToRow : undefined}
          />
        ))}
      </Card>
      <MedicalNotice />
    </Screen>
  );
}
