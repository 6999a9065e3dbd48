import Add01Icon from "@hugeicons/core-free-icons/Add01Icon";
import CrownIcon from "@hugeicons/core-free-icons/CrownIcon";
import Folder02Icon from "@hugeicons/core-free-icons/Folder02Icon";
import Mic01Icon from "@hugeicons/core-free-icons/Mic01Icon";
import Shield01Icon from "@hugeicons/core-free-icons/Shield01Icon";
import SparklesIcon from "@hugeicons/core-free-icons/SparklesIcon";
import type { DrawerContentComponentProps } from "@react-navigation/drawer";
import { useNavigation } from "@react-navigation/native";
import { ScrollView, View } from "react-native";

import { sumClosedMoneySaved } from "@/db/queries/streak-records";
import { getActiveHabits, getHabitName, type Habit } from "@/domain/habit";
import { getMoneySaved, getStreakDays } from "@/domain/streak";
import { useClock } from "@/hooks/use-clock";
import { useDatabaseQuery } from "@/hooks/use-database";
import { useFormat } from "@/hooks/use-format";
import { useHabits, useOpenAddHabit } from "@/hooks/use-habits";
import { useOpenPlan } from "@/hooks/use-open-plan";
import { usePalette } from "@/hooks/use-theme";

import { AppMark } from "../art/app-mark";
import { KindTile } from "../habit/kind-tile";
import { Icon } from "../ui/icon";
import { IconTile } from "../ui/icon-tile";
import { ListGroup, ListRow } from "../ui/list";
import { LiveText } from "../ui/live-text";
import { useScreenPadding } from "../ui/screen";
import { Section } from "../ui/section";
import { Text } from "../ui/text";
import { Touchable } from "../ui/touchable";

function DrawerHeader({ habits }: { habits: Habit[] }) {
  const { formatMoney } = useFormat();
  const closedMoneySaved = useDatabaseQuery(["closedMoneySaved"], sumClosedMoneySaved);
  const formatTotal = (now: number) =>
    formatMoney(
      habits.reduce((total, habit) => total + getMoneySaved(habit, now), closedMoneySaved),
    );

  return (
    <View className="flex-row items-center gap-3 pt-2">
      <AppMark size={48} />
      <View className="flex-1">
        <Text variant="heading">Wane</Text>
        <Text variant="small" tone="muted">
          <LiveText variant="figureSmall" tone="success" getText={formatTotal} /> saved in all
        </Text>
      </View>
    </View>
  );
}

function DrawerHabitRow({ habit, onPress }: { habit: Habit; onPress: () => void }) {
  const name = getHabitName(habit);
  const daysText = useClock((now) => `${getStreakDays(habit, now)} d`);

  return (
    <Touchable
      label={name}
      details={[daysText]}
      onPress={onPress}
      className="flex-row items-center gap-3"
    >
      <KindTile kind={habit.kind} />
      <View className="flex-1 flex-row flex-wrap items-center justify-between gap-x-3">
        <Text variant="strong" className="shrink">
          {name}
        </Text>
        <Text variant="figureMedium" tone="muted">
          {daysText}
        </Text>
      </View>
    </Touchable>
  );
}

export function DrawerContent({ navigation: drawer }: DrawerContentComponentProps) {
  const navigation = useNavigation();
  const { muted } = usePalette();
  const habits = useHabits();
  const openAddHabit = useOpenAddHabit();
  const openPlan = useOpenPlan();
  const activeHabits = getActiveHabits(habits);
  const archivedCount = habits.length - activeHabits.length;

  const closeThen = (action: () => void) => () => {
    drawer.closeDrawer();
    action();
  };

  return (
    <View className="flex-1" style={useScreenPadding()}>
      <ScrollView
        showsVerticalScrollIndicator={false}
        contentContainerClassName="grow gap-6 px-[18px]"
      >
        <DrawerHeader habits={habits} />
        <Section label="Quitting" className="gap-3">
          {activeHabits.map((habit) => (
            <DrawerHabitRow
              key={habit.id}
              habit={habit}
              onPress={closeThen(() => navigation.navigate("HabitDetail", { habitId: habit.id }))}
            />
          ))}
          <Touchable
            label="Add habit"
            onPress={closeThen(openAddHabit)}
            className="flex-row items-center gap-3"
          >
            <IconTile icon={Add01Icon} />
            <Text variant="strong" tone="accent">
              Add habit
            </Text>
          </Touchable>
        </Section>
        <ListGroup>
          <ListRow
            label="Voice reason"
            icon={Mic01Icon}
            onPress={closeThen(() => navigation.navigate("VoiceReason"))}
          />
          <ListRow label="AI plan" icon={SparklesIcon} onPress={closeThen(() => openPlan())} />
          <ListRow
            label="Archived"
            icon={Folder02Icon}
            value={archivedCount > 0 ? String(archivedCount) : undefined}
            onPress={closeThen(() => navigation.navigate("Archived"))}
          />
          <ListRow
            label="Plans"
            icon={CrownIcon}
            onPress={closeThen(() => navigation.navigate("Plans"))}
          />
        </ListGroup>
        <View className="grow flex-row items-end gap-2 pb-2">
          <Icon icon={Shield01Icon} size={18} color={muted} />
          <Text variant="small" tone="muted" className="flex-1">
            No account. Your data stays here.
          </Text>
        </View>
      </ScrollView>
    </View>
  );
}
