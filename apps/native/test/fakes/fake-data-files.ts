import type { PickedFile } from "@/services/data-files";

/** The picker is cancelled unless `setNextPick` gave it a file. */
export function createFakeDataFiles() {
  const pickFile = jest.fn(async (): Promise<PickedFile | null> => null);

  function setNextPick(text: string, byteCount = text.length) {
    const readText = jest.fn(async () => text);
    const file = { name: "wane-export.json", byteCount, readText, deleteCopy: jest.fn() };
    pickFile.mockResolvedValueOnce(file);
    return file;
  }

  return {
    shareFile: jest.fn(async (_name: string, _text: string) => {}),
    pickFile,
    deleteExpiredExports: jest.fn(async () => {}),
    deleteCachedFiles: jest.fn(async () => {}),
    setNextPick,
  };
}
