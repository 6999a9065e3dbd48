export function useNotificationSync(): () => Promise<void> {
  return async () => {};
}
