import { readSources } from "@/core/formats/readSources";
import type { Reading, ReadOptions, Source } from "@/core/formats/types";
import type { Base } from "@/core/merge/base";
import type { Decisions } from "@/core/merge/decide";
import { baseOfImport } from "@/core/merge/noteBase";
import { planImport } from "@/core/merge/plan";
import { toRevision } from "@/core/merge/toRevision";
import type { ImportPlan, PlanContext } from "@/core/merge/types";
import { applyRevision, type Revised } from "@/core/records/revise";
import type { StoredRecord } from "@/core/records/types";
import type { SectionDefinition } from "@/core/sections/types";
import type { Work } from "@/utils/functions/work";

export type Preview<Item> = {
  reading: Reading;
  /** Missing while the user has to say how the file is to be read. */
  plan: ImportPlan<Item> | undefined;
};

/**
 * Starts an import. The function that it returns previews it, and reads the
 * sources again only for other `options`. That may throw a `Refusal`.
 */
export const openImport = <Item extends StoredRecord>(
  definition: SectionDefinition<Item>,
  sources: readonly Source[],
) => {
  let last: { options: ReadOptions; reading: Reading } | undefined;
  return function* preview(
    options: ReadOptions,
    context: PlanContext<Item>,
  ): Work<Preview<Item>> {
    const reading =
      last?.options === options
        ? last.reading
        : yield* readSources(sources, definition, options);
    last = { options, reading };
    const { checked } = reading;
    return {
      reading,
      plan: checked && (yield* planImport(checked, definition, context)),
    };
  };
};

/** Ends an import: the section once the plan is confirmed, and the file's new base. */
export function* confirmImport<Item extends StoredRecord>(
  definition: SectionDefinition<Item>,
  plan: ImportPlan<Item>,
  decisions: Decisions,
  stamp: string,
): Work<Revised<Item> & { noteBase: () => Work<Base> }> {
  const { revision, recordsByLine } = yield* toRevision(
    definition,
    plan,
    decisions,
    stamp,
  );
  return {
    ...(yield* applyRevision(plan.basis, revision, definition)),
    noteBase: () =>
      baseOfImport(definition, plan, decisions, recordsByLine, stamp),
  };
}
