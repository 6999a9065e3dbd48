import Add01Icon from "@hugeicons/core-free-icons/Add01Icon";
import CrownIcon from "@hugeicons/core-free-icons/CrownIcon";

import { Button } from "@/components/ui/button";
import { Screen } from "@/components/ui/screen";
import { ScreenHeader } from "@/components/ui/screen-header";
import { Text } from "@/components/ui/text";
import { WidgetInstructions } from "@/components/widget/widget-instructions";
import { WidgetOptions } from "@/components/widget/widget-options";
import { WidgetPreview } from "@/components/widget/widget-preview";
import { getActiveHabits } from "@/domain/habit";
import { getWidgetHabit } from "@/domain/widget-snapshot";
import { useAccess, useRequirePremium } from "@/hooks/use-access";
import { useHabits, useOpenAddHabit } from "@/hooks/use-habits";
import { useSettingsStore } from "@/stores/settings-store";

export function WidgetScreen() {
  const { isPremium } = useAccess();
  const requirePremium = useRequirePremium();
  const openAddHabit = useOpenAddHabit();
  const activeHabits = getActiveHabits(useHabits());
  const habit = getWidgetHabit(activeHabits, useSettingsStore());
  const hasActiveHabits = activeHabits.length > 0;

  return (
    <Screen
      header={<ScreenHeader title="Widget" />}
      footer={
        !isPremium && (
          <Button label="See Premium" icon={CrownIcon} onPress={() => requirePremium("widget")} />
        )
      }
    >
      <WidgetPreview habit={habit} hasActiveHabits={hasActiveHabits} />
      {!isPremium && (
        <>
          <Text role="heading" variant="title" className="pt-2">
            Your streak, at a glance.
          </Text>
          <Text tone="muted">
            With Premium, your days and savings sit on your home screen, and SOS is one tap away.
          </Text>
        </>
      )}
      {hasActiveHabits ? (
        <WidgetOptions activeHabits={activeHabits} selectedId={habit?.id} />
      ) : (
        <Button
          label="Add a habit"
          icon={Add01Icon}
          variant={isPremium ? "primary" : "secondary"}
          onPress={openAddHabit}
        />
      )}
      {isPremium && <WidgetInstructions />}
    </Screen>
  );
}
