import { decodeFile } from "@/core/formats/decode";
import { toExportText } from "@/core/formats/text/exportText";
import { splitText } from "@/core/formats/text/splitText";
import type { FileKind } from "@/core/formats/types";

/** One record a line. */
export const textKind: FileKind = {
  *read([source], definition, { split }) {
    return (
      source && {
        tables: [yield* splitText(decodeFile(source.bytes), definition, split)],
      }
    );
  },
  *write(definition, records, mark) {
    const text = yield* toExportText(definition, records, mark);
    return { ...text, extension: "txt", mimeType: "text/plain" };
  },
};
