import { FlashList } from "@shopify/flash-list";
import { type PropsWithChildren, useDeferredValue } from "react";
import { View } from "react-native";

import { useHistoryPage } from "@/hooks/use-history-page";

import { Chip, RadioGroup } from "../ui/chip";
import { Notice } from "../ui/notice";
import { Section } from "../ui/section";
import { CravingRow } from "./craving-row";
import { StreakRow } from "./streak-row";

const EMPTY_MESSAGES = {
  streaks: "You’re on your first streak. Any earlier ones would be kept here.",
  cravings: "No cravings logged yet. Noting them helps you see what sets them off.",
};

/** The streak and craving history. `children` scroll above it. */
export function HistoryList({ habitId, children }: PropsWithChildren<{ habitId: string }>) {
  const { tab, rows, latestRelapseId, selectTab, loadMore } = useHistoryPage(habitId);

  // The rows start below the first screen, so they render after it is on display.
  const areRowsShown = useDeferredValue(true, false);

  return (
    <FlashList
      data={areRowsShown ? rows : []}
      extraData={latestRelapseId}
      keyExtractor={(row) => row.id}
      getItemType={() => tab}
      onEndReached={areRowsShown ? loadMore : null}
      showsVerticalScrollIndicator={false}
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={{ paddingHorizontal: 20, paddingTop: 4, paddingBottom: 12 }}
      renderItem={({ item }) =>
        "endedBy" in item ? (
          <StreakRow record={item} canUndo={item.id === latestRelapseId} />
        ) : (
          <CravingRow log={item} />
        )
      }
      ListEmptyComponent={areRowsShown ? <Notice>{EMPTY_MESSAGES[tab]}</Notice> : null}
      ListHeaderComponent={
        <View className="gap-[18px] pb-3">
          {children}
          <Section label="History">
            <RadioGroup label="History">
              <Chip
                label="Streaks"
                isSelected={tab === "streaks"}
                onPress={() => selectTab("streaks")}
              />
              <Chip
                label="Cravings"
                isSelected={tab === "cravings"}
                onPress={() => selectTab("cravings")}
              />
            </RadioGroup>
          </Section>
        </View>
      }
    />
  );
}
