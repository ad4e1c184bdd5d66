import { getDocumentAsync } from "expo-document-picker";

import type { FileTransfer } from "../../src/services/fileTransfer";

/** Downloads an export in place of the share sheet. It caches nothing. */
export const browserFileTransfer: FileTransfer = {
  async exportJsonFile(fileName, json) {
    const link = document.createElement("a");
    link.href = URL.createObjectURL(new Blob([json], { type: "application/json" }));
    link.download = fileName;
    link.click();
  },
  async pickFile() {
    const file = (await getDocumentAsync({ base64: false })).assets?.[0]?.file;
    if (file === undefined) return null;
    return { sizeBytes: file.size, readBytes: async () => new Uint8Array(await file.arrayBuffer()) };
  },
  async clearCachedFiles() {},
};
