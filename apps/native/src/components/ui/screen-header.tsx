import ArrowLeft01Icon from "@hugeicons/core-free-icons/ArrowLeft01Icon";
import Cancel01Icon from "@hugeicons/core-free-icons/Cancel01Icon";
import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { View } from "react-native";

import { IconButton } from "./icon-button";
import { Text } from "./text";

type ScreenHeaderProps = {
  title?: string;
  /** Shows Close instead of Back. */
  isModal?: boolean;
  /** Replaces going back. */
  onBack?: () => void;
  action?: ReactNode;
};

export function ScreenHeader({ title, isModal, onBack, action }: ScreenHeaderProps) {
  const navigation = useNavigation();
  return (
    <View className="flex-row items-center gap-2 px-5 pt-1.5 pb-2.5">
      <IconButton
        label={isModal ? "Close" : "Back"}
        icon={isModal ? Cancel01Icon : ArrowLeft01Icon}
        onPress={onBack ?? (() => navigation.goBack())}
      />
      <View className="flex-1">
        {title !== undefined && (
          <Text
            role="heading"
            variant="heading"
            numberOfLines={2}
            maxFontSizeMultiplier={1.3}
            className="text-center text-[17px]"
          >
            {title}
          </Text>
        )}
      </View>
      <View className="min-w-11">{action}</View>
    </View>
  );
}
