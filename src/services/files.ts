export type FileWriter = {
  write(bytes: Uint8Array): void;
  close(): void;
};

/** One of the app's directories. Paths are relative to it, because iOS moves it on updates. */
export type FileStore = {
  uri(path: string): string;
  /** Creates the file and its folders. */
  openWriter(path: string): FileWriter;
  /** Does nothing if the file is missing. */
  remove(path: string): void;
  /** Does nothing if the folder is missing. */
  removeFolder(path: string): void;
};

export type Sharing = {
  /** Resolves when the share sheet closes, whether or not anything was shared. */
  shareWav(uri: string, fileName: string): Promise<void>;
};
