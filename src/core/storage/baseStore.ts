import range from "lodash/range";
import sumBy from "lodash/sumBy";
import type { Base } from "@/core/merge/base";
import {
  afterImport,
  afterUndo,
  type BaseEntry,
  isCurrent,
  retain,
} from "@/core/merge/retention";
import type { Transaction, Write } from "@/core/storage/createDatabase";
import type { StoredList } from "@/core/storage/types";

type Read = Transaction["read"];

/** A section's bases: an index, and a list of lines for each. It gives writes, and makes none. */
export const createBaseStore = (section: StoredList<unknown>) => {
  const index: StoredList<BaseEntry> = {
    key: `${section.key}-bases`,
    isRecord: (value): value is BaseEntry => {
      const { slot, marks } = (value ?? {}) as Partial<BaseEntry>;
      return Number.isInteger(slot) && Array.isArray(marks);
    },
  };
  const linesAt = (slot: number): StoredList<string> => ({
    key: `${section.key}-base-${slot}`,
    isRecord: (value) => typeof value === "string",
  });
  // A base that cannot be read must not block the change that replaces it.
  const fill = (slot: number, records: readonly string[] = []): Write => ({
    storedList: linesAt(slot),
    records,
    isForced: true,
  });

  const keepOnly = (
    before: readonly BaseEntry[],
    kept: readonly BaseEntry[],
  ): Write[] => [
    { storedList: index, records: kept, isForced: true },
    ...before
      .filter(({ slot }) => !kept.some((entry) => entry.slot === slot))
      .map(({ slot }) => fill(slot)),
  ];

  const add = async (
    read: Read,
    { lines, ...facts }: Base,
    arrange: (entries: readonly BaseEntry[], entry: BaseEntry) => BaseEntry[],
  ): Promise<Write[]> => {
    const { records: entries } = await read(index);
    const { head, parts } = await read(section);
    const slot =
      range(entries.length + 1).find((free) =>
        entries.every((entry) => entry.slot !== free),
      ) ?? 0;
    const entry = {
      ...facts,
      slot,
      count: lines.length,
      size: sumBy(lines, "length"),
    };
    const kept = retain(
      arrange(entries, entry),
      (head?.length ?? 0) + sumBy(parts, "length"),
    );
    return [...keepOnly(entries, kept), fill(slot, lines)];
  };

  return {
    /** The newest first. Part of a base would be worse than none. */
    readAll: async (read: Read): Promise<Base[]> => {
      const bases: Base[] = [];
      for (const entry of (await read(index)).records.filter(isCurrent)) {
        const { records: lines } = await read(linesAt(entry.slot));
        if (lines.length === entry.count) bases.push({ ...entry, lines });
      }
      return bases;
    },

    // Not forced: where a failed read makes writing unsafe, an export goes without.
    noteExport: async (read: Read, base: Base): Promise<Write[]> =>
      (await add(read, base, (entries, entry) => [entry, ...entries])).map(
        (write) => ({ ...write, isForced: false }),
      ),

    noteImport: (
      read: Read,
      base: Base,
      outdated: readonly string[],
      isChange: boolean,
    ) =>
      add(read, base, (entries, entry) =>
        afterImport(entries, entry, outdated, isChange),
      ),

    undoImport: async (read: Read): Promise<Write[]> => {
      const { records: entries } = await read(index);
      return keepOnly(entries, afterUndo(entries));
    },

    /** Also of lines that a damaged index no longer lists. */
    clear: (storedKeys: readonly string[]): Write[] => [
      ...keepOnly([], []),
      ...storedKeys.flatMap((key) => {
        const slot = Number(key.slice(key.lastIndexOf("-") + 1));
        return Number.isInteger(slot) && key === linesAt(slot).key
          ? fill(slot)
          : [];
      }),
    ],
  };
};
