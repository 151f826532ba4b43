/** Resolves after touches and drawing have had their turn. */
export const nextTask = (): Promise<void> =>
  new Promise((resolve) => setTimeout(resolve, 0));
