import Svg, { Path } from "react-native-svg";

import { WAVES_MARK_PATH } from "@/theme/art-paths";

/** The mark of SOS. */
export function WavesMark({ size, color }: { size: number; color: string }) {
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 24 24">
      <Path
        d={WAVES_MARK_PATH}
        stroke={color}
        strokeWidth={1.9}
        strokeLinecap="round"
        fill="none"
      />
    </Svg>
  );
}
