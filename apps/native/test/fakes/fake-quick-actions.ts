export function createFakeQuickActions() {
  return {};
}
