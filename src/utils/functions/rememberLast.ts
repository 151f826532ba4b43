/** Spares the work for a text that comes again at once, as a category does. */
export const rememberLast = <Result>(convert: (text: string) => Result) => {
  let last: string | undefined;
  let result: Result;
  return (text: string): Result =>
    text === last ? result : (result = convert((last = text)));
};
