"use no memo";

import { FlexWidget, OverlapWidget, SvgWidget } from "react-native-android-widget";

import {
  describeStreakContent,
  type StreakContent,
  type StreakWidgetContent,
} from "@/domain/widget-content";
import { pluralize } from "@/domain/wording";
import { KIND_STYLES } from "@/theme/kind-styles";
import { WHITE } from "@/theme/palettes";

import { CRESCENT_SVG, createIconSvg, createWavesMarkSvg, createWavesSvg } from "./widget-art";
import {
  BAR_HEIGHT,
  getWidgetLayout,
  SOS_BUTTON_HEIGHT,
  WIDGET_RADIUS,
  type WidgetLayout,
  type WidgetSize,
} from "./widget-layout";
import { WidgetText } from "./widget-text";

const FILL_PARENT = { width: "match_parent", height: "match_parent" } as const;
const CENTERED_ROW = { flexDirection: "row", alignItems: "center" } as const;

function Identity({ identity }: Pick<StreakContent, "identity">) {
  const svg = identity ? createIconSvg(KIND_STYLES[identity.kind].icon, WHITE) : CRESCENT_SVG;
  return (
    <FlexWidget style={{ ...CENTERED_ROW, flex: 1, width: 0 }}>
      <SvgWidget svg={svg} style={{ width: 22, height: 22 }} />
      {identity && <WidgetText text={identity.name} font="bold" fontSize={14} marginLeft={6} />}
    </FlexWidget>
  );
}

function SosButton({ colors, sosUrl }: StreakWidgetContent) {
  return (
    <FlexWidget
      clickAction="OPEN_URI"
      clickActionData={{ uri: sosUrl }}
      accessibilityLabel="SOS"
      style={{
        ...CENTERED_ROW,
        height: SOS_BUTTON_HEIGHT,
        marginLeft: 8,
        paddingHorizontal: 14,
        borderRadius: SOS_BUTTON_HEIGHT / 2,
        backgroundColor: colors.sos,
      }}
    >
      <SvgWidget svg={createWavesMarkSvg(colors.sosForeground)} style={{ width: 19, height: 19 }} />
      <WidgetText
        text="SOS"
        font="bold"
        fontSize={15}
        color={colors.sosForeground}
        marginLeft={6}
      />
    </FlexWidget>
  );
}

/** Not a component: LinearLayout aligns the baselines of its direct children only. */
function renderFigure(figure: string | number, caption: string, fontSize: number, marginLeft = 0) {
  return [
    <WidgetText key="figure" text={String(figure)} font="figure" {...{ fontSize, marginLeft }} />,
    <WidgetText key="caption" text={caption} marginLeft={3} />,
  ];
}

type FiguresProps = { streak: StreakContent; layout: WidgetLayout };

function SmallFigures({ streak: { days, money }, layout }: FiguresProps) {
  return (
    <FlexWidget>
      <FlexWidget style={{ flexDirection: "row" }}>
        {renderFigure(days, pluralize(days, "day"), layout.daysFontSize)}
      </FlexWidget>
      <FlexWidget style={{ flexDirection: "row" }}>
        {money !== null && renderFigure(money, layout.moneyCaption, layout.figureFontSize)}
      </FlexWidget>
    </FlexWidget>
  );
}

function MediumFigures({ streak, layout }: FiguresProps) {
  const { days, hours, money, milestoneFraction } = streak;
  const bar = { height: BAR_HEIGHT, borderRadius: BAR_HEIGHT / 2 };
  const fillWidth = Math.max(BAR_HEIGHT, milestoneFraction * layout.contentWidth);

  return (
    <FlexWidget style={{ width: "match_parent" }}>
      <FlexWidget style={{ flexDirection: "row", width: "match_parent" }}>
        {renderFigure(days, pluralize(days, "day"), layout.daysFontSize)}
        {renderFigure(hours, "h", layout.figureFontSize, 8)}
        <FlexWidget style={{ flex: 1 }} />
        {money !== null && renderFigure(money, layout.moneyCaption, layout.figureFontSize)}
      </FlexWidget>
      <FlexWidget
        style={{ ...bar, width: "match_parent", backgroundColor: "rgba(255, 255, 255, 0.25)" }}
      >
        <FlexWidget style={{ ...bar, width: fillWidth, backgroundColor: WHITE }} />
      </FlexWidget>
    </FlexWidget>
  );
}

type StreakWidgetProps = { content: StreakWidgetContent; size: WidgetSize };

export function StreakWidget({ content, size }: StreakWidgetProps) {
  const { streak, colors, habitUrl } = content;
  const layout = getWidgetLayout(streak, size);
  const Figures = layout.isMedium ? MediumFigures : SmallFigures;

  return (
    <OverlapWidget
      clickAction="OPEN_URI"
      clickActionData={{ uri: habitUrl }}
      accessibilityLabel={describeStreakContent(streak)}
      style={{
        ...FILL_PARENT,
        overflow: "hidden",
        borderRadius: WIDGET_RADIUS,
        backgroundGradient: {
          from: colors.heroGradientStart,
          to: colors.heroGradientEnd,
          orientation: "TL_BR",
        },
      }}
    >
      <SvgWidget svg={createWavesSvg(size)} style={FILL_PARENT} />
      <FlexWidget
        style={{ ...FILL_PARENT, padding: layout.padding, justifyContent: "space-between" }}
      >
        <FlexWidget style={{ ...CENTERED_ROW, width: "match_parent" }}>
          <Identity identity={streak.identity} />
          {layout.isMedium && <SosButton {...content} />}
        </FlexWidget>
        <Figures streak={streak} layout={layout} />
      </FlexWidget>
    </OverlapWidget>
  );
}
