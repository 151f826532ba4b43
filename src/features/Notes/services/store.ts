import { type Note, notesFormat } from "@/features/Notes/services/note";
import { DEFAULT_CATEGORY } from "@/utils/constants/limits";
import { spellCategory } from "@/utils/functions/categories";
import { datedFileName, toFileName } from "@/utils/functions/fileNames";
import { cleanAndTrim, cleanText } from "@/utils/functions/text";
import { BYTE_ORDER_MARK } from "@/utils/functions/textFile/write";
import type { OutgoingFile } from "@/utils/services/fileTypes";
import { saveRecord } from "@/utils/services/section/actions";
import { createSection } from "@/utils/services/section/createSection";

export type NoteForm = { category: string; title: string; body: string };

export const notes = createSection(notesFormat);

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
  text: BYTE_ORDER_MARK + cleanText(body),
  mimeType: "text/plain",
});
