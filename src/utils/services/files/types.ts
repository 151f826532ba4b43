export type PickedFile = {
  name: string;
  size: number;
  /** In milliseconds, where the picker knows it. */
  modifiedAt?: number;
  read: () => Promise<Uint8Array>;
  /** Deletes the picker's copy, if it made one; never the user's own file. */
  release: () => void;
};

export type OutgoingFile = {
  name: string;
  content: string | Uint8Array;
  mimeType: string;
};

/** Files that only the app sees, and that never leave the device. */
export type PrivateFolder = {
  names: () => string[];
  read: (name: string) => Promise<Uint8Array>;
  /** The name must be new. It is given only once the file is whole. */
  write: (name: string, text: string) => Promise<void>;
  remove: (name: string) => void;
};

/** Picking, sharing and saving files, as each platform does it. */
export type FileService = {
  /** Empty if the user cancels. */
  pick: (canPickMany: boolean) => Promise<PickedFile[]>;
  /** Neither a share dialog nor a download tells whether the file was kept. */
  share: (file: OutgoingFile) => Promise<void>;
  /** Resolves to the name it got, or to nothing on cancel. Phones only. */
  saveToFolder?: (file: OutgoingFile) => Promise<string | undefined>;
  /** Deletes files shared before this launch. */
  clearShared: () => void;
  /** Phones only. */
  privateFolder?: PrivateFolder;
};
