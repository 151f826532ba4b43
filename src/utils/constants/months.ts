// English, Spanish, German, French, Portuguese and Italian, whole and short.
const NAMES = [
  "january jan enero ene januar janvier janv janeiro gennaio gen",
  "february feb febrero februar février févr fevereiro fev febbraio",
  "march mar marzo märz mär mrz mars março",
  "april apr abril abr avril avr aprile",
  "may mayo mai maio maggio mag",
  "june jun junio juni juin junho giugno giu",
  "july jul julio juli juillet juil julho luglio lug",
  "august aug agosto ago août",
  "september sep sept septiembre septembre setembro set settembre",
  "october oct octubre oktober okt octobre outubro out ottobre ott",
  "november nov noviembre novembre novembro",
  "december dec diciembre dic dezember dez décembre déc dezembro dicembre",
];

/** Month numbers by lowercase name. */
export const MONTHS: ReadonlyMap<string, number> = new Map(
  NAMES.flatMap((names, index) =>
    names.split(" ").map((name) => [name, index + 1] as const),
  ),
);
