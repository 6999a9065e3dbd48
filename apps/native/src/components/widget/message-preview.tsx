import { View } from "react-native";

import { WIDGET_MESSAGES, type WidgetMessageId } from "@/domain/widget-content";
import { PALETTES } from "@/theme/palettes";
import { WIDGET_MESSAGE_ICONS } from "@/theme/widget-message-icons";
import { WIDGET_RADIUS, type WidgetSize } from "@/widget/widget-layout";

import { IconTile } from "../ui/icon-tile";
import { PreviewText } from "./preview-text";

const { surface, accent, foreground, muted } = PALETTES.light;

type MessagePreviewProps = { messageId: WidgetMessageId; size: WidgetSize };

export function MessagePreview({ messageId, size }: MessagePreviewProps) {
  const { title, detail } = WIDGET_MESSAGES[messageId];
  return (
    <View
      accessible
      role="img"
      aria-label={`Widget preview: ${title}`}
      className="items-center justify-center gap-0.5 p-2"
      style={{ ...size, borderRadius: WIDGET_RADIUS, backgroundColor: surface }}
    >
      <IconTile icon={WIDGET_MESSAGE_ICONS[messageId]} color={accent} />
      <PreviewText variant="strong" fontSize={14} className="pt-1.5" style={{ color: foreground }}>
        {title}
      </PreviewText>
      <PreviewText fontSize={12} numberOfLines={2} className="text-center" style={{ color: muted }}>
        {detail}
      </PreviewText>
    </View>
  );
}
