import type { Work } from "@/utils/functions/work";
import { nextTask } from "@/utils/services/nextTask";
import { Cancelled, runPaced } from "@/utils/services/pacing";

/** Runs work once the screen is drawn, until the returned function stops it. */
export const startWork = <Result>(
  work: Work<Result>,
  onDone: (result: Result) => void,
): (() => void) => {
  const stop = new AbortController();
  nextTask()
    .then(() => runPaced(work, { signal: stop.signal }))
    .then(onDone, (error: unknown) => {
      if (!(error instanceof Cancelled)) throw error;
    });
  return () => stop.abort();
};
