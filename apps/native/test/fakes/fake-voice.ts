export function createFakeVoice() {
  return { deleteAllRecordings: jest.fn(async () => {}) };
}
