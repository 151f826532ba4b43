import { FILE_KINDS } from "@/core/formats/fileKinds";
import { checkRecordCount } from "@/core/formats/sourceSizes";
import type { ExportMark, WrittenFile } from "@/core/formats/types";
import type { Base } from "@/core/merge/base";
import { baseOfExport } from "@/core/merge/noteBase";
import type { StoredRecord } from "@/core/records/types";
import type { FileKindName, SectionDefinition } from "@/core/sections/types";
import { MAX_FILE_MEGABYTES, MEGABYTE } from "@/utils/constants/limits";
import { Refusal } from "@/utils/functions/problem";
import type { Work } from "@/utils/functions/work";

const MAX_BYTES = MAX_FILE_MEGABYTES * MEGABYTE;

// A code unit is at most three bytes.
const isTooLarge = (content: WrittenFile["content"]) =>
  typeof content === "string" &&
  content.length * 3 > MAX_BYTES &&
  (content.length > MAX_BYTES ||
    new TextEncoder().encode(content).length > MAX_BYTES);

/** The records, in the order given, as a file of one kind, and that file's base. */
export function* exportRecords<Item extends StoredRecord>(
  definition: SectionDefinition<Item>,
  records: readonly Item[],
  mark: ExportMark,
  kind: FileKindName = "text",
): Work<WrittenFile & { noteBase: () => Work<Base> }> {
  // A file that Import would refuse is not written.
  checkRecordCount(records.length);
  const file = yield* FILE_KINDS[kind].write(definition, records, mark);
  if (isTooLarge(file.content))
    throw new Refusal({ code: "exportTooLarge", limit: MAX_FILE_MEGABYTES });
  return {
    ...file,
    noteBase: () =>
      baseOfExport(definition, records, mark.exportedAt, kind, file.guards),
  };
}
