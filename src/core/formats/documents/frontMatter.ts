import { dump, FAILSAFE_SCHEMA, load, realMapTag } from "js-yaml";
import { Refusal } from "@/utils/functions/problem";

export type FrontMatter = ReadonlyMap<unknown, unknown>;

// Every value stays text, or the title 007 would become 7. Only real maps can
// hold a template's "{{date}}", which YAML reads as a mapping used as a key.
const SCHEMA = FAILSAFE_SCHEMA.withTags(realMapTag);
const MAX_CHARACTERS = 32_000;
const MAX_DEPTH = 20;
/** Enough for a tool that writes one date twice, and too few to multiply text. */
const MAX_ALIASES = 8;

const OPENING = /^---[ \t]*\n/;
const CLOSING = /\n(?:---|\.\.\.)[ \t]*(?:\n\n?|$)/;
const UUID = "[\\da-f]{8}(?:-[\\da-f]{4}){3}-[\\da-f]{12}";
const WHOLE_UUID = new RegExp(`^${UUID}$`, "i");
const ID_LINE = new RegExp(`^id: ${UUID}$`, "m");
const EXPORTED_FIELDS =
  /^id: (\w[\w-]*)\ncreated: (\d[\d:.T-]+Z)\nupdated: (\d[\d:.T-]+Z)$/;

export const isUuid = (text: string): boolean => WHOLE_UUID.test(text);

const parse = (yaml: string): unknown => {
  // Most files of an export start so, and the parser is a sixth of their import.
  const [, id, created, updated] = EXPORTED_FIELDS.exec(yaml) ?? [];
  if (id) return new Map(Object.entries({ id, created, updated }));
  try {
    return load(yaml, {
      schema: SCHEMA,
      // Of a field that is given twice, the last counts.
      json: true,
      maxAliases: MAX_ALIASES,
      maxDepth: MAX_DEPTH,
    });
  } catch (cause) {
    if (!ID_LINE.test(yaml)) return undefined;
    // Taken as body, an exported note with a typing slip would be doubled.
    throw new Refusal({ code: "badFrontMatter" }, { cause });
  }
};

/**
 * Splits text with LF line ends. What is no YAML mapping stays in the body.
 * It may throw a `Refusal`.
 */
export const splitFrontMatter = (
  text: string,
): { fields: FrontMatter; body: string } => {
  const opening = OPENING.exec(text);
  const closing = opening && CLOSING.exec(text.slice(0, MAX_CHARACTERS));
  const fields = closing && parse(text.slice(opening[0].length, closing.index));
  return closing && fields instanceof Map
    ? { fields, body: text.slice(closing.index + closing[0].length) }
    : { fields: new Map(), body: text };
};

/** A line of front matter that every YAML reader takes as this very text. */
export const toQuotedField = (name: string, text: string): string =>
  dump(
    { [name]: text },
    { forceQuotes: true, quoteStyle: "double", lineWidth: -1 },
  );
