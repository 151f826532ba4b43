import { startOf } from "@/core/formats/decode";
import { Refusal } from "@/utils/functions/problem";

const SIGNATURE = "\xd0\xcf\x11\xe0";
/** Each starts with a stream's name, in UTF-16. */
const DIRECTORY_ENTRY_BYTES = 128;
const ENCRYPTED_STREAM = [..."EncryptedPackage"].map((letter) =>
  letter.charCodeAt(0),
);

const isEncrypted = (bytes: Uint8Array): boolean => {
  for (let entry = 0; entry < bytes.length; entry += DIRECTORY_ENTRY_BYTES) {
    if (ENCRYPTED_STREAM.every((code, at) => bytes[entry + at * 2] === code))
      return true;
  }
  return false;
};

/** Refuses Office's older container: an .xls, or an .xlsx with a password. */
export const refuseCompoundFile = (bytes: Uint8Array): void => {
  if (!startOf(bytes).startsWith(SIGNATURE)) return;
  throw new Refusal({ code: isEncrypted(bytes) ? "zipEncrypted" : "notXlsx" });
};
