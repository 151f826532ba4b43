import type { Section } from "@/common/services/section/createSection";
import { exportRecords } from "@/core/exporting";
import type { StoredRecord } from "@/core/records/types";
import type { FileKindName } from "@/core/sections/types";
import { datedFileName } from "@/utils/functions/fileNames";
import { showToast } from "@/utils/services/feedback";
import { type Destination, handOver } from "@/utils/services/files/handOver";
import type { OutgoingFile } from "@/utils/services/files/types";
import { type Pacing, runPaced } from "@/utils/services/pacing";
import { t } from "@/utils/translates/i18n";

export type Selection<Item> =
  | { scope: "all" }
  | { scope: "category"; category: string }
  | { scope: "search" | "entry"; records: readonly Item[]; subject?: string };

/** Hands an export to the user. Resolves to false on cancel or failure. */
export const sendExport = async (
  pending: OutgoingFile | Promise<OutgoingFile>,
  destination: Destination = "share",
): Promise<boolean> => {
  const sent = await handOver(pending, destination, t("export.failed"));
  if (sent?.how === "saved") showToast({ message: t("export.saved", sent) });
  return !!sent;
};

/** Writes the selected records as a file, and remembers having done so. */
export const createExport = async <Item extends StoredRecord>(
  section: Section<Item>,
  selection: Selection<Item> & { kind?: FileKindName },
  pacing?: Pacing,
): Promise<OutgoingFile> => {
  const { definition } = section;
  const category = "category" in selection ? selection.category : undefined;
  const { records, made } = await section.beginExport(
    selection.scope,
    category,
  );
  const selected =
    "records" in selection
      ? selection.records
      : records.filter(
          (record) =>
            category === undefined ||
            ("category" in record && record.category === category),
        );
  const subject = "records" in selection ? selection.subject : category;
  const { extension, ...file } = await runPaced(
    exportRecords(definition, selected, made, selection.kind),
    pacing,
  );
  return {
    ...file,
    name:
      file.name ??
      datedFileName(definition.name, extension, new Date(), subject),
  };
};
