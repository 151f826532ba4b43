import type ISO6391 from "iso-639-1";
import minBy from "lodash/minBy";
import once from "lodash/once";
import { fold, foldAll } from "@/core/search/fold";
import {
  COLUMN_NAMES,
  OTHER_LANGUAGE_NAMES,
} from "@/core/sections/wordListNames";

export type ColumnKind = keyof typeof COLUMN_NAMES;

const LONGEST_NAME = 40;
const NOT_OF_THE_NAME = /\([^)]*\)|[\s\d_*.:/-]+/g;

const plainName = (cell: string): string =>
  cell.trim().length > LONGEST_NAME
    ? ""
    : fold(cell.trim().replace(/([a-z])([A-Z][a-z])/g, "$1 $2"))
        .replace(NOT_OF_THE_NAME, " ")
        .trim();

/** Each name, folded, with what it stands for. */
const byName = <Meaning>(groups: [Meaning, string[]][]) =>
  groups.flatMap(([meaning, names]) =>
    foldAll(names).map((name) => [name, meaning] as const),
  );

const knownNames = once(
  () =>
    new Map(
      byName(Object.entries(COLUMN_NAMES)).map(([name, kind], rank) => [
        name,
        { kind: kind as ColumnKind, rank },
      ]),
    ),
);

const languages = once(() => {
  // eslint-disable-next-line @typescript-eslint/no-require-imports
  const iso: typeof ISO6391 = require("iso-639-1");
  const codes = iso.getAllCodes();
  return new Map<string, string>([
    ...codes.flatMap((code) =>
      [
        code.toUpperCase(),
        plainName(iso.getName(code)),
        plainName(iso.getNativeName(code)),
      ].map((name) => [name, code] as const),
    ),
    ...byName(Object.entries(OTHER_LANGUAGE_NAMES)),
  ]);
});

/** The code of the language that a cell names. */
export const languageOf = (cell: string): string | undefined =>
  languages().get(cell.trim()) ?? languages().get(plainName(cell));

const lookUp = (name: string) =>
  knownNames().get(name) ?? knownNames().get(name.replace(/s$/, ""));

/** What a column of this name holds. A lower rank is the surer name. */
export const recognise = (
  cell: string,
): { kind: ColumnKind; rank: number } | undefined => {
  const name = plainName(cell);
  const words = name.split(/ +/);
  const whole = lookUp(name);
  if (whole || words.length === 1) return whole;
  return words.every((word) => lookUp(word) ?? languageOf(word))
    ? minBy(words.map(lookUp), "rank")
    : undefined;
};
