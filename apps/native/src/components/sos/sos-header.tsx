import Call02Icon from "@hugeicons/core-free-icons/Call02Icon";
import Cancel01Icon from "@hugeicons/core-free-icons/Cancel01Icon";
import { useNavigation } from "@react-navigation/native";
import { cn } from "heroui-native/utils";
import { View } from "react-native";

import { IconButton } from "../ui/icon-button";

const STEPS = [1, 2, 3];

/** `step` is 0 before the breathing starts. */
export function SosHeader({ step }: { step: number }) {
  const navigation = useNavigation();
  return (
    <View className="flex-row items-center justify-between px-5 pt-1.5">
      <IconButton isOnNight label="Close" icon={Cancel01Icon} onPress={() => navigation.goBack()} />
      <View aria-hidden className="flex-row gap-1.5">
        {STEPS.map((stepNumber) => (
          <View
            key={stepNumber}
            className={cn(
              "h-1 w-[34px] rounded-full",
              stepNumber <= step ? "bg-white" : "bg-white/20",
            )}
          />
        ))}
      </View>
      <IconButton
        isOnNight
        label="Helplines"
        icon={Call02Icon}
        onPress={() => navigation.navigate("Helplines")}
      />
    </View>
  );
}
