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

export type FileReader = {
  size: number;
  /** Gives fewer bytes where the file ends. */
  read(offset: number, length: number): Uint8Array;
};

/** The directory that keeps imported files. */
export type DocumentStore = Pick<FileStore, 'uri' | 'remove'> & {
  exists(path: string): boolean;
  /** The names of the files in a folder. */
  list(folder: string): string[];
  freeBytes(): number;
  /** Creates the copy's folder. It can leave part of a file behind when it fails. */
  copyFrom(uri: string, path: string): Promise<void>;
  move(path: string, newPath: string): Promise<void>;
  /** Opens a file for as long as `look` runs. */
  inspect<Result>(path: string, look: (file: FileReader) => Result): Result;
};

export type PickedFile = {
  uri: string;
  /** It can lack its extension, or have the wrong one. */
  name: string;
  size: number | null;
  /** Lets go of any temporary copy that the picker made. */
  release(): void;
};

export type Picker = {
  /** Null if the user cancels. */
  pickAudio(): Promise<PickedFile | null>;
};
