import SparklesIcon from "@hugeicons/core-free-icons/SparklesIcon";
import { View } from "react-native";

import { selectSosTactic } from "@/domain/plan";
import type { SosSession } from "@/domain/sos";
import { useAccess } from "@/hooks/use-access";
import { usePlan } from "@/hooks/use-plan";
import { usePalette } from "@/hooks/use-theme";

import { Icon } from "../ui/icon";
import { Text } from "../ui/text";

/** Renders nothing without premium or a plan: SOS never shows a paywall. */
export function SosPlanTactic({ session, habitId }: { session: SosSession; habitId: string }) {
  const { isPremium } = useAccess();
  const { sosHighlight } = usePalette();
  const plan = usePlan(habitId);
  if (!isPremium || !plan) return null;

  return (
    <View accessible className="flex-row items-center gap-3 rounded-[24px] bg-white/10 px-4 py-3.5">
      <Icon icon={SparklesIcon} color={sosHighlight} size={24} />
      <View className="flex-1 gap-0.5">
        <Text variant="overline" tone="highlight">
          From your plan
        </Text>
        <Text variant="label" tone="white">
          {selectSosTactic(plan, session)}
        </Text>
      </View>
    </View>
  );
}
