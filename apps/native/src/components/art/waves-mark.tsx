import Svg, { Path } from "react-native-svg";

const WAVE = "q2.5-3 5 0t5 0 5 0 5 0";

/** The mark of SOS. */
export function WavesMark({ size, color }: { size: number; color: string }) {
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 24 24">
      <Path
        d={`M2 6.5${WAVE}M2 12${WAVE}M2 17.5${WAVE}`}
        stroke={color}
        strokeWidth={1.9}
        strokeLinecap="round"
        fill="none"
      />
    </Svg>
  );
}
