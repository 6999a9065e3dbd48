import { View } from "react-native";

import { getMilestoneText } from "@/domain/milestone-notifications";

import { AppMark } from "../art/app-mark";
import { NightScene } from "../art/night-scene";
import { Text } from "../ui/text";

const { title, body } = getMilestoneText("2 weeks");

/** A sample notification on a lock screen. It is a picture, so its text keeps its size. */
export function NotificationPreview() {
  return (
    <NightScene height={164}>
      <View className="items-center self-stretch px-4 pt-7">
        <View className="flex-row items-center gap-3 self-stretch rounded-[22px] bg-surface p-3.5">
          <AppMark size={40} />
          <View className="flex-1">
            <Text variant="strong" maxFontSizeMultiplier={1} className="text-[14px]">
              {title}
            </Text>
            <Text variant="small" tone="muted" maxFontSizeMultiplier={1}>
              {body}
            </Text>
          </View>
        </View>
        <View className="h-2 w-[88%] rounded-b-[14px] bg-white/35" />
        <View className="h-2 w-[76%] rounded-b-[14px] bg-white/15" />
      </View>
    </NightScene>
  );
}
