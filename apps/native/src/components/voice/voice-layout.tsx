import { useKeepAwake } from "expo-keep-awake";
import type { PropsWithChildren, ReactNode } from "react";
import { View } from "react-native";

import { Screen } from "../ui/screen";
import { ScreenHeader } from "../ui/screen-header";
import { Text } from "../ui/text";

export function VoiceLayout({ footer, children }: PropsWithChildren<{ footer?: ReactNode }>) {
  return (
    <Screen header={<ScreenHeader title="Your reason" />} footer={footer}>
      {children}
    </Screen>
  );
}

export function VoiceHeading({ title, message }: { title: string; message: string }) {
  return (
    <View className="gap-2 px-3 py-3">
      <Text role="heading" variant="title" className="text-center">
        {title}
      </Text>
      <Text tone="muted" className="text-center">
        {message}
      </Text>
    </View>
  );
}

/** Mounted while audio runs, since the phone's auto-lock would background the app and stop it. */
export function KeepAwake() {
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  return null;
}
