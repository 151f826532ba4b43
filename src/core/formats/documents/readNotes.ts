import attempt from "lodash/attempt";
import isError from "lodash/isError";
import sumBy from "lodash/sumBy";
import {
  findJsonOrigin,
  readKeepNote,
  readSimplenote,
} from "@/core/formats/documents/jsonNotes";
import { readMarkdownNote } from "@/core/formats/documents/markdownNote";
import { isJson, isMarkdown } from "@/core/formats/documents/names";
import { refusedFor } from "@/core/formats/documents/openSources";
import { readTextBundle } from "@/core/formats/documents/textBundle";
import type {
  Finding,
  FoundNote,
  NoteFile,
} from "@/core/formats/documents/types";
import { checkRecordCount } from "@/core/formats/sourceSizes";
import { checkInflatedSize } from "@/core/formats/zip/readZip";
import { MEGABYTE } from "@/utils/constants/limits";
import { Refusal } from "@/utils/functions/problem";
import type { Work } from "@/utils/functions/work";

// Not "[1] see page 3" or "[ ] milk".
const JSON_START = /^\s*(\[\s*)?\{\s*"/;

/** What a file that is not named as Markdown holds, by its content. */
function* readByContent(text: string, file: NoteFile): Work<FoundNote[]> {
  if (text.startsWith("#!pk-")) throw new Refusal({ code: "exportAmongFiles" });
  const isNamedJson = isJson(file.name);
  const json: unknown =
    isNamedJson || JSON_START.test(text)
      ? attempt(JSON.parse, text)
      : undefined;
  if (json === undefined || isError(json)) {
    if (isNamedJson) throw new Refusal({ code: "badJson" }, { cause: json });
    return [readMarkdownNote(text, file)];
  }
  const origin = findJsonOrigin(text);
  if (!origin) throw new Refusal({ code: "otherJson" });
  return origin === "keep" ? [readKeepNote(json)] : yield* readSimplenote(json);
}

function* readFile(file: NoteFile): Work<Finding[]> {
  if (file.isPacked && file.size > MEGABYTE && !isJson(file.name)) {
    return [{ file, problem: { code: "noteTooLong" } }];
  }
  const text = yield* file.read();
  if (typeof text !== "string") return [{ file, problem: text }];
  const info = file.sidecar && (yield* file.sidecar.read());
  try {
    if (typeof info === "string") {
      return [{ file, note: readTextBundle(text, info, file.folder) }];
    }
    if (isMarkdown(file.name)) {
      return [{ file, note: readMarkdownNote(text, file) }];
    }
    return (yield* readByContent(text, file)).map((note) => ({ file, note }));
  } catch (error) {
    return [{ file, problem: refusedFor(error) }];
  }
}

/** The files' notes, in order. It may throw a `Refusal`. */
export function* readNotes(files: readonly NoteFile[]): Work<Finding[]> {
  checkRecordCount(files.length);
  checkInflatedSize(
    sumBy(files, ({ size, sidecar }) => size + (sidecar?.size ?? 0)),
  );
  const findings: Finding[][] = [];
  for (const file of files) {
    const reading = readFile(file);
    let step = reading.next();
    for (; !step.done; step = reading.next()) {
      yield (findings.length + step.value) / files.length;
    }
    yield findings.push(step.value) / files.length;
  }
  return findings.flat();
}
