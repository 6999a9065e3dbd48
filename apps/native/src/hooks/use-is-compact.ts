import { useWindowDimensions } from "react-native";

const COMPACT_WINDOW_HEIGHT = 720;
const LARGE_FONT_SCALE = 1.5;

/** True on a short screen or with large text, where art must give its room to words and buttons. */
export function useIsCompact(): boolean {
  const { height, fontScale } = useWindowDimensions();
  return height < COMPACT_WINDOW_HEIGHT || fontScale >= LARGE_FONT_SCALE;
}
