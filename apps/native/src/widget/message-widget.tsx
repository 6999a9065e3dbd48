"use no memo";

import { FlexWidget, SvgWidget } from "react-native-android-widget";

import { WIDGET_MESSAGES, type WidgetMessageId } from "@/domain/widget-content";
import { PALETTES } from "@/theme/palettes";
import { WIDGET_MESSAGE_ICONS } from "@/theme/widget-message-icons";

import { createIconSvg } from "./widget-art";
import { MIN_REGULAR_HEIGHT, WIDGET_RADIUS, type WidgetSize } from "./widget-layout";
import { WidgetText } from "./widget-text";

// Light is the only theme that every tier has.
const { surface, accent, accentSoft, foreground, muted } = PALETTES.light;

type MessageWidgetProps = { messageId: WidgetMessageId; size: WidgetSize };

export function MessageWidget({ messageId, size }: MessageWidgetProps) {
  const { title, detail } = WIDGET_MESSAGES[messageId];
  return (
    <FlexWidget
      clickAction="OPEN_APP"
      accessibilityLabel={`${title}. ${detail}`}
      style={{
        width: "match_parent",
        height: "match_parent",
        alignItems: "center",
        justifyContent: "center",
        padding: 8,
        borderRadius: WIDGET_RADIUS,
        backgroundColor: surface,
      }}
    >
      <FlexWidget
        style={{ padding: 11, marginBottom: 8, borderRadius: 16, backgroundColor: accentSoft }}
      >
        <SvgWidget
          svg={createIconSvg(WIDGET_MESSAGE_ICONS[messageId], accent)}
          style={{ width: 22, height: 22 }}
        />
      </FlexWidget>
      <WidgetText
        text={title}
        font="bold"
        fontSize={14}
        color={foreground}
        textAlign="center"
        maxLines={2}
      />
      {size.height >= MIN_REGULAR_HEIGHT && (
        <WidgetText text={detail} fontSize={12} color={muted} textAlign="center" maxLines={2} />
      )}
    </FlexWidget>
  );
}
