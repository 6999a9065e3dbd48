export type NotificationService = { clearAll: () => Promise<void> };

export const deviceNotifications: NotificationService = { clearAll: async () => {} };
