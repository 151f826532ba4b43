import { getDocumentAsync } from "expo-document-picker";
import type { FileService } from "@/utils/services/fileTypes";

const DOWNLOAD_START_MS = 60_000;

export const files: FileService = {
  pick: async (canPickMany) => {
    const { assets } = await getDocumentAsync({
      multiple: canPickMany,
      base64: false,
    });
    return (assets ?? []).flatMap(({ file, uri }) =>
      file
        ? {
            name: file.name,
            size: file.size,
            read: async () => new Uint8Array(await file.arrayBuffer()),
            release: () => URL.revokeObjectURL(uri),
          }
        : [],
    );
  },

  share: async ({ name, text, mimeType }) => {
    const link = document.createElement("a");
    link.href = URL.createObjectURL(new Blob([text], { type: mimeType }));
    link.download = name;
    link.click();
    setTimeout(() => URL.revokeObjectURL(link.href), DOWNLOAD_START_MS);
    return "downloaded";
  },

  clearShared: () => undefined,
};
