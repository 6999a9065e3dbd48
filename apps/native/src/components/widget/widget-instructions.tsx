import Add01Icon from "@hugeicons/core-free-icons/Add01Icon";
import { useMutation } from "@tanstack/react-query";
import { Platform, View } from "react-native";

import { useServices } from "@/hooks/use-services";

import { Button } from "../ui/button";
import { Card } from "../ui/card";
import { Notice } from "../ui/notice";
import { Text } from "../ui/text";

const IS_ANDROID = Platform.OS === "android";

const STEPS = [
  "Touch and hold an empty spot on your home screen.",
  IS_ANDROID ? "Tap Widgets and find Wane." : "Tap Edit, then Add Widget, or tap the plus sign.",
  IS_ANDROID ? "Drag the size you like into place." : "Search for Wane and pick a size.",
];

const FOOTNOTE = IS_ANDROID
  ? "Android refreshes the widget about every half hour, and whenever you open Wane."
  : "For the lock screen, touch and hold it, tap Customize, then add Wane under the clock. The name never shows there.";

function PinButton() {
  const { widget } = useServices();
  const pin = useMutation({ mutationFn: () => widget.requestPin() });

  if (pin.data === false || pin.isError) {
    return <Notice tone="danger">Wane can’t add it from here. Use the steps above.</Notice>;
  }
  return <Button label="Add to home screen" icon={Add01Icon} onPress={() => pin.mutate()} />;
}

export function WidgetInstructions() {
  return (
    <Card title="How to add it">
      {STEPS.map((step, index) => (
        <View key={step} className="flex-row items-center gap-3">
          <View className="size-8 items-center justify-center rounded-full bg-accent-soft">
            <Text variant="figureSmall" tone="accent" maxFontSizeMultiplier={1.3}>
              {index + 1}
            </Text>
          </View>
          <Text className="flex-1">{step}</Text>
        </View>
      ))}
      <Text variant="small" tone="muted">
        {FOOTNOTE}
      </Text>
      {IS_ANDROID && <PinButton />}
    </Card>
  );
}
