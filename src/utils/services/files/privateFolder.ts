import { Directory, File, Paths } from "expo-file-system";
import { Platform } from "react-native";
import type { PrivateFolder } from "@/utils/services/files/types";

// An iPhone uploads an app's documents to iCloud, but not its cache.
const folder = () =>
  new Directory(
    Platform.OS === "ios" ? Paths.cache : Paths.document,
    "private",
  );

export const privateFolder: PrivateFolder = {
  names: () =>
    folder().exists
      ? folder()
          .list()
          .map(({ name }) => name)
      : [],
  read: (name) => new File(folder(), name).bytes(),
  write: async (name, text) => {
    folder().create({ idempotent: true });
    const draft = new File(folder(), "draft");
    try {
      await draft.write(text);
    } catch (error) {
      // On a full device it would take the last room from the records.
      if (draft.exists) draft.delete();
      throw error;
    }
    draft.rename(name);
  },
  remove: (name) => new File(folder(), name).delete(),
};
