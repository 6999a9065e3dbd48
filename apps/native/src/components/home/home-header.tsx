import Add01Icon from "@hugeicons/core-free-icons/Add01Icon";
import Menu02Icon from "@hugeicons/core-free-icons/Menu02Icon";
import { DrawerActions, useNavigation } from "@react-navigation/native";
import { View } from "react-native";

import { getGreeting } from "@/domain/wording";
import { useStartOfToday } from "@/hooks/use-clock";
import { useFormat } from "@/hooks/use-format";
import { useOpenAddHabit } from "@/hooks/use-habits";

import { IconButton } from "../ui/icon-button";
import { LiveText } from "../ui/live-text";
import { Text } from "../ui/text";

export function HomeHeader({ hasHabit }: { hasHabit: boolean }) {
  const navigation = useNavigation();
  const openAddHabit = useOpenAddHabit();
  const { formatLongDay } = useFormat();
  const today = useStartOfToday();

  return (
    <View className="flex-row items-center gap-3 px-5 pt-1.5 pb-2.5">
      <IconButton
        label="Open menu"
        icon={Menu02Icon}
        onPress={() => navigation.dispatch(DrawerActions.openDrawer())}
      />
      <View className="flex-1">
        <Text
          variant="overline"
          tone="muted"
          maxFontSizeMultiplier={1.2}
          className="tracking-[1px]"
        >
          {formatLongDay(today)}
        </Text>
        <LiveText
          role="heading"
          variant="subtitle"
          maxFontSizeMultiplier={1.2}
          getText={(now) => (hasHabit ? getGreeting(now) : "Welcome")}
        />
      </View>
      <IconButton label="Add habit" icon={Add01Icon} onPress={openAddHabit} />
    </View>
  );
}
