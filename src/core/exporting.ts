import { FILE_KINDS } from "@/core/formats/fileKinds";
import type { ExportMark, WrittenFile } from "@/core/formats/types";
import type { StoredRecord } from "@/core/records/types";
import type { FileKindName, SectionDefinition } from "@/core/sections/types";
import { Refusal } from "@/utils/functions/problem";
import type { Work } from "@/utils/functions/work";

/** The records, in the order given, as a file of one kind. */
export function* exportRecords<Item extends StoredRecord>(
  definition: SectionDefinition<Item>,
  records: readonly Item[],
  mark: ExportMark,
  kind: FileKindName = "text",
): Work<WrittenFile> {
  const { write } = FILE_KINDS[kind];
  if (!write) throw new Refusal({ code: "fileNotWritten" });
  return yield* write(definition, records, mark);
}
