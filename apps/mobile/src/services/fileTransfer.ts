export interface PickedFile {
  sizeBytes: number;
  readBytes(): Promise<Uint8Array>;
}

export interface FileTransfer {
  /** Writes `json` to a cached file and opens the share sheet. Rejects when either fails. */
  exportJsonFile(fileName: string, json: string): Promise<void>;
  /** Resolves to null when the user dismisses the picker. */
  pickFile(): Promise<PickedFile | null>;
  /** Deletes every cached export, picked file and share image. */
  clearCachedFiles(): Promise<void>;
}
