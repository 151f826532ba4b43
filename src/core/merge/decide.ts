import type { ImportPlan, Overwrite } from "@/core/merge/plan";
import { editedRecord, newRecord } from "@/core/records/record";
import type { Revision, StoredRecord } from "@/core/records/types";
import type { SectionDefinition } from "@/core/sections/types";
import { each, mapEach, type Work } from "@/utils/functions/work";

/** Whose version of a record is kept. */
export type Verdict = "file" | "mine" | "both";

/** What the user chose in the preview. */
export type Decisions = {
  /** For every overwrite that is in conflict and has no verdict of its own. */
  forAll?: Verdict;
  byId?: Readonly<Record<string, Verdict>>;
  isRemovingMissing?: boolean;
};

/** Nothing while the user still has to choose. */
export const verdictOn = (
  { record, conflict }: Overwrite<StoredRecord>,
  { forAll, byId }: Decisions,
): Verdict | undefined => byId?.[record.id] ?? (conflict ? forAll : "file");

/** The revision for a confirmed plan. `nextId` must give ascending ids. */
export function* toRevision<Item extends StoredRecord>(
  plan: ImportPlan<Item>,
  decisions: Decisions,
  { toFields }: SectionDefinition<Item>,
  stamp: string,
  nextId: () => string,
): Work<Revision<Item>> {
  const updated: Item[] = [];
  const newLines = plan.added.slice();
  yield* each(plan.overwrites, (overwrite) => {
    const { record, cells, isChange } = overwrite;
    const verdict = isChange ? verdictOn(overwrite, decisions) : "mine";
    if (verdict === "both") newLines.push(overwrite);
    if (verdict === "file") {
      const fields = toFields(cells, { id: record.id, stamp, current: record });
      updated.push(editedRecord(record, fields, stamp));
    }
  });
  if (newLines.length > plan.added.length) {
    newLines.sort((a, b) => a.line - b.line);
  }
  const create = mapEach(newLines, ({ cells }) => {
    const id = nextId();
    return newRecord<Item>(id, toFields(cells, { id, stamp }), stamp);
  });
  return {
    added: yield* create,
    updated,
    removed: decisions.isRemovingMissing ? plan.missing : [],
  };
}
