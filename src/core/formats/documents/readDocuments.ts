import { decodeFile } from "@/core/formats/decode";
import { isPartOfExport } from "@/core/formats/documents/folders";
import { isTable } from "@/core/formats/documents/isTable";
import { isJson, isMarkdown } from "@/core/formats/documents/names";
import {
  isAnyArchive,
  openSources,
} from "@/core/formats/documents/openSources";
import { readNotes } from "@/core/formats/documents/readNotes";
import { sortFiles } from "@/core/formats/documents/sortFiles";
import { toDocuments } from "@/core/formats/documents/toDocuments";
import { findLayout } from "@/core/formats/table/layout";
import { isBlank } from "@/core/formats/text/rows";
import { textKind } from "@/core/formats/text/textKind";
import type { Content, ReadOptions, Source } from "@/core/formats/types";
import { refuseCompoundFile } from "@/core/formats/workbook/compoundFile";
import type { SectionColumns } from "@/core/sections/types";
import { Refusal } from "@/utils/functions/problem";
import type { Work } from "@/utils/functions/work";

/** Such a file is a table with no rows, and so makes no note. */
const isBlankFile = ({ bytes }: Source) => isBlank(decodeFile(bytes));

/** A lone text file's rows, unless it is one note. */
function* readAsTable(
  source: Source,
  definition: SectionColumns,
  options: ReadOptions,
): Work<Content | undefined> {
  if (options.isDocument) return undefined;
  // This also refuses a backup, and another section's export.
  const content = yield* textKind.read([source], definition, options);
  const [table] = content && "tables" in content ? content.tables : [];
  if (!table || (isJson(source.name) && table.exports.length === 0)) {
    return undefined;
  }
  if (table.rows.length === 0 && isBlankFile(source)) return content;
  const isChosen =
    options.isDocument === false || options.columns || options.split;
  return isChosen || isTable(table, findLayout(table, definition, options))
    ? content
    : undefined;
}

/** Gives nothing for a lone office document. It may throw a `Refusal`. */
export function* readDocuments(
  sources: readonly Source[],
  definition: SectionColumns,
  options: ReadOptions,
): Work<Content | undefined> {
  const [only] = sources.length === 1 ? sources : [];
  if (only) refuseCompoundFile(only.bytes);
  const isArchive = !!only && isAnyArchive(only.bytes);
  const mayBeTable =
    !!only && !isArchive && (!isMarkdown(only.name) || isBlankFile(only));
  const table = mayBeTable && (yield* readAsTable(only, definition, options));
  if (table) return table;

  const files = yield* openSources(sources);
  if (!files) return undefined;
  const { notes, attachments, otherFiles } = yield* sortFiles(files);
  const findings = yield* readNotes(notes);
  const [first] = findings;
  if (!first) throw new Refusal({ code: "noNotes" });
  if (only && !isArchive && first.problem) throw new Refusal(first.problem);
  const documents = yield* toDocuments(findings, {
    attachments: attachments.length,
    otherFiles: otherFiles.length,
  });
  documents.isArchive = isArchive && !isPartOfExport(findings, only.name);
  documents.canBeTable = mayBeTable && first.note?.origin === "files";
  return { documents };
}
