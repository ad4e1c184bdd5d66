import { setStringAsync } from "expo-clipboard";
import { File } from "expo-file-system";
import { shareAsync } from "expo-sharing";
import type { RefObject } from "react";
import { PixelRatio, Platform, Share, type View } from "react-native";
import { captureRef } from "react-native-view-shot";

import type { PixelSize, Sharing } from "../services/sharing";
import { ensureTransferDirectory } from "./transferDirectory";

/** react-native-view-shot takes pixels and returns a URI on Android, but takes points and returns a path on iOS. */
async function capturePng(viewRef: RefObject<View | null>, { width, height }: PixelSize): Promise<File> {
  if (Platform.OS === "android") {
    return new File(await captureRef(viewRef, { format: "png", width, height, fileName: "lampway-verse-" }));
  }
  const scale = PixelRatio.get();
  const path = await captureRef(viewRef, { format: "png", width: width / scale, height: height / scale });
  return new File(`file://${path}`);
}

export function createSharing(): Sharing {
  return {
    async shareText(text) {
      await Share.share({ message: text });
    },
    async shareViewImage(viewRef, size) {
      const imageFile = await capturePng(viewRef, size);
      await imageFile.move(ensureTransferDirectory());
      await shareAsync(imageFile.uri, { mimeType: "image/png" });
    },
    async copyText(text) {
      await setStringAsync(text);
    },
  };
}
