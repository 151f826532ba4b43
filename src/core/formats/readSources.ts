import { checkLines } from "@/core/formats/checkLines";
import { FILE_KINDS } from "@/core/formats/fileKinds";
import { readTables } from "@/core/formats/table/lines";
import type {
  Documents,
  Reading,
  ReadOptions,
  Source,
} from "@/core/formats/types";
import type { SectionColumns } from "@/core/sections/types";
import { Refusal } from "@/utils/functions/problem";
import type { Work } from "@/utils/functions/work";

function* checkDocuments(
  documents: Documents,
  definition: SectionColumns,
): Work<Reading> {
  const { lines } = documents;
  const checked = yield* checkLines(
    lines,
    definition,
    (index) => lines[index]?.document?.fileName ?? "",
    (index) => lines[index]?.problem,
  );
  return {
    checked: { ...checked, exports: [], isExcerpt: !documents.isArchive },
    documents,
  };
}

/** Reads what the user picked into checked lines. It may throw a `Refusal`. */
export function* readSources(
  sources: readonly Source[],
  definition: SectionColumns,
  options: ReadOptions = {},
): Work<Reading> {
  for (const { read } of Object.values(FILE_KINDS)) {
    const content = yield* read(sources, definition, options);
    if (!content) continue;
    return yield* "tables" in content
      ? readTables(content.tables, definition, options)
      : checkDocuments(content.documents, definition);
  }
  throw new Refusal({ code: "fileNotRead" });
}
