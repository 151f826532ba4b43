import times from "lodash/times";
import { MAX_CELLS } from "@/core/formats/text/rows";

const ANKI_LINE =
  /^#(separator|html|tags|columns|deck|notetype|if matches|match scope|(?:guid|notetype|deck|tags) column):(.*)$/i;
const EXCEL_LINE = /^"?sep=(.)"?$/i;
const STARDICT_LINE = /^##[^\t]+\t/;

const ANKI_COLUMNS = ["guid", "notetype", "deck", "tags"];
const ANKI_SEPARATORS = new Map([
  ["tab", "\t"],
  ["comma", ","],
  ["semicolon", ";"],
  ["space", " "],
  ["pipe", "|"],
  ["colon", ":"],
]);

export type AnkiSettings = {
  isHtml: boolean;
  deck: string | undefined;
  /** For each column, what of Anki's own it holds, or "" for a note's field. */
  ownColumns: string[];
};

export type Preamble = {
  /** The text with these lines emptied, so that line numbers stay true. */
  body: string;
  separator: string | undefined;
  anki: AnkiSettings | undefined;
};

const toAnkiSettings = (lines: Map<string, string>): AnkiSettings => ({
  isHtml: lines.get("html")?.toLowerCase() === "true",
  deck: lines.get("deck"),
  ownColumns: times(
    MAX_CELLS,
    (index) =>
      ANKI_COLUMNS.find(
        (name) => Number(lines.get(`${name} column`)) === index + 1,
      ) ?? "",
  ),
});

/** Reads the lines that Anki, StarDict or Excel put before the records. */
export const readPreamble = (text: string): Preamble => {
  const anki = new Map<string, string>();
  let separator: string | undefined;
  let at = 0;
  let lineCount = 0;
  for (; at < text.length; lineCount++) {
    const end = text.indexOf("\n", at);
    const line = text.slice(at, end < 0 ? undefined : end);
    const [, name, value = ""] = ANKI_LINE.exec(line) ?? [];
    const excel = EXCEL_LINE.exec(line)?.[1];
    if (name?.toLowerCase() === "separator") {
      const word = /^[a-z]+/i.exec(value.trim())?.[0].toLowerCase();
      separator = word ? ANKI_SEPARATORS.get(word) : value[0];
    }
    // A spreadsheet pads these lines with empty cells.
    if (name)
      anki.set(name.toLowerCase(), value.split(/[\t;,]/)[0]?.trim() ?? "");
    else if (excel) separator = excel;
    else if (line.trim() !== "" && !STARDICT_LINE.test(line)) break;
    at += line.length + 1;
  }
  return {
    body: at === 0 ? text : "\n".repeat(lineCount) + text.slice(at),
    separator: separator === '"' ? undefined : separator,
    anki: anki.size > 0 ? toAnkiSettings(anki) : undefined,
  };
};
