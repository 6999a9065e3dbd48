export type QuickActionService = {};

export const deviceQuickActions: QuickActionService = {};
