// Short waits, since timers stop while a computer sleeps and overflow at 25 days.
const LONGEST_WAIT_MS = 30_000;

/** Runs a job once the clock has reached `time`, unless the result is called. */
export const runAt = (time: number, job: () => void): (() => void) => {
  let timer: ReturnType<typeof setTimeout>;
  const wait = () => {
    timer = setTimeout(
      () => (Date.now() < time ? wait() : job()),
      Math.min(time - Date.now(), LONGEST_WAIT_MS),
    );
  };
  wait();
  return () => clearTimeout(timer);
};
