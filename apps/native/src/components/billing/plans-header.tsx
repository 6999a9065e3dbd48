import Cancel01Icon from "@hugeicons/core-free-icons/Cancel01Icon";
import { useIsFocused, useNavigation } from "@react-navigation/native";
import { StatusBar } from "expo-status-bar";
import { ActivityIndicator, View } from "react-native";

import { usePalette } from "@/hooks/use-theme";
import { WHITE } from "@/theme/palettes";

import { IconButton } from "../ui/icon-button";
import { useScreenPadding } from "../ui/screen";
import { Text } from "../ui/text";
import { Touchable } from "../ui/touchable";

type PlansHeaderProps = { isRestoring: boolean; isRestoreDisabled: boolean; onRestore: () => void };

/** Pinned above the hero. Close stays enabled during every store request. */
export function PlansHeader({ isRestoring, isRestoreDisabled, onRestore }: PlansHeaderProps) {
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const { heroGradientStart } = usePalette();
  const { paddingTop } = useScreenPadding();

  return (
    <View
      // The 1 pt overlap hides the seam that pixel rounding leaves above the hero.
      className="z-10 -mb-px flex-row items-center justify-between gap-3 px-5 pb-1.5"
      style={{ paddingTop: paddingTop + 4, backgroundColor: heroGradientStart }}
    >
      {isFocused && <StatusBar style="light" />}
      <IconButton isOnNight label="Close" icon={Cancel01Icon} onPress={() => navigation.goBack()} />
      <Touchable
        label="Restore purchases"
        disabled={isRestoreDisabled}
        aria-busy={isRestoring}
        onPress={onRestore}
        className="min-h-11 shrink flex-row items-center gap-2"
      >
        {isRestoring && <ActivityIndicator aria-hidden color={WHITE} />}
        <Text variant="label" tone="white" maxFontSizeMultiplier={1.5} className="shrink">
          Restore purchases
        </Text>
      </Touchable>
    </View>
  );
}
