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

/** Where the user's own files lie on Android. iOS only ever gives a copy. */
export const DOWNLOADS = "content://downloads";

const addressOf = ({ name, bytes }, at, isCopied) => {
  const path = `${at}-${encodeURIComponent(name)}`;
  const put = (folder) => {
    drive.files.set(`${folder}/${path}`, bytes);
    return `${folder}/${path}`;
  };
  if (Platform.OS === "ios") return put("file:///cache/DocumentPicker");
  const original = put(DOWNLOADS);
  // The copy goes to Expo Go's own cache, not to the app's share of it.
  return isCopied ? put("file:///expo-go/cache/DocumentPicker") : original;
};

export const getDocumentAsync = async ({
  type = "*/*",
  multiple,
  copyToCacheDirectory = true,
}) => {
  const isGreyedOut = ({ name }) =>
    Platform.OS === "android" && type !== "*/*" && /\.[ct]sv$/.test(name);
  const assets = picker.chosen
    .splice(0)
    .filter((file) => !isGreyedOut(file))
    .slice(0, multiple ? undefined : 1)
    .map((file, at) => ({
      name: file.name,
      uri: addressOf(file, at, copyToCacheDirectory),
      size: file.bytes.length,
    }));
  return assets.length > 0
    ? { canceled: false, assets }
    : { canceled: true, assets: null };
};
