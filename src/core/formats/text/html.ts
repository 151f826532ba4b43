import { Parser } from "htmlparser2";

const BLOCK = /^(div|p|li|tr|h[1-6]|blockquote|pre|hr)$/;
const NOT_TEXT = /^(script|style)$/;

/** An HTML fragment as plain text, with its breaks and blocks as lines. */
export const htmlToText = (html: string): string => {
  if (!/[<&]/.test(html)) return html;
  const pieces: string[] = [];
  let isHidden = false;
  const endBlock = (name: string) => {
    if (BLOCK.test(name) && !pieces[pieces.length - 1]?.endsWith("\n")) {
      pieces.push("\n");
    }
  };
  new Parser({
    onopentagname: (name) => {
      isHidden = NOT_TEXT.test(name);
      if (name === "br") pieces.push("\n");
      endBlock(name);
    },
    onclosetag: (name) => {
      isHidden = false;
      endBlock(name);
    },
    ontext: (text) => {
      if (!isHidden) pieces.push(text.replace(/\u00a0/g, " "));
    },
  }).end(html);
  return pieces.join("").trim();
};
