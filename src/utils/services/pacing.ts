import type { Work } from "@/utils/functions/work";
import { nextTask } from "@/utils/services/nextTask";

/** How long work holds the thread: with its last step, less than a frame. */
const SLICE_MS = 12;
/** Drawing a progress bar after every slice would slow the work down. */
const REPORT_MS = 100;

export type Pacing = {
  signal?: AbortSignal;
  onProgress?: (fraction: number) => void;
};

/** Thrown when the user stops work before it is saved. */
export class Cancelled extends Error {}

/** Runs work between frames, so that the screen never freezes. */
export const runPaced = async <Result>(
  work: Work<Result>,
  { signal, onProgress }: Pacing = {},
): Promise<Result> => {
  let sliceStart = performance.now();
  let reportedAt = sliceStart;
  for (;;) {
    if (signal?.aborted) throw new Cancelled();
    const step = work.next();
    if (step.done) return step.value;
    const now = performance.now();
    if (now - sliceStart < SLICE_MS) continue;
    if (now - reportedAt >= REPORT_MS) {
      reportedAt = now;
      onProgress?.(step.value);
    }
    await nextTask();
    sliceStart = performance.now();
  }
};
