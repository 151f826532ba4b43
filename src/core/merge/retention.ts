import type { Base } from "@/core/merge/base";
import { MEGABYTE } from "@/utils/constants/limits";

/** What is known of a stored base without reading its lines. */
export type BaseEntry = Omit<Base, "lines"> & {
  /** The number of the list that holds its lines. */
  slot: number;
  count: number;
  size: number;
  /** Undoing the last import drops the base that it noted, and brings back those it outdated. */
  lastImport?: "noted" | "outdated";
};

const KEPT_BASES = 10;

export const isCurrent = ({ lastImport }: BaseEntry): boolean =>
  lastImport !== "outdated";

/** The newest that fit in the room that the section itself takes. */
export const retain = (
  entries: readonly BaseEntry[],
  sectionSize: number,
): BaseEntry[] => {
  let room = Math.max(MEGABYTE, sectionSize);
  // Counted apart, so that sharing single records pushes out no larger export.
  const counts = { single: 0, larger: 0 };
  return entries.filter((entry) => {
    if (entry.count === 0) return false;
    if (!isCurrent(entry)) return true;
    if (entry.count === 1) return ++counts.single <= KEPT_BASES;
    room -= entry.size;
    return ++counts.larger === 1 || (counts.larger <= KEPT_BASES && room >= 0);
  });
};

/** The entries once a file was imported. One that changes nothing is not the "last import". */
export const afterImport = (
  entries: readonly BaseEntry[],
  noted: BaseEntry,
  outdated: readonly string[],
  isChange: boolean,
): BaseEntry[] => {
  const isOutdated = ({ stamp }: BaseEntry) => outdated.includes(stamp);
  if (!isChange) {
    const { lastImport } = entries.find(isOutdated) ?? {};
    return [
      { ...noted, lastImport },
      ...entries.filter((entry) => !isOutdated(entry)),
    ];
  }
  const others = entries.filter(isCurrent).map((entry): BaseEntry => ({
    ...entry,
    lastImport: isOutdated(entry) ? "outdated" : undefined,
  }));
  return [{ ...noted, lastImport: "noted" }, ...others];
};

export const afterUndo = (entries: readonly BaseEntry[]): BaseEntry[] =>
  entries
    .filter(({ lastImport }) => lastImport !== "noted")
    .map((entry) => ({ ...entry, lastImport: undefined }));
