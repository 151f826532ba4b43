/** Writes newlines as `\n`, doubling only the backslashes that would mislead. */
export const escapeNewlines = (text: string): string =>
  text.includes("\n") || text.includes("\\")
    ? text
        .replace(/(\\+)([n\n]?)/g, (found, run: string, next: string) =>
          next === "" ? found : run + found,
        )
        .replace(/\n/g, "\\n")
    : text;

export const unescapeNewlines = (text: string): string =>
  text.includes("\\n")
    ? text.replace(/(\\+)(n?)/g, (found, run: string, next: string) =>
        next === ""
          ? found
          : run.slice(0, run.length >> 1) + (run.length % 2 ? "\n" : "n"),
      )
    : text;
