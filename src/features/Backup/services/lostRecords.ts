import {
  type Backup,
  countRecords,
  readBackup,
} from "@/core/formats/backup/backupFile";
import { decodeFile } from "@/core/formats/decode";
import { lastChange } from "@/core/records/record";
import type { StoredRecord } from "@/core/records/types";
import { mergeBackup } from "@/features/Backup/services/merge";
import {
  deleteSafetyCopy,
  renewSafetyCopy,
  type SafetyCopy,
  useSafetyCopies,
} from "@/features/Backup/services/safetyCopy";
import { gatherBackup } from "@/features/Backup/services/sections";
import { sendExport } from "@/features/Transfer/services/sendExport";
import { localDayAndTime } from "@/utils/functions/dates";
import { datedFileName } from "@/utils/functions/fileNames";
import { each, type Work } from "@/utils/functions/work";
import { ask } from "@/utils/services/feedback";
import { files } from "@/utils/services/files/files";
import { surestDestination } from "@/utils/services/files/handOver";
import { runPaced } from "@/utils/services/pacing";
import { t } from "@/utils/translates/i18n";

const bytesOf = async ({ name }: SafetyCopy) =>
  (await files.privateFolder?.read(name)) ?? new Uint8Array();

function* lostOf<Item extends StoredRecord>(
  copied: readonly Item[],
  stored: readonly Item[],
): Work<Item[]> {
  const changes = new Map<string, string>();
  yield* each(stored, (record) => changes.set(record.id, lastChange(record)));
  return copied.filter(
    (record) => lastChange(record) > (changes.get(record.id) ?? ""),
  );
}

/** The records of a copy that storage lacks, or has in an older version. */
function* findLost(bytes: Uint8Array, stored: Backup): Work<Backup> {
  const copy = yield* readBackup(decodeFile(bytes));
  return {
    exportedAt: copy.exportedAt,
    dictionary: yield* lostOf(copy.dictionary, stored.dictionary),
    memories: yield* lostOf(copy.memories, stored.memories),
    todos: yield* lostOf(copy.todos, stored.todos),
    notes: yield* lostOf(copy.notes, stored.notes),
  };
}

const askToRestore = (lost: Backup) =>
  ask({
    title: t("safetyCopy.question"),
    detail: t("safetyCopy.detail", {
      when: localDayAndTime(lost.exportedAt),
      total: countRecords(lost),
    }),
    confirmLabel: t("restore.title"),
    cancelLabel: t("safetyCopy.later"),
  });

/** Offers what each held copy can bring back. A copy goes once it has nothing to give. */
export const offerLostRecords = async (): Promise<void> => {
  for (const copy of useSafetyCopies.getState().held) {
    const { backup: stored, unread } = await gatherBackup();
    if (unread.length > 0) return;
    const lost = await runPaced(findLost(await bytesOf(copy), stored));
    const isSpent =
      countRecords(lost) === 0 ||
      ((await askToRestore(lost)) && (await mergeBackup(lost)));
    if (!isSpent) continue;
    await renewSafetyCopy();
    await deleteSafetyCopy(copy);
  }
};

/** Hands each copy over as a backup file, for when storage cannot take it back. */
export const saveSafetyCopies = async (
  copies: readonly SafetyCopy[],
): Promise<void> => {
  const name = datedFileName("safety-copy", "json", new Date());
  for (const copy of copies) {
    const file = bytesOf(copy).then((content) => ({
      name,
      content,
      mimeType: "application/json",
    }));
    if (!(await sendExport(file, surestDestination))) return;
  }
};

export const giveUpLostRecords = async (): Promise<void> => {
  const isConfirmed = await ask({
    title: t("safetyCopy.deleteQuestion"),
    detail: t("safetyCopy.deleteDetail"),
    confirmLabel: t("action.delete"),
    isDestructive: true,
  });
  if (isConfirmed)
    await Promise.all(useSafetyCopies.getState().held.map(deleteSafetyCopy));
};
