import type { FileTransfer, PickedFile } from "../src/services/fileTransfer";

export interface FakeFileTransfer extends FileTransfer {
  /** Exported files that have not been cleared, oldest first. */
  cachedFiles: { fileName: string; json: string }[];
  /** Sets the file that the picker returns. Until it is called, the user dismisses the picker. */
  setPickedFile(content: string | Uint8Array, sizeBytes?: number): void;
}

export function createFakeFileTransfer(): FakeFileTransfer {
  const cachedFiles: FakeFileTransfer["cachedFiles"] = [];
  let pickedFile: PickedFile | null = null;
  return {
    cachedFiles,
    exportJsonFile: async (fileName, json) => void cachedFiles.push({ fileName, json }),
    pickFile: async () => pickedFile,
    clearCachedFiles: async () => void cachedFiles.splice(0),
    setPickedFile(content, sizeBytes) {
      const bytes = typeof content === "string" ? new TextEncoder().encode(content) : content;
      pickedFile = { sizeBytes: sizeBytes ?? bytes.length, readBytes: async () => bytes };
    },
  };
}
