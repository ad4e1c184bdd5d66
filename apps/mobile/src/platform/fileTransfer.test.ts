import { getDocumentAsync } from "expo-document-picker";
import { File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";
import { Platform } from "react-native";

import { createFileTransfer } from "./fileTransfer";

// jest-expo backs expo-file-system with the package's own in-memory file system.
jest.mock("expo-document-picker", () => ({ getDocumentAsync: jest.fn() }));
jest.mock("expo-sharing", () => ({ shareAsync: jest.fn() }));

const PICKED_URI = Platform.select({
  ios: "file:///private/tmp/app.lampway.mobile-Inbox/My%20backup.json",
  android: "content://documents/document/primary%3ADownload%2Fbackup.json",
});

const fileTransfer = createFileTransfer();

function pickDocument(content: string, { isSizeReported = true } = {}) {
  const document = new File(PICKED_URI);
  document.create({ intermediates: true, overwrite: true });
  document.write(content);
  const asset = { uri: PICKED_URI, name: "backup.json", size: isSizeReported ? content.length : null, lastModified: 0 };
  jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: false, assets: [asset] });
  return fileTransfer.pickFile();
}

function getSharedFile() {
  return new File(jest.mocked(shareAsync).mock.lastCall[0]);
}

afterEach(() => Paths.cache.list().forEach((entry) => entry.delete()));

describe("exportJsonFile", () => {
  it("shares a JSON file under the given name", async () => {
    await fileTransfer.exportJsonFile("backup.json", "{}");

    expect(shareAsync).toHaveBeenLastCalledWith("file:///mock/cache/transfers/backup.json", {
      mimeType: "application/json",
    });
  });

  it("replaces an earlier export of the same name", async () => {
    await fileTransfer.exportJsonFile("backup.json", '{"note":"a longer first export"}');
    await fileTransfer.exportJsonFile("backup.json", '{"note":"café"}');

    expect(await getSharedFile().text()).toBe('{"note":"café"}');
  });

  it("rejects when the share sheet fails", async () => {
    jest.mocked(shareAsync).mockRejectedValueOnce(new Error("SharingFailedException"));

    await expect(fileTransfer.exportJsonFile("backup.json", "{}")).rejects.toThrow("SharingFailedException");
  });
});

describe("pickFile", () => {
  it("returns null when the picker is dismissed", async () => {
    jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: true, assets: null });

    expect(await fileTransfer.pickFile()).toBeNull();
  });

  it("offers files of every MIME type", async () => {
    await pickDocument("{}");

    expect(getDocumentAsync).toHaveBeenLastCalledWith(expect.objectContaining({ type: "*/*" }));
  });

  it("reads the file's bytes", async () => {
    const pickedFile = await pickDocument("{}");

    expect([...(await pickedFile.readBytes())]).toEqual([123, 125]);
  });

  it("reports the size without transferring the content", async () => {
    const copyFile = jest.spyOn(File.prototype, "copy").mockClear();
    const readFile = jest.spyOn(File.prototype, "bytes").mockClear();

    const pickedFile = await pickDocument("[1,2]");

    expect(pickedFile.sizeBytes).toBe(5);
    expect(getDocumentAsync).toHaveBeenLastCalledWith(expect.objectContaining({ copyToCacheDirectory: false }));
    expect(copyFile).not.toHaveBeenCalled();
    expect(readFile).not.toHaveBeenCalled();
  });

  it("measures a file whose provider reports no size", async () => {
    const pickedFile = await pickDocument("[1,2]", { isSizeReported: false });

    expect(pickedFile.sizeBytes).toBe(5);
  });

  it("replaces the cached copy of an earlier pick", async () => {
    await pickDocument("[1,2]", { isSizeReported: false });
    const pickedFile = await pickDocument("7", { isSizeReported: false });

    expect([...(await pickedFile.readBytes())]).toEqual([55]);
  });
});

describe("clearCachedFiles", () => {
  it("empties the cache", async () => {
    await fileTransfer.exportJsonFile("backup.json", "{}");
    await pickDocument("{}", { isSizeReported: false });

    await fileTransfer.clearCachedFiles();

    expect(Paths.cache.list()).toEqual([]);
  });

  it("resolves when nothing is cached", async () => {
    await expect(fileTransfer.clearCachedFiles()).resolves.toBeUndefined();
  });

  if (Platform.OS === "ios") {
    it("leaves no copy in the picker's inbox", async () => {
      await pickDocument("{}");

      await fileTransfer.clearCachedFiles();

      expect(new File(PICKED_URI).exists).toBe(false);
    });
  } else {
    it.each([true, false])("keeps the user's document when isSizeReported is %s", async (isSizeReported) => {
      await pickDocument("{}", { isSizeReported });

      await fileTransfer.clearCachedFiles();

      expect(await new File(PICKED_URI).text()).toBe("{}");
    });
  }
});
