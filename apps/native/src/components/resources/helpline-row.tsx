import Call02Icon from "@hugeicons/core-free-icons/Call02Icon";
import Copy01Icon from "@hugeicons/core-free-icons/Copy01Icon";
import { useState } from "react";
import { View } from "react-native";

import { getDialUrl, type Helpline } from "@/domain/helplines";
import { useServices } from "@/hooks/use-services";
import { useShowToast } from "@/hooks/use-show-toast";
import { usePalette } from "@/hooks/use-theme";

import { Button } from "../ui/button";
import { Icon } from "../ui/icon";
import { Text } from "../ui/text";
import { Touchable } from "../ui/touchable";

const TOPIC_NAMES: Record<string, string> = {
  crisis: "Crisis",
  alcohol_drugs: "Alcohol and drugs",
  smoking: "Smoking",
  gambling: "Gambling",
};

export function HelplineRow({ helpline }: { helpline: Helpline }) {
  const { system } = useServices();
  const { success } = usePalette();
  const showToast = useShowToast();
  const [hasNoDialer, setHasNoDialer] = useState(false);
  const { name, number, topic, hours } = helpline;
  const details = [TOPIC_NAMES[topic], hours === "24/7" ? "24 hours" : hours]
    .filter(Boolean)
    .join(" · ");

  const dial = () => system.openUrl(getDialUrl(number)).catch(() => setHasNoDialer(true));
  const copy = () =>
    system.copyText(number).then(
      () => showToast("Number copied."),
      () => showToast("The number couldn’t be copied."),
    );

  return (
    <View className="py-3">
      <Touchable
        label={`Call ${name}`}
        details={[number, details]}
        onPress={dial}
        onLongPress={copy}
        className="flex-row items-center gap-3"
      >
        <View className="flex-1">
          <Text variant="strong">{name}</Text>
          <Text variant="small" tone="muted">
            <Text variant="figureSmall">{number}</Text>
            {details !== "" && ` · ${details}`}
          </Text>
        </View>
        <View className="size-11 items-center justify-center rounded-full bg-success-soft">
          <Icon icon={Call02Icon} color={success} size={20} />
        </View>
      </Touchable>
      {hasNoDialer && (
        <View className="gap-2 pt-2">
          <Text role="alert" variant="small" tone="warning">
            This device can’t place calls. Dial {number} on a phone.
          </Text>
          <Button label="Copy number" variant="secondary" icon={Copy01Icon} onPress={copy} />
        </View>
      )}
    </View>
  );
}
