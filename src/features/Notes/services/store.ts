import { saveRecord } from "@/common/services/section/actions";
import { createSection } from "@/common/services/section/createSection";
import { spellCategory } from "@/core/records/categories";
import type { Note } from "@/core/sections/note";
import { notesDefinition } from "@/core/sections/notesDefinition";
import { createExport } from "@/features/Transfer/services/createExport";
import { sendExport } from "@/features/Transfer/services/sendExport";
import { DEFAULT_CATEGORY } from "@/utils/constants/limits";
import { cleanAndTrim, cleanText } from "@/utils/functions/text";

export type NoteForm = { category: string; title: string; body: string };

export const notes = createSection(notesDefinition);

const toFields = (form: NoteForm, records: readonly Note[]): NoteForm => ({
  category: spellCategory(
    records,
    cleanAndTrim(form.category) || DEFAULT_CATEGORY,
  ),
  title: cleanAndTrim(form.title),
  body: cleanText(form.body),
});

export const saveNote = (form: NoteForm, opened: Note | undefined) =>
  saveRecord(notes, opened, (_, records) => ({
    fields: toFields(form, records),
  }));

/** Shares the note as it is typed, in a Markdown file that comes back to it. */
export const shareNote = (form: NoteForm, opened: Note) => {
  const { records } = notes.useStore.getState();
  const note = { ...opened, ...toFields(form, records) };
  return sendExport(
    createExport(notes, { scope: "entry", records: [note], kind: "documents" }),
  );
};
