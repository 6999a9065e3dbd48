import CrownIcon from "@hugeicons/core-free-icons/CrownIcon";
import SquareLock02Icon from "@hugeicons/core-free-icons/SquareLock02Icon";
import { View } from "react-native";

import { createSampleInsights } from "@/domain/insights/sample";
import { useRequirePremium } from "@/hooks/use-access";
import { useStartOfToday } from "@/hooks/use-clock";

import { TabHeader } from "../shell/tab-header";
import { Button } from "../ui/button";
import { Card } from "../ui/card";
import { IconTile } from "../ui/icon-tile";
import { Screen } from "../ui/screen";
import { Text } from "../ui/text";
import { InsightsCharts } from "./insights-charts";

/** The header and the button are pinned, so the sample is labelled at any scroll position. */
export function LockedInsights() {
  const requirePremium = useRequirePremium();
  const sample = createSampleInsights(useStartOfToday());

  return (
    <Screen
      isTab
      header={<TabHeader overline="Sample data" title="Insights" />}
      footer={
        <Button
          label="Unlock insights"
          icon={CrownIcon}
          onPress={() => requirePremium("insights")}
        />
      }
    >
      <Card accessible className="flex-row items-center border-accent bg-accent-soft p-3.5">
        <IconTile icon={SquareLock02Icon} />
        <View className="flex-1">
          <Text variant="strong">This is a sample, not your data</Text>
          <Text variant="small" tone="muted">
            Premium shows when your cravings come and what sets them off.
          </Text>
        </View>
      </Card>
      <InsightsCharts insights={sample} />
    </Screen>
  );
}
