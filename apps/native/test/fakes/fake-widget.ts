export function createFakeWidget() {
  return { clearSnapshot: jest.fn(async () => {}) };
}
