import memoize from "lodash/memoize";
import { isUuid, toQuotedField } from "@/core/formats/documents/frontMatter";
import {
  createNumbering,
  joinPath,
  splitPath,
  toFolderName,
  toNoteName,
} from "@/core/formats/documents/names";
import type { ExportMark, WrittenFile } from "@/core/formats/types";
import { type NewZipEntry, writeZip } from "@/core/formats/zip/writeZip";
import type { StoredRecord } from "@/core/records/types";
import type { Cells, SectionDefinition } from "@/core/sections/types";
import type { Work } from "@/utils/functions/work";

/** A note's file. `place` is its path, without the extension. */
const toMarkdown = (
  { id, createdAt, updatedAt }: StoredRecord,
  [category = "", title = "", body = ""]: Cells,
  place: string,
) => {
  const { folder, name } = splitPath(place);
  const path = `${place}.md`;
  const unheld =
    (title === name ? "" : toQuotedField("title", title)) +
    (category === folder ? "" : toQuotedField("category", category));
  const fields = [
    isUuid(id) ? `id: ${id}\n` : toQuotedField("id", id),
    `created: ${createdAt}\nupdated: ${updatedAt}\n`,
    unheld,
    // Shows a later rename or move, which those fields would otherwise overrule.
    unheld && toQuotedField("exported_as", path),
  ];
  return { path, text: `---\n${fields.join("")}---\n\n${body}` };
};

/** One shared note as a Markdown file; any others as an archive of such files. */
export function* writeNotes<Item extends StoredRecord>(
  { toCells }: SectionDefinition<Item>,
  notes: readonly Item[],
  { scope }: ExportMark,
): Work<WrittenFile> {
  const nameOf = ([, title = "", body = ""]: Cells) => toNoteName(title, body);
  const [shared] = scope === "entry" && notes.length === 1 ? notes : [];
  if (shared) {
    const cells = toCells(shared);
    const { path, text } = toMarkdown(shared, cells, nameOf(cells));
    // Many apps' share targets take no "text/markdown".
    return {
      name: path,
      content: text,
      extension: "md",
      mimeType: "text/plain",
    };
  }

  const numbered = createNumbering();
  const folderOf = memoize((category: string) =>
    numbered(toFolderName(category)),
  );
  const encoder = new TextEncoder();
  const entries: NewZipEntry[] = [];
  for (const note of notes) {
    const cells = toCells(note);
    const place = numbered(joinPath(folderOf(cells[0] ?? ""), nameOf(cells)));
    const { path, text } = toMarkdown(note, cells, place);
    entries.push({
      name: path,
      bytes: encoder.encode(text),
      modifiedAt: Date.parse(note.updatedAt),
    });
    yield entries.length / notes.length;
  }
  const content = yield* writeZip(entries);
  return { content, extension: "zip", mimeType: "application/zip" };
}
