import { TextDecoder } from "@exodus/bytes/encoding-lite.js";
import { escapeUTF8 } from "entities/escape";
import { Parser } from "saxen";

export type Attributes = Record<string, string | undefined>;

/** Gets names without their prefix, and text and attributes still escaped. */
export type XmlListener = {
  open: (name: string, attributes: () => Attributes) => void;
  close?: (name: string) => void;
  text?: (xml: string) => void;
};

/** Far more than the longest cell that Excel allows, however it is escaped. */
const LONGEST_RUN = 1_000_000;
const DEEPEST_NESTING = 100;

const localName = (name: string) =>
  name.length < 3 ? name : name.slice(name.indexOf(":") + 1);

/** Parses XML that comes in pieces. Throws if it is not well-formed. */
export const createXmlReader = ({ open, close, text }: XmlListener) => {
  const decoder = new TextDecoder("utf-8", { fatal: true });
  let depth = 0;
  let sinceTag = 0;
  let held = "";
  const parser = new Parser()
    .on("openTag", (name, attributes) => {
      if (++depth > DEEPEST_NESTING) throw new Error("XML nested too deeply");
      sinceTag = 0;
      open(localName(name), attributes);
    })
    .on("closeTag", (name) => {
      depth--;
      close?.(localName(name));
    });
  if (text) {
    parser.on("text", text).on("cdata", (data) => text(escapeUTF8(data)));
  }

  return {
    write: (piece: Uint8Array) => {
      const xml = decoder.decode(piece, { stream: true });
      held += xml;
      sinceTag += xml.length;
      if (sinceTag > LONGEST_RUN) throw new Error("Too long a run of XML");
      // The parser starts an unfinished run afresh with each piece.
      if (held.length * 2 < sinceTag || !xml.includes("<")) return;
      // It would end a tag that is cut short at a ">" inside an attribute.
      const lastTag = held.lastIndexOf("<");
      parser.write(held.slice(0, lastTag));
      held = held.slice(lastTag);
    },
    end: () => parser.write(held + decoder.decode()).end(),
  };
};

export const isTrue = (flag: string | undefined): boolean =>
  flag === "1" || flag === "true";
