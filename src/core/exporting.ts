import { FILE_KINDS } from "@/core/formats/fileKinds";
import type { ExportMark, WrittenFile } from "@/core/formats/types";
import type { Base } from "@/core/merge/base";
import { baseOfExport } from "@/core/merge/noteBase";
import type { StoredRecord } from "@/core/records/types";
import type { FileKindName, SectionDefinition } from "@/core/sections/types";
import { Refusal } from "@/utils/functions/problem";
import type { Work } from "@/utils/functions/work";

/** The records, in the order given, as a file of one kind, and that file's base. */
export function* exportRecords<Item extends StoredRecord>(
  definition: SectionDefinition<Item>,
  records: readonly Item[],
  mark: ExportMark,
  kind: FileKindName = "text",
): Work<WrittenFile & { noteBase: () => Work<Base> }> {
  const { write } = FILE_KINDS[kind];
  if (!write) throw new Refusal({ code: "fileNotWritten" });
  return {
    ...(yield* write(definition, records, mark)),
    noteBase: () => baseOfExport(definition, records, mark.exportedAt, kind),
  };
}
