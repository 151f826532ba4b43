import { Refusal } from "@/utils/functions/problem";

const MARKUP =
  /^(\xef\xbb\xbf)?\s*<(\?xml|html)[^]*(microsoft-com:office:(spreadsheet|excel)|<office:document)/;
const START_BYTES = 512;

/** Refuses Excel's XML and web pages, often named .xls, and LibreOffice's .fods. */
export const refuseMarkupFile = (bytes: Uint8Array): void => {
  const start = String.fromCharCode(...bytes.subarray(0, START_BYTES));
  if (MARKUP.test(start)) throw new Refusal({ code: "notXlsx" });
};
