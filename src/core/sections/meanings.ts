const holds = (text: string, lines: string) =>
  `\n${text}\n`.includes(`\n${lines}\n`);

/** Both values, a line each, unless one already holds the other. */
export const joinMeanings = (first: string, second: string): string => {
  if (second === "" || holds(first, second)) return first;
  return first === "" || holds(second, first) ? second : `${first}\n${second}`;
};
