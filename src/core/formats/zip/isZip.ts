import { startOf } from "@/core/formats/decode";

/** Apart from the reader, so that asking does not load fflate. */
export const isZip = (bytes: Uint8Array): boolean =>
  /^PK(\x03\x04|\x05\x06)/.test(startOf(bytes));
