import { decodeXML } from "entities/decode";
import { escapeUTF8 } from "entities/escape";
import { withLineFeeds } from "@/utils/functions/text";

// What XML cannot hold is written as `_x0007_`, and so is an underscore that
// would start such an escape. LibreOffice also takes fewer than four digits.
const NEEDS_ESCAPE = /[\0-\x08\x0b-\x1f\ufffe\uffff]|_(?=[xX][0-9a-fA-F])/g;
const ESCAPE = /_x([0-9a-fA-F]{4})_/g;

const toEscape = (character: string) =>
  `_x${character.charCodeAt(0).toString(16).toUpperCase().padStart(4, "0")}_`;

const fromEscape = (_: string, code: string) =>
  String.fromCharCode(parseInt(code, 16));

/** Text as a workbook's XML holds it. */
export const toXmlText = (text: string): string =>
  escapeUTF8(text.replace(NEEDS_ESCAPE, toEscape));

/** The text that an element or attribute of a workbook stands for. */
export const fromXmlText = (xml: string): string =>
  /[&_\r]/.test(xml)
    ? decodeXML(withLineFeeds(xml)).replace(ESCAPE, fromEscape)
    : xml;
