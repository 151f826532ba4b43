import { getDocumentAsync } from "expo-document-picker";
import { wholeCharacterAt } from "@/utils/functions/text";
import type { Work } from "@/utils/functions/work";
import type { FileService } from "@/utils/services/files/types";
import { runPaced } from "@/utils/services/pacing";

const DOWNLOAD_START_MS = 60_000;
const CHARACTERS_PER_STEP = 250_000;

/** In steps, since encoding a large file at once freezes the page. */
function* toBlob(text: string, type: string): Work<Blob> {
  const parts: Blob[] = [];
  for (let from = 0; from < text.length;) {
    const to = wholeCharacterAt(text, from + CHARACTERS_PER_STEP);
    parts.push(new Blob([text.slice(from, to)]));
    from = to;
    yield from / text.length;
  }
  return new Blob(parts, { type });
}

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
            modifiedAt: file.lastModified,
            read: async () => new Uint8Array(await file.arrayBuffer()),
            release: () => URL.revokeObjectURL(uri),
          }
        : [],
    );
  },

  share: async ({ name, content, mimeType }) => {
    const blob =
      typeof content === "string"
        ? await runPaced(toBlob(content, mimeType))
        : new Blob([content as BlobPart], { type: mimeType });
    const link = document.createElement("a");
    link.href = URL.createObjectURL(blob);
    link.download = name;
    link.click();
    setTimeout(() => URL.revokeObjectURL(link.href), DOWNLOAD_START_MS);
  },

  clearShared: () => undefined,
};
