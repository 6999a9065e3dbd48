import { getDocumentAsync } from "expo-document-picker";
import { Directory, File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";
import { Platform } from "react-native";

import { MINUTE_MS } from "@/domain/time";

const EXPORT_RETENTION_MS = 15 * MINUTE_MS;

export type PickedFile = {
  name: string;
  byteCount: number;
  readText: () => Promise<string>;
  /** Deletes any copy that the picker made. The user's own file stays. */
  deleteCopy: () => void;
};

export type DataFileService = {
  /** Resolves when the share sheet closes, whether or not the user saved the file. */
  shareFile: (name: string, text: string) => Promise<void>;
  /** Resolves null when the user cancels. */
  pickFile: () => Promise<PickedFile | null>;
  /** Deletes the exports that a receiving app has had time to read. */
  deleteExpiredExports: () => Promise<void>;
  deleteCachedFiles: () => Promise<void>;
};

function getExportDirectory(): Directory {
  return new Directory(Paths.cache, "exports");
}

function deleteIfExists(entry: File | Directory): void {
  if (entry.exists) entry.delete();
}

async function deleteExpiredExports(): Promise<void> {
  const directory = getExportDirectory();
  if (!directory.exists) return;
  for (const entry of directory.list()) {
    // The absolute value also expires a file written while the clock was ahead.
    const ageMs = Math.abs(Date.now() - (entry.info().modificationTime ?? 0));
    if (ageMs >= EXPORT_RETENTION_MS) entry.delete();
  }
}

async function shareFile(name: string, text: string): Promise<void> {
  const file = new File(getExportDirectory(), name);
  try {
    file.create({ intermediates: true, overwrite: true });
    file.write(text);
    await shareAsync(file.uri, { mimeType: "application/json", UTI: "public.json" });
  } catch (error) {
    deleteIfExists(file);
    throw error;
  }

  // On Android the receiving app may open the file after the share sheet has closed.
  if (Platform.OS === "ios") deleteIfExists(file);
  else setTimeout(() => void deleteExpiredExports().catch(() => {}), EXPORT_RETENTION_MS);
}

async function pickFile(): Promise<PickedFile | null> {
  // Providers mislabel JSON, so every type is offered. A cache copy would precede the size check.
  const { assets } = await getDocumentAsync({ type: "*/*", copyToCacheDirectory: false });
  const asset = assets?.[0];
  if (!asset) return null;

  const file = new File(asset.uri);
  return {
    name: asset.name,
    byteCount: asset.size ?? file.size,
    readText: () => file.text(),
    deleteCopy: () => {
      // iOS returns a temporary copy. Android returns the original, which must not be deleted.
      if (Platform.OS === "ios") deleteIfExists(file);
    },
  };
}

export const deviceDataFiles: DataFileService = {
  shareFile,
  pickFile,
  deleteExpiredExports,
  deleteCachedFiles: async () => deleteIfExists(getExportDirectory()),
};
