export function useOpenPlan(): (habitId?: string) => void {
  return () => {};
}
