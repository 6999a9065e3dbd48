import { View } from "react-native";

import { describeStreakContent, type StreakContent } from "@/domain/widget-content";
import { pluralize } from "@/domain/wording";
import { usePalette } from "@/hooks/use-theme";
import { KIND_STYLES } from "@/theme/kind-styles";
import { applyOpacity, WHITE } from "@/theme/palettes";
import {
  getWidgetLayout,
  SOS_BUTTON_HEIGHT,
  WIDGET_RADIUS,
  type WidgetSize,
} from "@/widget/widget-layout";

import { Crescent } from "../art/crescent";
import { Gradient } from "../art/gradient";
import { Waves } from "../art/waves";
import { WavesMark } from "../art/waves-mark";
import { Icon } from "../ui/icon";
import { ProgressBar } from "../ui/progress-bar";
import { PreviewText } from "./preview-text";

function Identity({ identity }: Pick<StreakContent, "identity">) {
  if (!identity) return <Crescent size={22} />;
  return (
    <View className="shrink flex-row items-center gap-1.5">
      <View>
        <Icon icon={KIND_STYLES[identity.kind].icon} color={WHITE} />
      </View>
      <PreviewText variant="strong" fontSize={14} className="shrink">
        {identity.name}
      </PreviewText>
    </View>
  );
}

function SosMark() {
  const { sosForeground } = usePalette();
  return (
    <View
      className="flex-row items-center gap-1.5 rounded-full bg-sos px-3.5"
      style={{ height: SOS_BUTTON_HEIGHT }}
    >
      <WavesMark size={19} color={sosForeground} />
      <PreviewText variant="strong" tone="onSos" fontSize={15}>
        SOS
      </PreviewText>
    </View>
  );
}

type FigureProps = { figure: string | number; caption: string; fontSize: number };

function Figure({ figure, caption, fontSize }: FigureProps) {
  return (
    <View className="flex-row items-baseline gap-[3px]">
      <PreviewText variant="figure" fontSize={fontSize}>
        {figure}
      </PreviewText>
      <PreviewText>{caption}</PreviewText>
    </View>
  );
}

export function StreakPreview({ streak, size }: { streak: StreakContent; size: WidgetSize }) {
  const { heroGradientStart, heroGradientEnd } = usePalette();
  const { isMedium, padding, daysFontSize, figureFontSize, moneyCaption } = getWidgetLayout(
    streak,
    size,
  );
  const { identity, days, hours, money, milestoneFraction } = streak;
  const daysFigure = (
    <Figure figure={days} caption={pluralize(days, "day")} fontSize={daysFontSize} />
  );
  const moneyFigure = money !== null && (
    <Figure figure={money} caption={moneyCaption} fontSize={figureFontSize} />
  );

  return (
    <View
      accessible
      role="img"
      aria-label={`Widget preview: ${describeStreakContent(streak)}`}
      className="justify-between overflow-hidden"
      style={{
        ...size,
        padding,
        borderRadius: WIDGET_RADIUS,
        backgroundColor: heroGradientEnd,
        boxShadow: `0 12px 20px -10px ${applyOpacity(heroGradientEnd, 0.7)}`,
      }}
    >
      <Gradient from={heroGradientStart} to={heroGradientEnd} isDiagonal />
      <Waves />
      <View className="flex-row items-center justify-between gap-2">
        <Identity identity={identity} />
        {isMedium && <SosMark />}
      </View>
      {isMedium ? (
        <View className="gap-1">
          <View className="flex-row items-baseline justify-between">
            <View className="flex-row items-baseline gap-2">
              {daysFigure}
              <Figure figure={hours} caption="h" fontSize={figureFontSize} />
            </View>
            {moneyFigure}
          </View>
          <ProgressBar
            fraction={milestoneFraction}
            color={WHITE}
            trackColor={applyOpacity(WHITE, 0.25)}
          />
        </View>
      ) : (
        <View>
          {daysFigure}
          {moneyFigure}
        </View>
      )}
    </View>
  );
}
