import { Refusal } from "@/utils/functions/problem";

const KEPT_ENTRIES = 20;
const SHOWN_FRAMES = 6;
const SHOWN_CAUSES = 4;
const CODE = /^[\w.-]{1,60}$/;

const entries: string[] = [];

/** An error's message may quote the user's text, so only its kind and place are kept. */
const describe = (error: unknown, depth = 0): string => {
  if (typeof error !== "object" || error === null) return typeof error;
  const { name, message = "", stack = "", cause } = error as Partial<Error>;
  const { code } =
    error instanceof Refusal ? error.problem : (error as { code?: unknown });
  const kind = [name, code].filter((word) => word && CODE.test(String(word)));
  const frames = String(stack)
    .replace(message, "")
    .split("\n")
    .filter((line) => /:\d+\)?$/.test(line))
    .slice(0, SHOWN_FRAMES);
  const causes =
    cause === undefined || depth === SHOWN_CAUSES
      ? []
      : [`caused by ${describe(cause, depth + 1)}`];
  return [kind.join(" "), ...frames, ...causes].join("\n");
};

/** Notes an error in memory. `action` is a fixed name, never the user's text. */
export const logError = (action: string, error: unknown): void => {
  entries.unshift(`${new Date().toISOString()} ${action}: ${describe(error)}`);
  entries.splice(KEPT_ENTRIES);
};

/** A `catch` handler for a failure that need not stop anything. */
export const logAs =
  (action: string) =>
  (error: unknown): undefined =>
    void logError(action, error);

/** The errors since launch, the latest first. */
export const readLog = (): string => entries.join("\n\n");
