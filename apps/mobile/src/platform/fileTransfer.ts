import { type DocumentPickerAsset, getDocumentAsync } from "expo-document-picker";
import { File } from "expo-file-system";
import { shareAsync } from "expo-sharing";
import { Platform } from "react-native";

import type { FileTransfer } from "../services/fileTransfer";
import { deleteTransferDirectory, ensureTransferDirectory } from "./transferDirectory";

const PICKED_FILE_NAME = "picked-file";

/** On iOS, `uri` is a temporary copy that belongs to the app. On Android it is the user's own document. */
async function openPickedFile({ uri, size }: DocumentPickerAsset): Promise<File> {
  const pickedFile = new File(uri);
  if (Platform.OS === "android" && size) return pickedFile;
  const cachedFile = new File(ensureTransferDirectory(), PICKED_FILE_NAME);
  if (Platform.OS === "ios") {
    await pickedFile.move(cachedFile, { overwrite: true });
  } else {
    // The document provider reports no size, so only a copy can be measured.
    await pickedFile.copy(cachedFile, { overwrite: true });
  }
  return cachedFile;
}

export function createFileTransfer(): FileTransfer {
  return {
    async exportJsonFile(fileName, json) {
      // The file outlives the share sheet, because the receiving app can read it later.
      const file = new File(ensureTransferDirectory(), fileName);
      file.write(json);
      await shareAsync(file.uri, { mimeType: "application/json" });
    },
    async pickFile() {
      // Mail and drive apps relabel JSON, so no type is filtered out. The library's own copy would block Android's
      // main thread for a file of any size.
      const { assets } = await getDocumentAsync({ type: "*/*", copyToCacheDirectory: false });
      const asset = assets?.[0];
      if (asset === undefined) return null;
      const file = await openPickedFile(asset);
      return { sizeBytes: file.size, readBytes: () => file.bytes() };
    },
    async clearCachedFiles() {
      deleteTransferDirectory();
    },
  };
}
