export function useWidgetSync(): () => Promise<void> {
  return async () => {};
}
