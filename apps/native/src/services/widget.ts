export type WidgetService = { clearSnapshot: () => Promise<void> };

export const deviceWidget: WidgetService = { clearSnapshot: async () => {} };
