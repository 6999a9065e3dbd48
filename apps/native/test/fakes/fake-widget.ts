import type { WidgetSnapshot } from "@/domain/widget-snapshot";

export function createFakeWidget() {
  let storedSnapshot: WidgetSnapshot | null = null;
  return {
    scheme: "wane",
    saveSnapshot: jest.fn(async (snapshot: WidgetSnapshot) => {
      storedSnapshot = snapshot;
    }),
    clearSnapshot: jest.fn(async () => {
      storedSnapshot = null;
    }),
    requestPin: jest.fn(async () => true),
    getSnapshot: () => storedSnapshot,
  };
}
