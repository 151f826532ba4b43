import { Buffer } from "node:buffer";
import { Platform } from "react-native";

const MB = 1024 * 1024;

/** What AsyncStorage holds, and the ways in which it can be made to fail. */
export const disk = {
  reset() {
    this.values = new Map();
    this.capacity = 256 * MB;
    this.restart();
  },
  /** A new process: the values stay, and the faults go. */
  restart() {
    this.calls = [];
    this.fault = () => undefined;
    this.forgotten = new Set();
  },
  /**
   * Android deletes a database that fails to open, and iOS starts anew when its
   * list of keys is spoilt. Neither reports it.
   */
  failToOpen() {
    this.values.clear();
  },
  /** The process dies after `count` more calls. */
  stopAfter(count) {
    const last = this.calls.length + count;
    this.fault = () => (this.calls.length > last ? "fails" : undefined);
  },
  /** One call fails. With "lands", it takes effect and still reports failure. */
  failAfter(count, how = "fails") {
    const failing = this.calls.length + count + 1;
    this.fault = () => (this.calls.length === failing ? how : undefined);
  },
  failWhen(matches) {
    this.fault = (call) => (matches(call) ? "fails" : undefined);
  },
  bytesStored() {
    return [...this.values.values()].reduce((sum, { bytes }) => sum + bytes, 0);
  },
  bytesWritten() {
    return this.calls.reduce((sum, { bytes = 0 }) => sum + bytes, 0);
  },
  get(key) {
    return this.values.get(key)?.text ?? null;
  },
  set(key, text) {
    this.values.set(key, { text, bytes: Buffer.byteLength(text) });
  },
};
disk.reset();

const perform = async (call, effect) => {
  disk.calls.push(call);
  const fault = disk.fault(call);
  const result = fault === "fails" ? undefined : effect();
  if (!fault) return result;
  // Until the next launch, iOS then answers as if the key had never existed.
  if (call.name === "getItem" && Platform.OS === "ios") {
    disk.forgotten.add(call.key);
  }
  throw new Error("disk I/O error");
};

export default {
  getItem: (key) =>
    perform({ name: "getItem", key }, () => {
      if (disk.values.get(key)?.bytes > MB) {
        throw new Error("Row too big to fit into CursorWindow");
      }
      return disk.forgotten.has(key) ? null : disk.get(key);
    }),

  setItem: (key, text) => {
    const bytes = Buffer.byteLength(text);
    return perform({ name: "setItem", key, bytes }, () => {
      const freed = disk.values.get(key)?.bytes ?? 0;
      if (disk.bytesStored() - freed + bytes > disk.capacity) {
        throw new Error("database or disk is full (code 13 SQLITE_FULL)");
      }
      disk.set(key, text);
      disk.forgotten.delete(key);
      // iOS now saves its list of keys, without those that it forgot.
      disk.forgotten.forEach((lost) => disk.values.delete(lost));
    });
  },

  removeItem: (key) =>
    perform({ name: "removeItem", key }, () => void disk.values.delete(key)),

  getAllKeys: () =>
    perform({ name: "getAllKeys", key: "" }, () =>
      [...disk.values.keys()].filter((key) => !disk.forgotten.has(key)),
    ),
};
