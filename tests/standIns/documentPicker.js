import { Buffer } from "node:buffer";
import { Platform } from "react-native";
import { drive } from "./fileSystem";

/** The files that the user picks next. With none they cancel. */
export const picker = {
  reset() {
    this.chosen = [];
  },
  choose(name, content) {
    this.chosen.push({ name, bytes: Buffer.from(content) });
  },
};
picker.reset();

export const getDocumentAsync = async ({ type = "*/*", multiple }) => {
  const isGreyedOut = ({ name }) =>
    Platform.OS === "android" && type !== "*/*" && /\.[ct]sv$/.test(name);
  const assets = picker.chosen
    .splice(0)
    .filter((file) => !isGreyedOut(file))
    .slice(0, multiple ? undefined : 1)
    .map(({ name, bytes }, at) => {
      const uri = `file:///cache/DocumentPicker/${at}-${name}`;
      drive.files.set(uri, bytes);
      return { name, uri, size: bytes.length };
    });
  return assets.length > 0
    ? { canceled: false, assets }
    : { canceled: true, assets: null };
};
