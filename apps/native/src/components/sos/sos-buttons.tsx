import ArrowRight01Icon from "@hugeicons/core-free-icons/ArrowRight01Icon";
import { useNavigation } from "@react-navigation/native";
import { View } from "react-native";

import { useIsCompact } from "@/hooks/use-is-compact";
import { usePalette } from "@/hooks/use-theme";
import { applyOpacity } from "@/theme/palettes";

import { WavesMark } from "../art/waves-mark";
import { Icon } from "../ui/icon";
import { Text } from "../ui/text";
import { Touchable } from "../ui/touchable";

const HINT = "Ride out a craving in 3 minutes";
const SHORT_HINT = "Ride it out in 3 minutes";

/** With `habitId`, SOS skips the habit choice. */
export function SosButton({ habitId }: { habitId?: string }) {
  const navigation = useNavigation();
  const { sos, sosForeground } = usePalette();
  const hint = useIsCompact() ? SHORT_HINT : HINT;

  return (
    <Touchable
      label="SOS"
      details={[hint]}
      onPress={() => navigation.navigate("Sos", { habitId }, { pop: true })}
      className="min-h-[68px] flex-row items-center gap-3.5 rounded-[34px] bg-sos py-2 pr-5 pl-2.5"
      style={{ boxShadow: `0 10px 18px -8px ${applyOpacity(sos, 0.65)}` }}
    >
      <View className="size-12 items-center justify-center rounded-full bg-white/20">
        <WavesMark size={26} color={sosForeground} />
      </View>
      <View className="flex-1">
        <Text variant="heading" tone="onSos" maxFontSizeMultiplier={1.3}>
          SOS
        </Text>
        <Text variant="small" tone="onSos" maxFontSizeMultiplier={1.3} className="font-semibold">
          {hint}
        </Text>
      </View>
      <Icon icon={ArrowRight01Icon} color={sosForeground} strokeWidth={2} />
    </Touchable>
  );
}

export function SosPill() {
  const navigation = useNavigation();
  const { sosForeground } = usePalette();

  return (
    <Touchable
      label="SOS"
      accessibilityHint={HINT}
      onPress={() => navigation.navigate("Sos")}
      className="min-h-11 flex-row items-center gap-1.5 rounded-full bg-sos px-3.5"
    >
      <WavesMark size={19} color={sosForeground} />
      <Text variant="strong" tone="onSos" maxFontSizeMultiplier={1.3}>
        SOS
      </Text>
    </Touchable>
  );
}
