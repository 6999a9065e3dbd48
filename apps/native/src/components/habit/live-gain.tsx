import type { Habit } from "@/domain/habit";
import { type Gain, getGains } from "@/domain/streak-summary";
import { useFormat } from "@/hooks/use-format";

import { LiveText } from "../ui/live-text";
import type { TextProps } from "../ui/text";

/** Two when the card shows both money and an amount. */
export function useGainCount(habit: Habit): number {
  return getGains(habit, useFormat(), habit.streakStart).length;
}

type LiveGainProps = Omit<TextProps, "children"> & {
  habit: Habit;
  index: number;
  part: keyof Gain;
};

export function LiveGain({ habit, index, part, ...props }: LiveGainProps) {
  const format = useFormat();
  return (
    <LiveText {...props} getText={(now) => getGains(habit, format, now)[index]?.[part] ?? ""} />
  );
}
