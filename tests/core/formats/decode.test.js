import { Buffer } from "node:buffer";
import { decodeFile } from "@/core/formats/decode";

test.each(["utf8", "utf16le"])(
  "a long %s file is decoded whole, across its stretches",
  (encoding) => {
    const text = "😀".repeat(5_000_000);
    const bytes = new Uint8Array(Buffer.from(`\ufeff${text}`, encoding));
    expect(decodeFile(bytes) === text).toBe(true);
    expect(() => decodeFile(bytes.subarray(0, -1))).toThrow("notUtf8");
  },
);
