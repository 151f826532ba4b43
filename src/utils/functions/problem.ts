import type { Strings } from "@/utils/translates/strings";

/** A fault in the user's input or storage, not yet put into a language. */
export type Problem = {
  code: keyof Strings["problem"];
  field?: FieldName;
  section?: SectionName;
  limit?: number;
  length?: number;
  text?: string;
};

export type FieldName = keyof Strings["field"];
export type SectionName = "dictionary" | "notes" | "memories" | "todos";

/** Thrown where a problem stops the whole action. */
export class Refusal extends Error {
  readonly problem: Problem;

  constructor(problem: Problem, options?: ErrorOptions) {
    super(problem.code, options);
    this.problem = problem;
  }
}

/** The cause that an error names, or `fallback` if it names none. */
export const problemOf = (
  error: unknown,
  fallback: Problem["code"],
): Problem => (error instanceof Refusal ? error.problem : { code: fallback });
