export function useAreNotificationsAllowed(): boolean {
  return false;
}
