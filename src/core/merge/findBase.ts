import type { CheckedFile } from "@/core/formats/types";
import { type Base, documentMarkOf } from "@/core/merge/base";
import { fingerprintAt, fingerprintsAt } from "@/core/merge/fingerprint";
import { type OpenBase, openBase, type OpenLine } from "@/core/merge/openBase";
import type { Comparison, FileLine } from "@/core/merge/types";
import type { StoredRecord } from "@/core/records/types";
import { each, type Work } from "@/utils/functions/work";

export type FoundBase<Item> = {
  lines: readonly OpenLine<Item>[];
  skipped: number;
  /** Whether the file is the one that was seen, and not some lines out of it. */
  isSameFile: boolean;
  /** The stamps of the bases that the file's next one takes the place of. */
  outdated: string[];
};

export const marksOf = ({ exports }: CheckedFile): string[] => [
  ...new Set(exports.flatMap(({ exportedAt }) => exportedAt ?? [])),
];

/**
 * The newest base that holds more than half of the lines. An export made since
 * the file was last seen may hold them too, so one that holds more is preferred.
 */
function* findByLines<Item extends StoredRecord>(
  { definition, givenColumns, records }: Comparison<Item>,
  lines: readonly FileLine<Item>[],
  bases: readonly Base[],
): Work<OpenBase<Item> | undefined> {
  const columns = givenColumns.filter((at) => at !== definition.categoryColumn);
  let best: OpenBase<Item> | undefined;
  let most = lines.length / 2;
  for (const packed of bases) {
    const base =
      packed.lines.length > most && (yield* openBase(packed, records));
    if (!base) continue;
    const held = new Map<string, string>();
    yield* each(base.lines, ({ prints, documentMark }) => {
      held.set(fingerprintsAt(prints, columns), prints);
      if (documentMark) held.set(documentMark, prints);
    });
    let count = 0;
    let exact = 0;
    yield* each(lines, ({ prints, document }) => {
      const found =
        held.get(fingerprintsAt(prints, columns)) ??
        held.get(documentMarkOf(document));
      if (found) count++;
      if (found === prints) exact++;
    });
    // Categories only break a tie.
    const score = count + exact / (lines.length + 1);
    if (count * 2 <= lines.length) continue;
    if (score > most) [best, most] = [base, score];
    if (base.isFromImport) break;
  }
  return best;
}

/** Each document's own line, since one can come back without its archive. */
function* findByDocument<Item extends StoredRecord>(
  { givenColumns, records }: Comparison<Item>,
  lines: readonly FileLine<Item>[],
  bases: readonly Base[],
): Work<OpenLine<Item>[]> {
  const wanted = new Map<string, string>();
  yield* each(
    lines,
    ({ document, prints }) =>
      document?.id && wanted.set(documentMarkOf(document), prints),
  );
  const found = new Map<string, OpenLine<Item>>();
  const newestById = new Map<string, OpenLine<Item>>();
  for (const packed of bases) {
    const base = wanted.size > 0 && (yield* openBase(packed, records));
    if (!base) continue;
    yield* each(base.lines, (line) => {
      if (line.documentMark && !newestById.has(line.id))
        newestById.set(line.id, line);
      const prints = wanted.get(line.documentMark);
      if (prints === undefined) return;
      const agreement = (one: OpenLine<Item>) =>
        givenColumns.filter(
          (at) => fingerprintAt(one.prints, at) === fingerprintAt(prints, at),
        ).length;
      const newer = found.get(line.documentMark);
      if (!newer || agreement(line) > agreement(newer))
        found.set(line.documentMark, line);
      if (base.isFromImport) wanted.delete(line.documentMark);
    });
  }
  // An editor or another device may have renewed the date since.
  yield* each(lines, ({ document }) => {
    const { id = "", updatedAt = "" } = document ?? {};
    const line = newestById.get(id);
    const documentMark = documentMarkOf(document);
    if (
      line?.record &&
      updatedAt > line.record.updatedAt &&
      !found.has(documentMark)
    ) {
      found.set(documentMark, { ...line, documentMark });
    }
  });
  return [...found.values()];
}

/** What the file held when the app last saw it, if it has. */
export function* findBase<Item extends StoredRecord>(
  comparison: Comparison<Item>,
  lines: readonly FileLine<Item>[],
  bases: readonly Base[],
): Work<FoundBase<Item> | undefined> {
  const { file, records } = comparison;
  const marks = marksOf(file);
  const marked = new Set(
    marks.flatMap(
      (mark) => bases.find((base) => base.marks.includes(mark)) ?? [],
    ),
  );
  const opened: (OpenBase<Item> | undefined)[] = [];
  for (const base of marked) opened.push(yield* openBase(base, records));
  if (marked.size === 0) {
    // An export does not descend from a later one, whose edits it would seem to undo.
    const earlier = bases.filter(
      (base) => !base.marks.some((other) => marks.some((mark) => other > mark)),
    );
    opened.push(yield* findByLines(comparison, lines, earlier));
  }
  const used = opened.filter((base) => !!base);
  const own = yield* findByDocument(comparison, lines, bases);
  if (used.length === 0 && own.length === 0) return undefined;

  const ownIds = new Set(own.map(({ id }) => id));
  const ownMarks = new Set(own.map(({ documentMark }) => documentMark));
  const all = own.concat(
    ...used.map((base) =>
      own.length === 0
        ? base.lines
        : base.lines.filter(
            ({ id, documentMark }) =>
              !ownIds.has(id) && !ownMarks.has(documentMark),
          ),
    ),
  );
  const isSameFile = marked.size > 0 || lines.length * 2 > all.length;
  const isOutdated = (base: OpenBase<Item>) =>
    marked.size > 0
      ? base.marks.every((mark) => marks.includes(mark))
      : isSameFile &&
        base.marks.length === 0 &&
        (!file.isExcerpt || all.length <= lines.length);
  return {
    lines: all,
    skipped: used.reduce((sum, { skipped }) => sum + skipped, 0),
    isSameFile,
    outdated: used.filter(isOutdated).map(({ stamp }) => stamp),
  };
}
