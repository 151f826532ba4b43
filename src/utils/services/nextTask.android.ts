/** Not a timer: Android holds those for a frame, and stops them in the background. */
export const nextTask = (): Promise<void> =>
  new Promise((resolve) => requestIdleCallback(() => resolve()));
