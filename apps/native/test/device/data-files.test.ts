import { getDocumentAsync } from "expo-document-picker";
import { shareAsync } from "expo-sharing";
import { Platform } from "react-native";

import { MINUTE_MS } from "@/domain/time";
import { deviceDataFiles } from "@/services/data-files";

const EXPORT_URI = "file:///cache/exports/wane.json";
const PICKED_URI = "file:///picked/wane.json";
const isIos = Platform.OS === "ios";

const mockFiles = new Map<string, { text: string; modificationTime: number }>();

jest.mock("expo-document-picker", () => ({ getDocumentAsync: jest.fn() }));
jest.mock("expo-sharing", () => ({ shareAsync: jest.fn(async () => {}) }));
jest.mock("expo-file-system", () => {
  /** Serves as both a file and a directory. */
  class Entry {
    uri: string;
    constructor(...parts) {
      this.uri = parts.map((part) => part.uri ?? part).join("/");
    }
    get exists() {
      return this.list().length > 0;
    }
    list = () =>
      [...mockFiles.keys()].filter((uri) => uri.startsWith(this.uri)).map((uri) => new Entry(uri));
    info = () => mockFiles.get(this.uri);
    text = async () => this.info().text;
    create = () => this.write("");
    write = (text) => mockFiles.set(this.uri, { text, modificationTime: Date.now() });
    delete() {
      if (!this.exists) throw new Error(`${this.uri} does not exist`);
      for (const { uri } of this.list()) mockFiles.delete(uri);
    }
  }
  return { File: Entry, Directory: Entry, Paths: { cache: "file:///cache" } };
});

function addFile(uri: string, ageMs = 0) {
  mockFiles.set(uri, { text: "{}", modificationTime: Date.now() - ageMs });
}

async function pickFile() {
  addFile(PICKED_URI);
  const asset = { uri: PICKED_URI, name: "wane.json", size: 2, lastModified: 0 };
  jest.mocked(getDocumentAsync).mockResolvedValueOnce({ canceled: false, assets: [asset] });
  return deviceDataFiles.pickFile();
}

beforeEach(() => {
  jest.useFakeTimers();
  mockFiles.clear();
});
afterEach(() => jest.useRealTimers());

test("the file holds the text while the share sheet is open", async () => {
  let sharedText;
  jest.mocked(shareAsync).mockImplementationOnce(async (uri) => {
    sharedText = mockFiles.get(uri).text;
  });

  await deviceDataFiles.shareFile("wane.json", "exported text");

  expect(sharedText).toBe("exported text");
});

test("the shared file outlives the share sheet only on Android", async () => {
  await deviceDataFiles.shareFile("wane.json", "{}");

  expect(mockFiles.has(EXPORT_URI)).toBe(!isIos);
});

test("no shared file is left after 15 minutes", async () => {
  await deviceDataFiles.shareFile("wane.json", "{}");
  await jest.advanceTimersByTimeAsync(15 * MINUTE_MS);

  expect(mockFiles.size).toBe(0);
});

test("a failed share leaves no file", async () => {
  jest.mocked(shareAsync).mockRejectedValueOnce(new Error("No activity"));

  await expect(deviceDataFiles.shareFile("wane.json", "{}")).rejects.toThrow("No activity");
  expect(mockFiles.size).toBe(0);
});

test("the cleanup deletes an old export and keeps a recent one", async () => {
  addFile("file:///cache/exports/old.json", 16 * MINUTE_MS);
  addFile(EXPORT_URI, MINUTE_MS);

  await deviceDataFiles.deleteExpiredExports();

  expect([...mockFiles.keys()]).toEqual([EXPORT_URI]);
});

test("deleting cached files removes a recent export, and can be repeated", async () => {
  addFile(EXPORT_URI);

  await deviceDataFiles.deleteCachedFiles();
  await deviceDataFiles.deleteCachedFiles();

  expect(mockFiles.size).toBe(0);
});

test("a picked file gives its name, size and text", async () => {
  const file = await pickFile();

  expect(file).toMatchObject({ name: "wane.json", byteCount: 2 });
  expect(await file.readText()).toBe("{}");
});

test("deleteCopy deletes the copy on iOS, and never the original on Android", async () => {
  (await pickFile()).deleteCopy();

  expect(mockFiles.has(PICKED_URI)).toBe(!isIos);
});

test("a cancelled picker gives null", async () => {
  jest.mocked(getDocumentAsync).mockResolvedValueOnce({ canceled: true, assets: null });

  expect(await deviceDataFiles.pickFile()).toBeNull();
});
