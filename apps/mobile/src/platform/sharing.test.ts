import { setStringAsync } from "expo-clipboard";
import { File } from "expo-file-system";
import { shareAsync } from "expo-sharing";
import { PixelRatio, Platform, Share } from "react-native";
import { captureRef } from "react-native-view-shot";

import { createFileTransfer } from "./fileTransfer";
import { createSharing } from "./sharing";

jest.mock("expo-clipboard", () => ({ setStringAsync: jest.fn() }));
jest.mock("expo-sharing", () => ({ shareAsync: jest.fn() }));
jest.mock("react-native-view-shot", () => ({ captureRef: jest.fn() }));

const sharing = createSharing();
let captureCount = 0;

/** Writes the image's pixel size as its content. iOS renders at the screen's scale, and returns a path. */
async function simulateCapture(_viewRef, { width, height, format }) {
  captureCount += 1;
  const path = `/tmp/ReactNative/capture-${captureCount}.${format}`;
  const scale = Platform.OS === "ios" ? PixelRatio.get() : 1;
  const imageFile = new File(`file://${path}`);
  imageFile.create({ intermediates: true });
  imageFile.write(`${width * scale}x${height * scale}`);
  return Platform.OS === "ios" ? path : imageFile.uri;
}

async function shareCard() {
  await sharing.shareViewImage({ current: {} }, { width: 1080, height: 1350 });
  return new File(jest.mocked(shareAsync).mock.lastCall[0]);
}

beforeEach(() => {
  jest.mocked(captureRef).mockImplementation(simulateCapture);
});

describe("shareText", () => {
  it("shares only the text", async () => {
    const share = jest.spyOn(Share, "share").mockResolvedValue({ action: "dismissedAction" });

    await sharing.shareText("“Sample” — Book 1:2");

    expect(share).toHaveBeenLastCalledWith({ message: "“Sample” — Book 1:2" });
  });

  it("rejects when the share sheet cannot open", async () => {
    jest.spyOn(Share, "share").mockRejectedValue(new Error("Failed to open share dialog"));

    await expect(sharing.shareText("Sample")).rejects.toThrow("Failed to open share dialog");
  });
});

describe("shareViewImage", () => {
  it.each(Platform.select({ ios: [2, 3], android: [1.5, 2.625, 3.5] }))(
    "shares an image of the requested pixel size at scale %d",
    async (scale) => {
      jest.spyOn(PixelRatio, "get").mockReturnValue(scale);

      const sharedFile = await shareCard();

      expect(await sharedFile.text()).toBe("1080x1350");
    },
  );

  it("shares a PNG by its file URI", async () => {
    await shareCard();

    expect(shareAsync).toHaveBeenLastCalledWith(expect.stringMatching(/^file:\/\/\/.+\.png$/), {
      mimeType: "image/png",
    });
  });

  it("keeps the image where clearCachedFiles deletes it", async () => {
    const sharedFile = await shareCard();

    await createFileTransfer().clearCachedFiles();

    expect(sharedFile.exists).toBe(false);
  });

  it("rejects when the view cannot be captured", async () => {
    jest.mocked(captureRef).mockRejectedValue(new Error("Failed to snapshot view"));

    await expect(shareCard()).rejects.toThrow("Failed to snapshot view");
  });
});

it("copies text to the clipboard", async () => {
  await sharing.copyText("Sample");

  expect(setStringAsync).toHaveBeenCalledWith("Sample");
});
