import type { DataFileService, PickedFile } from "@/services/data-files";

async function downloadFile(name: string, text: string): Promise<void> {
  const link = document.createElement("a");
  link.href = URL.createObjectURL(new Blob([text], { type: "application/json" }));
  link.download = name;
  link.click();
  URL.revokeObjectURL(link.href);
}

async function pickFile(): Promise<PickedFile | null> {
  const input = document.createElement("input");
  input.type = "file";
  await new Promise((resolve) => {
    input.addEventListener("change", resolve);
    input.addEventListener("cancel", resolve);
    input.click();
  });

  const file = input.files?.[0];
  if (!file) return null;
  return { name: file.name, byteCount: file.size, readText: () => file.text(), deleteCopy() {} };
}

/** A download stands in for the share sheet. A browser leaves no cached copy to delete. */
export const browserDataFiles: DataFileService = {
  shareFile: downloadFile,
  pickFile,
  deleteExpiredExports: async () => {},
  deleteCachedFiles: async () => {},
};
