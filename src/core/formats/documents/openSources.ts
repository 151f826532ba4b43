import sumBy from "lodash/sumBy";
import { decodeFile, startOf } from "@/core/formats/decode";
import { splitPath } from "@/core/formats/documents/names";
import type { NoteFile } from "@/core/formats/documents/types";
import type { Source } from "@/core/formats/types";
import { isZip } from "@/core/formats/zip/isZip";
import {
  checkInflatedSize,
  inflateEntry,
  listZip,
  type ZipEntry,
} from "@/core/formats/zip/readZip";
import { type Problem, Refusal } from "@/utils/functions/problem";
import { cleanText } from "@/utils/functions/text";
import { mapEach, type Work } from "@/utils/functions/work";

/** One of several picked files has a `problem` if it could not be fetched. */
export type PickedSource = Source & { problem?: Problem };

// "../Notes/a.md" is what `zip -r` makes of a folder next door.
const CLUTTER = /(^|\/)(\.(?!\.?\/)|__MACOSX\/|(Thumbs\.db|desktop\.ini)$)/;
const OFFICE_PART = /^(\[Content_Types\]\.xml|mimetype|Index\/.*\.iwa)$/;
const GZIP_7Z_OR_RAR = /^(\x1f\x8b|7z\xbc\xaf|Rar!\x1a)/;
const TAR_MARK_AT = 257;

/** Whether the bytes are an archive of any kind. Only a zip can be opened. */
export const isAnyArchive = (bytes: Uint8Array): boolean =>
  isZip(bytes) ||
  GZIP_7Z_OR_RAR.test(startOf(bytes)) ||
  /^ustar {0,2}\0/.test(startOf(bytes.subarray(TAR_MARK_AT)));

/** A refusal's problem. Any other error is thrown on. */
export const refusedFor = (error: unknown): Problem => {
  if (error instanceof Refusal) return error.problem;
  throw error;
};

const toText = (bytes: Uint8Array): string | Problem => {
  try {
    return decodeFile(bytes);
  } catch (error) {
    return refusedFor(error);
  }
};

const toLooseFile = (source: PickedSource): NoteFile => ({
  folder: "",
  name: source.name,
  size: source.problem ? 0 : source.bytes.length,
  modifiedAt: source.modifiedAt,
  *read() {
    return source.problem ?? toText(source.bytes);
  },
});

function* readPacked(
  archive: Uint8Array,
  entry: ZipEntry,
  isAlone: boolean,
): Work<string | Problem> {
  try {
    return toText(yield* inflateEntry(archive, entry));
  } catch (error) {
    if (isAlone) throw error;
    return refusedFor(error);
  }
}

/** Gives nothing for an office document, which is a zip too. */
function* openArchive(
  archive: Uint8Array,
  isAlone: boolean,
  isInner = false,
): Work<NoteFile[] | undefined> {
  if (!isZip(archive)) throw new Refusal({ code: "notZip" });
  const entries = (yield* listZip(archive)).filter(
    ({ name }) => !CLUTTER.test(name),
  );
  if (entries.some(({ name }) => OFFICE_PART.test(name))) return undefined;
  if (entries.some(({ packed }) => packed.isEncrypted)) {
    throw new Refusal({ code: "zipEncrypted" });
  }
  if (isInner || !entries.every(({ name }) => /\.zip$/i.test(name))) {
    return yield* mapEach(entries, (entry) => ({
      ...splitPath(cleanText(entry.name)),
      size: entry.size,
      modifiedAt: entry.modifiedAt,
      isPacked: true,
      read: () => readPacked(archive, entry, isAlone),
    }));
  }
  // Notion packs its parts in one more archive.
  checkInflatedSize(sumBy(entries, "size"));
  const parts: NoteFile[][] = [];
  for (const entry of entries) {
    const part = yield* inflateEntry(archive, entry);
    parts.push((yield* openArchive(part, isAlone, true)) ?? []);
  }
  return parts.flat();
}

/**
 * The picked files, each archive replaced by what it holds. Gives nothing for
 * a lone office document, and refuses a lone archive that cannot be opened.
 */
export function* openSources(
  sources: readonly PickedSource[],
): Work<NoteFile[] | undefined> {
  const isAlone = sources.length === 1;
  const opened: NoteFile[][] = [];
  for (const source of sources) {
    const refused = (problem: Problem) => [toLooseFile({ ...source, problem })];
    try {
      const files = isAnyArchive(source.bytes)
        ? yield* openArchive(source.bytes, isAlone)
        : [toLooseFile(source)];
      if (!files && isAlone) return undefined;
      opened.push(files ?? refused({ code: "officeAmongFiles" }));
    } catch (error) {
      if (isAlone) throw error;
      opened.push(refused(refusedFor(error)));
    }
  }
  return opened.flat();
}
