import { createFolderReader } from "@/core/formats/documents/folders";
import { toInstant } from "@/core/formats/documents/instants";
import { pathOf } from "@/core/formats/documents/names";
import type {
  Finding,
  FoundNote,
  LeftOut,
  NoteFile,
  NoteOrigin,
} from "@/core/formats/documents/types";
import type { DocumentFacts, Documents } from "@/core/formats/types";
import { noteChecks } from "@/core/sections/note";
import { cleanAndTrim, cleanText } from "@/utils/functions/text";
import { each, type Work } from "@/utils/functions/work";

const toHashtag = (tag: string) =>
  `#${tag.trim().replace(/^#/, "").replace(/\s+/g, "_")}`;

const withTags = (body: string, tags: readonly string[]): string => {
  const hashtags = tags.map(toHashtag).filter((tag) => tag !== "#");
  if (hashtags.length === 0) return body;
  const line = [...new Set(hashtags)].join(" ");
  return body.trim() ? `${body.trimEnd()}\n\n${line}` : line;
};

const toCells = (note: FoundNote, folderName: string): string[] => {
  // Nobody can shorten a folder's name inside another app's archive.
  const isTag = !note.id && !!noteChecks.category(folderName);
  const tags = isTag ? [folderName, ...note.tags] : note.tags;
  return [
    cleanAndTrim((isTag ? "" : folderName) || note.category),
    cleanAndTrim(note.title),
    cleanText(withTags(note.body, tags)),
  ];
};

const toFacts = (file: NoteFile, note: FoundNote): DocumentFacts => ({
  fileName: pathOf(file),
  id: note.id,
  createdAt: note.createdAt,
  updatedAt: note.updatedAt ?? note.createdAt ?? toInstant(file.modifiedAt),
});

/** The notes as lines to import, and a count of all that is left out. */
export function* toDocuments(
  findings: readonly Finding[],
  unread: Pick<LeftOut, "attachments" | "otherFiles">,
): Work<Documents> {
  const readFolder = createFolderReader(findings);
  const lines: Documents["lines"] = [];
  const origins = new Set<NoteOrigin>();
  const unknownFields = new Set<string>();
  const leftOut: LeftOut = { trashed: 0, empty: 0, ...unread, fields: 0 };
  let namedAttachments = 0;

  yield* each(findings, ({ file, note, problem }) => {
    const line = lines.length + 1;
    if (!note) {
      const document = { fileName: pathOf(file) };
      return void lines.push({ line, cells: [], document, problem });
    }
    origins.add(note.origin);
    if (note.isTrashed) return void leftOut.trashed++;
    namedAttachments += note.attachmentCount ?? 0;
    if (!note.title.trim() && !note.body.trim()) return void leftOut.empty++;
    note.unknownFields?.forEach((name) => {
      leftOut.fields++;
      unknownFields.add(name);
    });
    const cells = toCells(note, note.folder ? readFolder(note.folder) : "");
    lines.push({ line, cells, document: toFacts(file, note) });
  });
  // Notes name their attachments, whether or not those were picked too.
  leftOut.attachments = Math.max(leftOut.attachments, namedAttachments);
  return {
    lines,
    origins: [...origins],
    leftOut,
    unknownFields: [...unknownFields],
  };
}
