export function PlanRow(_props: { habitId: string }) {
  return null;
}
