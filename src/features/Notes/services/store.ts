import { saveRecord } from "@/common/services/section/actions";
import { createSection } from "@/common/services/section/createSection";
import { BYTE_ORDER_MARK } from "@/core/formats/text/exportText";
import { spellCategory } from "@/core/records/categories";
import type { Note } from "@/core/sections/note";
import { notesDefinition } from "@/core/sections/notesDefinition";
import { DEFAULT_CATEGORY } from "@/utils/constants/limits";
import { datedFileName, toFileName } from "@/utils/functions/fileNames";
import { cleanAndTrim, cleanText } from "@/utils/functions/text";
import type { OutgoingFile } from "@/utils/services/files/types";

export type NoteForm = { category: string; title: string; body: string };

export const notes = createSection(notesDefinition);

export const saveNote = (form: NoteForm, opened: Note | undefined) =>
  saveRecord(notes, opened, (_, records) => ({
    fields: {
      category: spellCategory(
        records,
        cleanAndTrim(form.category) || DEFAULT_CATEGORY,
      ),
      title: cleanAndTrim(form.title),
      body: cleanText(form.body),
    },
  }));

/** A note as a plain text file named by its title, which Import takes back. */
export const toNoteFile = ({ title, body }: NoteForm): OutgoingFile => ({
  name: toFileName(title)
    ? `${toFileName(title)}.txt`
    : datedFileName("note", "txt", new Date()),
  content: BYTE_ORDER_MARK + cleanText(body),
  mimeType: "text/plain",
});
