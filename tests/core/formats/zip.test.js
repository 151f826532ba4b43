import { readFileSync } from "node:fs";
import fc from "fast-check";
import { unzipSync, zipSync } from "fflate";
import { isZip } from "@/core/formats/zip/isZip";
import { inflateEntry, listZip } from "@/core/formats/zip/readZip";
import { writeZip } from "@/core/formats/zip/writeZip";
import { Refusal } from "@/utils/functions/problem";
import { finish } from "@/utils/functions/work";

const RUNS = { seed: 20270107, numRuns: 100 };

const fixture = (name) => readFileSync(`tests/fixtures/archives/${name}.zip`);
const bytesOf = (text) => new Uint8Array(Buffer.from(text));
const numbers = (count) =>
  Array.from({ length: count }, (_, index) => (index * 7919) % 10007).join();
const unpack = (archive) =>
  Object.fromEntries(
    finish(listZip(archive)).map((entry) => [
      entry.name,
      Buffer.from(finish(inflateEntry(archive, entry))).toString(),
    ]),
  );

/** An archive of one file, and where its directory entry starts. */
const archiveOf = (name, text) => {
  const archive = Buffer.from(zipSync({ [name]: bytesOf(text) }));
  return { archive, entryAt: archive.lastIndexOf("PK\x01\x02") };
};

describe("reading an archive", () => {
  test("takes zip64, with the exact time and without folders", () => {
    const archive = fixture("zip64");
    expect(finish(listZip(archive))).toMatchObject([
      { size: 126, modifiedAt: Date.UTC(2024, 4, 6, 7, 8, 9) },
    ]);
    expect(unpack(archive)).toEqual({
      "Viajes/Canción.md": "La canción del año\n".repeat(6),
    });
  });

  test.each([
    ["UTF-8 that is not marked", Buffer.from("año/猫.md"), "año/猫.md"],
    ["a DOS code page", Buffer.from("\xb5rbol a\xa4o", "latin1"), "Árbol año"],
    ["backslashes", Buffer.from("a\\b\\c.md"), "a/b/c.md"],
    ["a leading ./", Buffer.from("./a/.b"), "a/.b"],
  ])("reads a name with %s", (_, written, name) => {
    const { archive, entryAt } = archiveOf("x".repeat(written.length), "text");
    written.copy(archive, 30);
    written.copy(archive, entryAt + 46);
    expect(unpack(archive)).toEqual({ [name]: "text" });
  });

  test.each([
    ["password", "zipEncrypted"],
    ["bzip2", "zipUnknownMethod"],
  ])("refuses one with %s", (name, code) => {
    expect(() => unpack(fixture(name))).toThrow(code);
  });

  describe.each([100, 20_000])("of %i numbers", (count) => {
    test.each([
      ["a wrong checksum", 16, 1, "zipDamaged"],
      ["too small a size", 24, 10, "zipUnderstated"],
      ["too large a size", 24, 1_000_000, "zipDamaged"],
      ["a size past the limit", 24, 2 ** 31, "zipTooLarge"],
    ])("refuses %s", (_, field, value, code) => {
      const { archive, entryAt } = archiveOf("a", numbers(count));
      archive.writeUInt32LE(value, entryAt + field);
      expect(() => unpack(archive)).toThrow(code);
    });

    test("takes it stored without compression", () => {
      const archive = zipSync({ a: bytesOf(numbers(count)) }, { level: 0 });
      expect(unpack(archive)).toEqual({ a: numbers(count) });
    });

    test("gives the right content or a refusal, whichever byte is wrong", () => {
      const text = numbers(count);
      const { archive } = archiveOf("a", text);
      const place = fc.oneof(fc.nat(archive.length - 1), fc.nat(70));
      fc.assert(
        fc.property(place, fc.nat(255), (fromEnd, byte) => {
          const changed = Buffer.from(archive);
          changed[archive.length - 1 - fromEnd] = byte;
          try {
            return Object.values(unpack(changed)).every((one) => one === text);
          } catch (error) {
            return error instanceof Refusal;
          }
        }),
        RUNS,
      );
    });
  });

  test("refuses one that is cut short", () => {
    const { archive } = archiveOf("a", numbers(100));
    expect(() => finish(listZip(archive.subarray(0, -30)))).toThrow(
      "zipDamaged",
    );
  });
});

describe("writing an archive", () => {
  test("keeps any files, for this reader and for another", () => {
    const text = fc.oneof(
      fc.string({ unit: "grapheme" }),
      fc.nat(9000).map(numbers),
      fc.constant("x".repeat(32_768)),
    );
    const name = fc.stringMatching(/^[a-zñ猫]{1,5}(\/[a-z ]{1,5})?\.md$/);
    fc.assert(
      fc.property(fc.dictionary(name, text, { maxKeys: 4 }), (files) => {
        const entries = Object.entries(files).map(([path, content]) => ({
          name: path,
          bytes: bytesOf(content),
        }));
        const archive = finish(writeZip(entries));
        expect(isZip(archive)).toBe(true);
        expect(unpack(archive)).toEqual(files);
        expect(
          Object.values(unzipSync(archive)).map((one) => `${Buffer.from(one)}`),
        ).toEqual(Object.values(files));
      }),
      RUNS,
    );
  });

  test("keeps dates, as near as zip can", () => {
    const dates = [new Date(2024, 4, 6, 7, 8, 10), 0, new Date(2500, 0)];
    const entries = dates.map((date, index) => ({
      name: `${index}`,
      bytes: bytesOf(""),
      modifiedAt: +date,
    }));
    expect(
      finish(listZip(finish(writeZip(entries)))).map(
        ({ modifiedAt }) => modifiedAt,
      ),
    ).toEqual([+dates[0], undefined, +new Date(2099, 11, 31)]);
  });
});
