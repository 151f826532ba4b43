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

/** Picking, sharing and saving files, as each platform does it. */
export type FileService = {
  /** Empty if the user cancels. */
  pick: (canPickMany: boolean) => Promise<PickedFile[]>;
  /** The share dialog cannot tell whether the user kept the file. */
  share: (file: OutgoingFile) => Promise<"offered" | "downloaded">;
  /** Resolves to the name it got, or to nothing on cancel. Phones only. */
  saveToFolder?: (file: OutgoingFile) => Promise<string | undefined>;
  /** Deletes files shared before this launch. */
  clearShared: () => void;
};
