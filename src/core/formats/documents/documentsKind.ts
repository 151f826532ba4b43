import { decodeFile } from "@/core/formats/decode";
import { isProse } from "@/core/formats/documents/prose";
import { findLayout } from "@/core/formats/table/layout";
import { splitText } from "@/core/formats/text/splitText";
import type { Documents, FileKind, Source } from "@/core/formats/types";
import { withoutExtension } from "@/utils/functions/fileNames";
import { Refusal } from "@/utils/functions/problem";
import { cleanAndTrim, cleanText } from "@/utils/functions/text";
import { mapEach } from "@/utils/functions/work";

const toDocument = (
  { name, bytes }: Source,
  index: number,
): Documents["lines"][number] => {
  const place = { line: index + 1, document: { fileName: name } };
  try {
    const text = decodeFile(bytes);
    if (text.startsWith("#!pk-"))
      throw new Refusal({ code: "exportAmongFiles" });
    return {
      ...place,
      cells: ["", cleanAndTrim(withoutExtension(name)), cleanText(text)],
    };
  } catch (error) {
    if (!(error instanceof Refusal)) throw error;
    return { ...place, cells: [], problem: error.problem };
  }
};

/** One note a file. */
export const documentsKind: FileKind = {
  *read(sources, definition, options) {
    if (!definition.fileKinds.includes("documents")) return undefined;
    const [source] = sources;
    if (source && sources.length === 1 && !options.isDocument) {
      if (options.isDocument === false || options.columns) return undefined;
      const table = yield* splitText(decodeFile(source.bytes), definition);
      if (!isProse(table, findLayout(table, definition, options)))
        return { tables: [table] };
    }
    return { documents: { lines: yield* mapEach(sources, toDocument) } };
  },
};
