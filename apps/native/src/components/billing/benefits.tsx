import Add01Icon from "@hugeicons/core-free-icons/Add01Icon";
import Mic01Icon from "@hugeicons/core-free-icons/Mic01Icon";
import PaintBoardIcon from "@hugeicons/core-free-icons/PaintBoardIcon";
import PieChartIcon from "@hugeicons/core-free-icons/PieChartIcon";
import Route01Icon from "@hugeicons/core-free-icons/Route01Icon";
import SparklesIcon from "@hugeicons/core-free-icons/SparklesIcon";
import { View } from "react-native";

import { IconTile } from "../ui/icon-tile";
import { ListGroup } from "../ui/list";
import { Section } from "../ui/section";
import { Text } from "../ui/text";

const BENEFITS = [
  { icon: Add01Icon, title: "Unlimited habits", detail: "Each with its own streak and savings" },
  { icon: SparklesIcon, title: "Personal plan", detail: "Built around your own triggers" },
  { icon: Mic01Icon, title: "Voice reason", detail: "Your own words, played in SOS" },
  { icon: Route01Icon, title: "Full timelines", detail: "Every milestone past the third day" },
  { icon: PieChartIcon, title: "Craving insights", detail: "When they come, and what starts them" },
  {
    icon: PaintBoardIcon,
    title: "Widgets, themes",
    detail: "Your streak at a glance, in four looks",
  },
];

export function BenefitGrid() {
  return (
    <View className="flex-row flex-wrap gap-y-2">
      {BENEFITS.map(({ icon, title }) => (
        <View key={title} className="w-1/2 flex-row items-center gap-2.5 pr-1">
          <IconTile icon={icon} size={36} />
          <Text
            variant="strong"
            maxFontSizeMultiplier={1.5}
            className="shrink text-[14px] leading-[18px]"
          >
            {title}
          </Text>
        </View>
      ))}
    </View>
  );
}

export function BenefitList({ label }: { label: string }) {
  return (
    <Section label={label} className="pt-1.5">
      <ListGroup>
        {BENEFITS.map(({ icon, title, detail }) => (
          <View key={title} accessible className="flex-row items-center gap-3 py-2">
            <IconTile icon={icon} size={36} />
            <View className="flex-1">
              <Text variant="strong">{title}</Text>
              <Text variant="small" tone="muted">
                {detail}
              </Text>
            </View>
          </View>
        ))}
      </ListGroup>
    </Section>
  );
}
