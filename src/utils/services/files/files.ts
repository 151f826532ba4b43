import { getDocumentAsync } from "expo-document-picker";
import { Directory, File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";
import { Platform } from "react-native";
import { unusedFileName } from "@/utils/functions/fileNames";
import { Refusal } from "@/utils/functions/problem";
import { privateFolder } from "@/utils/services/files/privateFolder";
import type { FileService } from "@/utils/services/files/types";
import { logError } from "@/utils/services/logger";

// In Expo Go on Android, the picker's copy lies where the app may not read.
const PICKS_A_COPY = Platform.OS !== "android";

const sharedFolder = () => new Directory(Paths.cache, "shared");

const tidy = (entry: File | Directory) => {
  try {
    if (entry.exists) entry.delete();
  } catch (error) {
    // The system empties the cache in time.
    logError("delete a file", error);
  }
};

const namesIn = (folder: Directory) => folder.list().map(({ name }) => name);

const areEqual = (a: Uint8Array, b: Uint8Array) =>
  a.length === b.length && a.every((byte, at) => byte === b[at]);

export const files: FileService = {
  pick: async (canPickMany) => {
    // A MIME filter would grey out CSV and TSV files on Android.
    const { assets } = await getDocumentAsync({
      type: "*/*",
      multiple: canPickMany,
      copyToCacheDirectory: PICKS_A_COPY,
    });
    return (assets ?? []).map(({ name, size, uri, lastModified }) => {
      const file = new File(uri);
      return {
        name,
        size: size ?? file.size,
        modifiedAt: lastModified,
        read: () => file.bytes(),
        release: () => {
          if (PICKS_A_COPY) tidy(file);
        },
      };
    });
  },

  // The receiving app may read the file later, so it stays until next launch.
  share: async ({ name, content, mimeType }) => {
    const folder = sharedFolder();
    folder.create({ idempotent: true });
    // `new File(folder, name)` leaves "[" in the address, which Java refuses.
    const file = folder.createFile(
      unusedFileName(name, namesIn(folder)),
      mimeType,
    );
    await file.write(content);
    await shareAsync(file.uri, { mimeType });
  },

  saveToFolder: async ({ name, content, mimeType }) => {
    const folder = await Directory.pickDirectoryAsync().catch(
      (error: unknown) => {
        if (/cancel/i.test(String(error))) return undefined;
        throw error;
      },
    );
    if (!folder) return undefined;
    // Always a new file: overwriting one on Android can leave its old tail.
    const newName = unusedFileName(name, namesIn(folder));
    const file = folder.createFile(newName, mimeType);
    try {
      const bytes =
        typeof content === "string"
          ? new TextEncoder().encode(content)
          : content;
      await file.write(bytes);
      if (areEqual(await file.bytes(), bytes)) return newName;
      throw new Refusal({ code: "fileNotWritten" });
    } catch (error) {
      tidy(file);
      throw error;
    }
  },

  clearShared: () => tidy(sharedFolder()),
  privateFolder,
};
