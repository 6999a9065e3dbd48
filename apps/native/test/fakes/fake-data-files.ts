export function createFakeDataFiles() {
  return {};
}
