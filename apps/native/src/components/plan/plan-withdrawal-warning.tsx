import Alert02Icon from "@hugeicons/core-free-icons/Alert02Icon";
import { useNavigation } from "@react-navigation/native";
import { ALCOHOL_WITHDRAWAL_WARNING } from "@wane/api/plan";
import { View } from "react-native";

import { usePalette } from "@/hooks/use-theme";

import { Icon } from "../ui/icon";
import { Text } from "../ui/text";
import { Touchable } from "../ui/touchable";

export function PlanWithdrawalWarning() {
  const navigation = useNavigation();
  const { warning } = usePalette();

  return (
    <View className="gap-1.5 rounded-[28px] bg-warning-soft px-[18px] pt-[18px] pb-2">
      <View className="flex-row items-center gap-2.5">
        <Icon icon={Alert02Icon} color={warning} size={24} />
        <Text role="heading" variant="button" tone="warning" className="flex-1">
          Safety first
        </Text>
      </View>
      <Text>{ALCOHOL_WITHDRAWAL_WARNING}</Text>
      <Touchable
        label="Know the warning signs"
        onPress={() => navigation.navigate("AlcoholSafety")}
        className="min-h-11 justify-center"
      >
        <Text variant="strong" tone="warning">
          Know the warning signs ›
        </Text>
      </Touchable>
    </View>
  );
}
