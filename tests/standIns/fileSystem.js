import { Buffer } from "node:buffer";
import { Platform } from "react-native";

const CACHE = "file:///cache";
const APP_DOCUMENTS = "file:///documents";
/** A folder of the user's own. */
export const DOCUMENTS = "content://documents";

/** The files behind expo-file-system. */
export const drive = {
  reset() {
    this.files = new Map();
    this.folders = new Set([CACHE, APP_DOCUMENTS, DOCUMENTS]);
    /** What the user picks as a folder. Without one they cancel. */
    this.chosenFolder = DOCUMENTS;
    /** A write is cut off here without an error, as some providers do. */
    this.longestWrite = Infinity;
    this.isFull = false;
    /** The process dies after this many more changes, halfway through a write. */
    this.changesLeft = Infinity;
  },
  textOf(uri) {
    return this.files.get(uri).toString("utf8");
  },
};
drive.reset();

const change = () => {
  if (drive.changesLeft-- <= 0) throw new Error("The process was killed");
};

const parentOf = (uri) => uri.slice(0, uri.lastIndexOf("/"));

const isAndroidPath = (uri) =>
  Platform.OS === "android" && uri.startsWith("file:");

/** As `Paths.join` does it, which leaves brackets and bars as they are. */
const encodeInJavaScript = (name) =>
  encodeURIComponent(name).replace(/%(5B|5D|7C)/g, decodeURIComponent);

class Entry {
  constructor(parent, ...names) {
    const start = parent.uri ?? parent;
    this.uri = [start, ...names.map(encodeInJavaScript)].join("/");
    // JavaFile.kt passes the address to java.net.URI.
    if (isAndroidPath(this.uri) && /[^\w!$%&'()*+,./:;=@~-]/.test(this.uri)) {
      throw new Error("Illegal character in path");
    }
  }

  get name() {
    const name = this.uri.slice(this.uri.lastIndexOf("/") + 1);
    return this.uri.startsWith("file:") ? decodeURIComponent(name) : name;
  }

  /** Expo Go on Android lets an app touch only its own two folders. */
  get isAllowed() {
    return (
      !isAndroidPath(this.uri) ||
      [CACHE, APP_DOCUMENTS].some((own) => this.uri.startsWith(own))
    );
  }
}

export class File extends Entry {
  get exists() {
    return this.isAllowed && drive.files.has(this.uri);
  }

  get size() {
    return drive.files.get(this.uri)?.length ?? 0;
  }

  create() {
    if (this.exists) throw new Error("The file already exists");
    if (!drive.folders.has(parentOf(this.uri))) throw new Error("No folder");
    drive.files.set(this.uri, Buffer.alloc(0));
  }

  async write(content) {
    // Nothing is there yet for a caller that does not wait.
    await Promise.resolve();
    if (this.uri.startsWith("file:")) {
      // Neither platform writes atomically.
      change();
      drive.files.set(
        this.uri,
        Buffer.from(content).subarray(0, content.length / 2),
      );
      change();
    }
    if (drive.isFull) throw new Error("ENOSPC: no space left on device");
    const bytes = Buffer.from(content).subarray(0, drive.longestWrite);
    const keepsTail =
      Platform.OS === "android" && this.uri.startsWith("content:");
    const tail = keepsTail && drive.files.get(this.uri)?.subarray(bytes.length);
    drive.files.set(this.uri, tail ? Buffer.concat([bytes, tail]) : bytes);
  }

  async bytes() {
    if (!this.isAllowed) throw new Error("Missing 'READ' permission");
    if (!this.exists) throw new Error("The file does not exist");
    return new Uint8Array(drive.files.get(this.uri));
  }

  rename(name) {
    const renamed = new File(parentOf(this.uri), name);
    if (renamed.exists) throw new Error("The file already exists");
    const bytes = drive.files.get(this.uri);
    this.delete();
    drive.files.set((this.uri = renamed.uri), bytes);
  }

  delete() {
    change();
    if (!drive.files.delete(this.uri)) throw new Error("No such file");
  }
}

export class Directory extends Entry {
  static async pickDirectoryAsync() {
    if (drive.chosenFolder) return new Directory(drive.chosenFolder);
    throw new Error("The file picker was cancelled by the user");
  }

  get exists() {
    return drive.folders.has(this.uri);
  }

  create({ idempotent = false } = {}) {
    if (this.exists && !idempotent) throw new Error("The folder exists");
    drive.folders.add(this.uri);
  }

  createFile(name) {
    // The native side makes this address, and encodes all that needs it.
    const child = this.uri.startsWith("file:")
      ? encodeURIComponent(name)
      : name;
    const file = new File(`${this.uri}/${child}`);
    file.create();
    return file;
  }

  list() {
    if (!this.exists) throw new Error("No such folder");
    return [...drive.files.keys()]
      .filter((uri) => parentOf(uri) === this.uri)
      .map((uri) => new File(uri));
  }

  delete() {
    this.list().forEach((file) => file.delete());
    drive.folders.delete(this.uri);
  }
}

export const Paths = {
  cache: new Directory(CACHE),
  document: new Directory(APP_DOCUMENTS),
};
