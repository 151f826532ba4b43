import type { core } from "zod/mini";
import type { StoredRecord } from "@/core/records/types";
import type { SectionDefinition } from "@/core/sections/types";
import {
  type Problem,
  Refusal,
  type SectionName,
} from "@/utils/functions/problem";
import { abridge, firstLine } from "@/utils/functions/text";
import { mapEach, type Work } from "@/utils/functions/work";

const SHOWN_CHARACTERS = 40;

/** `number` counts from 1. `name` is how the user knows the record, or "". */
type RecordPlace = { section: SectionName; number: number; name: string };

/** Refuses a backup for one of its records. */
export class BadRecord extends Refusal {
  readonly place: RecordPlace;

  constructor(place: RecordPlace, problem: Problem, options?: ErrorOptions) {
    super(problem, options);
    this.place = place;
  }
}

/** What is wrong with the first field that a schema refused. */
export const firstProblem = ({ issues: [issue] }: core.$ZodError): Problem => ({
  code: "badField",
  text: String(issue?.path[0] ?? "id"),
  ...(issue?.code === "custom" && issue.params),
});

const nameOf = (value: unknown): string => {
  const { key, title, text } = (value ?? {}) as Record<string, unknown>;
  const name = key ?? title ?? text;
  return typeof name === "string"
    ? abridge(firstLine(name.trim()), SHOWN_CHARACTERS)
    : "";
};

/** One section of a backup, checked and cleaned. */
export function* readRecords<Item extends StoredRecord>(
  values: readonly unknown[],
  { name: section, schema }: SectionDefinition<Item>,
): Work<Item[]> {
  const ids = new Set<string>();
  return yield* mapEach(values, (value, index) => {
    const result = schema.safeParse(value);
    if (result.success && ids.add(result.data.id).size > index)
      return result.data;
    throw new BadRecord(
      { section, number: index + 1, name: nameOf(value) },
      result.error ? firstProblem(result.error) : { code: "idTwice" },
      { cause: result.error },
    );
  });
}
