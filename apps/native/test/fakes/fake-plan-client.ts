export function createFakePlanClient() {
  return {};
}
