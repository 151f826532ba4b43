import { startOf } from "@/core/formats/decode";
import type { FileKind } from "@/core/formats/types";
import { Refusal } from "@/utils/functions/problem";

const SIGNATURE = /^(PK\x03\x04|\xd0\xcf\x11\xe0)/;

/** A spreadsheet's own file, which is refused by name. */
export const workbookKind: FileKind = {
  *read([source]) {
    if (source && SIGNATURE.test(startOf(source.bytes))) {
      throw new Refusal({ code: "isWorkbook" });
    }
    return undefined;
  },
};
