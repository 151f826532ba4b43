import once from "lodash/once";
import { compareCodeUnits } from "@/utils/functions/text";

// `localeCompare` builds a collator on every call in Hermes.
const collator = once(() => new Intl.Collator());
const nameCollator = once(
  () => new Intl.Collator(undefined, { numeric: true }),
);
const letterCollator = once(
  () => new Intl.Collator(undefined, { sensitivity: "base" }),
);

/** The device's A–Z order. Different texts never tie. */
export const compareAlphabetically = (a: string, b: string): number =>
  a === b ? 0 : collator().compare(a, b) || compareCodeUnits(a, b);

/** A–Z with numbers by their value, so that "Unit 2" precedes "Unit 10". */
export const compareNames = (a: string, b: string): number =>
  nameCollator().compare(a, b) || compareCodeUnits(a, b);

/** Whether the device's alphabet files both under one letter. */
export const isSameLetter = (a: string, b: string): boolean =>
  letterCollator().compare(a, b) === 0;

export const collationLocale = (): string =>
  collator().resolvedOptions().locale;
