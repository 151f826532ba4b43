import { datedFileName } from "@/utils/functions/fileNames";
import { problemOf } from "@/utils/functions/problem";
import type { StoredRecord } from "@/utils/functions/records/types";
import { writeFile } from "@/utils/functions/textFile/write";
import { showToast } from "@/utils/services/feedback";
import { files } from "@/utils/services/files";
import type { OutgoingFile } from "@/utils/services/fileTypes";
import { Cancelled, type Pacing, runPaced } from "@/utils/services/pacing";
import type { Section } from "@/utils/services/section/createSection";
import { describeProblem, t } from "@/utils/translates/i18n";

export type Selection<Item> =
  | { scope: "all" }
  | { scope: "category"; category: string }
  | { scope: "search" | "entry"; records: readonly Item[]; subject?: string };

export type Destination = "share" | "folder";

/** Hands a file to the user. Resolves to false on cancel or failure. */
export const sendFile = async (
  pending: OutgoingFile | Promise<OutgoingFile>,
  destination: Destination = "share",
): Promise<boolean> => {
  try {
    const file = await pending;
    if (destination === "share") return !!(await files.share(file));
    const name = await files.saveToFolder?.(file);
    if (name) showToast({ message: t("export.saved", { name }) });
    return !!name;
  } catch (error) {
    if (error instanceof Cancelled) return false;
    const detail = describeProblem(problemOf(error, "fileNotWritten"));
    showToast({ message: t("export.failed"), detail });
    return false;
  }
};

/** Writes the selected records as a text file, and remembers having done so. */
export const createExport = async <Item extends StoredRecord>(
  section: Section<Item>,
  selection: Selection<Item>,
  pacing?: Pacing,
): Promise<OutgoingFile> => {
  const { format } = section;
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
  return {
    name: datedFileName(format.rules.name, "txt", new Date(), subject),
    text: await runPaced(writeFile(format, selected, made), pacing),
    mimeType: "text/plain",
  };
};
