export function createFakeNotifications() {
  return { clearAll: async () => {} };
}
