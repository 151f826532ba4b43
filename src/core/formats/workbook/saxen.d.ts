// The package has no types. These are the parts of it that are used.
declare module "saxen" {
  export class Parser {
    on(
      event: "openTag",
      listener: (
        name: string,
        attributes: () => Record<string, string | undefined>,
      ) => void,
    ): this;
    on(
      event: "closeTag" | "text" | "cdata",
      listener: (text: string) => void,
    ): this;
    /** Throws if the XML is not well-formed, as `end` does. */
    write(xml: string): this;
    end(): void;
  }
}
