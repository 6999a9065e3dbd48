import Globe02Icon from "@hugeicons/core-free-icons/Globe02Icon";
import { useNavigation } from "@react-navigation/native";
import { View } from "react-native";

import { getActiveHabits } from "@/domain/habit";
import { sortHelplines } from "@/domain/helplines";
import { useHabits } from "@/hooks/use-habits";
import { useHelplineRegion } from "@/hooks/use-helplines";
import { useIsAppLocked } from "@/stores/app-lock-store";

import { Card } from "../ui/card";
import { Icon } from "../ui/icon";
import { ListGroup } from "../ui/list";
import { Text } from "../ui/text";
import { Touchable } from "../ui/touchable";
import { HelplineRow } from "./helpline-row";

/** The region's helplines with the region picker. `topics` narrows them. */
export function HelplineList({ topics }: { topics?: string[] }) {
  const navigation = useNavigation();
  const region = useHelplineRegion();
  const habits = useHabits();
  // The order would tell which habits the owner tracks.
  const kinds = useIsAppLocked() ? [] : getActiveHabits(habits).map(({ kind }) => kind);
  const helplines = sortHelplines(region?.helplines ?? [], kinds).filter(
    ({ topic }) => topics?.includes(topic) ?? true,
  );
  const regionName = region?.name ?? "Choose region";

  return (
    <>
      <View className="flex-row flex-wrap items-center justify-between gap-2">
        <Text role="heading" variant="heading">
          Talk to someone
        </Text>
        <Touchable
          label={regionName}
          accessibilityHint="Changes the region of the helplines"
          onPress={() => navigation.navigate("Region")}
          className="min-h-11 max-w-full flex-row items-center gap-1.5 rounded-[22px] border border-border bg-surface px-3.5"
        >
          <Icon icon={Globe02Icon} size={18} />
          <Text variant="label" className="shrink">
            {regionName}
          </Text>
        </Touchable>
      </View>
      {helplines.length > 0 ? (
        <ListGroup>
          {helplines.map((helpline) => (
            <HelplineRow key={helpline.topic + helpline.number} helpline={helpline} />
          ))}
        </ListGroup>
      ) : (
        <Card title="No numbers for your region yet">
          <Text tone="muted">
            If you’re in danger, call your local emergency number. To find a helpline near you,
            visit findahelpline.com.
          </Text>
        </Card>
      )}
    </>
  );
}
