import { Directory, Paths } from "expo-file-system";

/** Every export, picked copy and share image is kept in this one cache directory, so that Reset can delete them. */
const DIRECTORY_NAME = "transfers";

export function ensureTransferDirectory(): Directory {
  const directory = new Directory(Paths.cache, DIRECTORY_NAME);
  directory.create({ idempotent: true, intermediates: true });
  return directory;
}

export function deleteTransferDirectory(): void {
  const directory = new Directory(Paths.cache, DIRECTORY_NAME);
  if (directory.exists) directory.delete();
}
