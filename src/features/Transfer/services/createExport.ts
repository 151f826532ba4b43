import type { Section } from "@/common/services/section/createSection";
import { exportRecords } from "@/core/exporting";
import { nextStamp } from "@/core/records/identity";
import type { StoredRecord } from "@/core/records/types";
import type { FileKindName } from "@/core/sections/types";
import { datedFileName } from "@/utils/functions/fileNames";
import type { OutgoingFile } from "@/utils/services/files/types";
import { logAs } from "@/utils/services/logger";
import { type Pacing, runPaced } from "@/utils/services/pacing";

export type Selection<Item> =
  | { scope: "all" }
  | { scope: "category"; category: string }
  | { scope: "search" | "entry"; records: readonly Item[]; subject?: string };

/** Writes the selected records as a file, and notes what it holds. */
export const createExport = async <Item extends StoredRecord>(
  { definition, useStore, noteExport }: Section<Item>,
  selection: Selection<Item> & { kind?: FileKindName },
  pacing?: Pacing,
): Promise<OutgoingFile> => {
  const category = "category" in selection ? selection.category : undefined;
  const { records = useStore.getState().records, subject = category } =
    "records" in selection ? selection : {};
  const selected =
    category === undefined
      ? records
      : records.filter(
          (record) => "category" in record && record.category === category,
        );
  const mark = { exportedAt: nextStamp(), scope: selection.scope };
  const { extension, noteBase, ...file } = await runPaced(
    exportRecords(definition, selected, mark, selection.kind),
    pacing,
  );
  // When storage is failing, an export is needed most.
  await noteExport(await runPaced(noteBase(), pacing)).catch(
    logAs("note an export"),
  );
  return {
    ...file,
    name:
      file.name ??
      datedFileName(definition.name, extension, new Date(), subject),
  };
};
