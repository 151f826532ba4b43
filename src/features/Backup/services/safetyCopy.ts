import debounce from "lodash/debounce";
import orderBy from "lodash/orderBy";
import uniqBy from "lodash/uniqBy";
import { AppState } from "react-native";
import { create } from "zustand";
import { database } from "@/common/services/database";
import { countRecords, writeBackup } from "@/core/formats/backup/backupFile";
import { createIdSource, nextStamp } from "@/core/records/identity";
import type { StoredRecord } from "@/core/records/types";
import type { Snapshot, StoredList } from "@/core/storage/types";
import { gatherBackup, SECTIONS } from "@/features/Backup/services/sections";
import { createQueue } from "@/utils/functions/serial";
import { files } from "@/utils/services/files/files";
import type { PrivateFolder } from "@/utils/services/files/types";
import { logAs } from "@/utils/services/logger";
import { runPaced } from "@/utils/services/pacing";

const QUIET_MS = 5000;
const LONGEST_WAIT_MS = 60_000;

/**
 * A copy is named after an owner id that is kept in storage, and only that
 * storage renews it. Storage that has lost data gets a new id, so the copy from
 * before the loss is held until the user decides.
 */
const ownerList: StoredList<string> = {
  key: "safety-copy",
  isRecord: (value) => typeof value === "string",
};

export type SafetyCopy = { name: string; owner: string; number: number };

/** `copies` has the latest of each owner. `held` are those from before a loss. */
export const useSafetyCopies = create<Record<"copies" | "held", SafetyCopy[]>>(
  () => ({ copies: [], held: [] }),
);

/** Unknown while `ownerList` is unread. */
let owner: { id: string; isStored: boolean } | undefined;

const copiesIn = (folder: PrivateFolder): SafetyCopy[] =>
  orderBy(
    folder.names().flatMap((name) => {
      const [, id, number] = /^(.+)\.(\d+)\.json$/.exec(name) ?? [];
      return id ? { name, owner: id, number: Number(number) } : [];
    }),
    ["owner", "number"],
    ["asc", "desc"],
  );

const enqueue = createQueue();

/** One job at a time. The app works without its safety copy, so none rejects. */
const withFolder = async (
  job: (folder: PrivateFolder) => unknown,
): Promise<void> => {
  const folder = files.privateFolder;
  if (!folder) return;
  await enqueue(async () => {
    try {
      await job(folder);
    } finally {
      const copies = uniqBy(copiesIn(folder), "owner");
      const held = copies.filter((copy) => owner && copy.owner !== owner.id);
      useSafetyCopies.setState({ copies, held });
    }
  }).catch(logAs("keep the safety copy"));
};

const copiesOf = (folder: PrivateFolder, id: string) =>
  copiesIn(folder).filter((copy) => copy.owner === id);

const hasLostData = ({ health, head }: Snapshot<unknown>) =>
  health === "sound" ? head === null : health !== "unreadable";

/** Finds out which copy this storage may renew. It must run before any repair. */
export const claimSafetyCopy = () =>
  withFolder(() =>
    database.transact(async ({ read, write }) => {
      owner = undefined;
      let isIntact = true;
      for (const { storedList } of Object.values(SECTIONS)) {
        if (hasLostData(await read<StoredRecord>(storedList))) isIntact = false;
      }
      const {
        records: [id],
        health,
      } = await read(ownerList);
      if (health === "unreadable") return;
      if (id && isIntact) return void (owner = { id, isStored: true });
      owner = { id: createIdSource(nextStamp())(), isStored: false };
      await write([{ storedList: ownerList, records: [owner.id] }]);
      owner.isStored = true;
    }),
  );

/** The last copy goes only once the next is whole. */
export const renewSafetyCopy = () =>
  withFolder(async (folder) => {
    const { backup, unread } = await gatherBackup();
    if (!owner?.isStored || unread.length > 0) return;
    const earlier = copiesOf(folder, owner.id);
    if (countRecords(backup) > 0) {
      const name = `${owner.id}.${(earlier[0]?.number ?? 0) + 1}.json`;
      await folder.write(name, await runPaced(writeBackup(backup)));
    }
    earlier.forEach(({ name }) => folder.remove(name));
  });

export const deleteSafetyCopy = (copy: SafetyCopy) =>
  withFolder((folder) =>
    copiesOf(folder, copy.owner).forEach(({ name }) => folder.remove(name)),
  );

/** Deletes every copy, and begins one of what is stored now. */
export const restartSafetyCopy = async (): Promise<void> => {
  await withFolder((folder) => folder.names().forEach(folder.remove));
  void renewSafetyCopy();
};

/** Renews the copy once changes pause or the app is left, until stopped. */
export const keepSafetyCopy = (): (() => void) => {
  const renewSoon = debounce(renewSafetyCopy, QUIET_MS, {
    maxWait: LONGEST_WAIT_MS,
  });
  // The last run may have ended before its renewal.
  void renewSoon();
  const appState = AppState.addEventListener(
    "change",
    (state) => state !== "active" && renewSoon.flush(),
  );
  const stops = [
    () => appState.remove(),
    renewSoon.cancel,
    ...Object.values(SECTIONS).map(({ useStore }) =>
      useStore.subscribe(() => renewSoon()),
    ),
  ];
  return () => stops.forEach((stop) => stop());
};
