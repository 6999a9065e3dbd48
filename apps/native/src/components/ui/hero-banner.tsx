import ArrowRight01Icon from "@hugeicons/core-free-icons/ArrowRight01Icon";
import CrownIcon from "@hugeicons/core-free-icons/CrownIcon";
import { View } from "react-native";

import { WHITE } from "@/theme/palettes";

import { HeroCard } from "./hero-card";
import { Icon } from "./icon";
import { Text } from "./text";
import { Touchable } from "./touchable";

type HeroBannerProps = { title: string; description: string; onPress: () => void };

/** The crowned banner that leads to Plans. */
export function HeroBanner({ title, description, onPress }: HeroBannerProps) {
  return (
    <Touchable label={title} details={[description]} onPress={onPress}>
      <HeroCard className="flex-row items-center gap-3 px-[18px] py-4">
        <Icon icon={CrownIcon} color={WHITE} size={28} />
        <View className="flex-1">
          <Text variant="strong" tone="white">
            {title}
          </Text>
          <Text variant="small" tone="white">
            {description}
          </Text>
        </View>
        <Icon icon={ArrowRight01Icon} color={WHITE} />
      </HeroCard>
    </Touchable>
  );
}
