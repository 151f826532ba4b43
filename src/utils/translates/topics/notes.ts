import type { Translation } from "@/utils/translates/types";

const en = {
  notes: {
    title: "Notes",
    count: "Notes: {{total}}",
    empty: "No notes yet — tap Add or Import.",
    deleteQuestion: "Delete this note?",
    importHint:
      "An export of notes, a workbook, any number of .md and .txt files, or a zip: of a folder, or from Google Keep, Simplenote or Notion.",
    new: "New note",
    edit: "Edit note",
    untitled: "Untitled",
    needsText: "Write a title or a body.",
    share: "Share this note",
  },
  import: {
    asDocument: "Import the whole file as one note",
  },
  documents: {
    source: "Source: {{names}}",
    origin: {
      own: "this app’s Markdown files",
      files: "Markdown or text",
      keep: "Google Keep",
      simplenote: "Simplenote",
      notion: "Notion",
      bear: "Bear",
    },
    leftOut: "Left out: {{kinds}}.",
    kind: {
      trashed_one: "{{count}} trashed note",
      trashed_other: "{{count}} trashed notes",
      empty_one: "{{count}} empty note",
      empty_other: "{{count}} empty notes",
      attachments_one: "{{count}} attachment",
      attachments_other: "{{count}} attachments",
      otherFiles_one: "{{count}} file of another kind",
      otherFiles_other: "{{count}} files of other kinds",
      fields_one: "{{count}} front matter field ({{names}})",
      fields_other: "{{count}} front matter fields ({{names}})",
    },
  },
  problem: {
    exportAmongFiles: "This is an export. Import it on its own.",
    officeAmongFiles:
      "This is a workbook or an office document. Import a workbook on its own, and save a document as text first.",
    noNotes:
      "There are no notes in this archive. Import reads Markdown and text files, and exports from Google Keep and Simplenote.",
    notZip:
      "This archive is not a zip. Export your notes as a .zip, or as Markdown files.",
    otherJson:
      "This JSON is not from Google Keep or Simplenote. To keep it as one note, end its name with .md.",
    badJson: "This JSON file is damaged or incomplete.",
    badFrontMatter:
      "The front matter between the --- lines is not valid YAML. Put a title that holds a colon in quotes.",
    noteTooLong:
      "This file is too long for a note: the limit is 20,000 characters.",
    noteLocked: "This note is locked. Unlock it, and export it again.",
  },
} as const;

const es: Translation<typeof en> = {
  notes: {
    title: "Notas",
    count: "Notas: {{total}}",
    empty: "Aún no hay notas: toca Añadir o Importar.",
    deleteQuestion: "¿Eliminar esta nota?",
    importHint:
      "Una exportación de notas, un libro de Excel, varios archivos .md y .txt, o un zip: de una carpeta, o de Google Keep, Simplenote o Notion.",
    new: "Nueva nota",
    edit: "Editar nota",
    untitled: "Sin título",
    needsText: "Escribe un título o un contenido.",
    share: "Compartir esta nota",
  },
  import: {
    asDocument: "Importar todo el archivo como una nota",
  },
  documents: {
    source: "Origen: {{names}}",
    origin: {
      own: "archivos Markdown de esta app",
      files: "Markdown o texto",
      keep: "Google Keep",
      simplenote: "Simplenote",
      notion: "Notion",
      bear: "Bear",
    },
    leftOut: "Se omite: {{kinds}}.",
    kind: {
      trashed_one: "{{count}} nota de la papelera",
      trashed_other: "{{count}} notas de la papelera",
      empty_one: "{{count}} nota vacía",
      empty_other: "{{count}} notas vacías",
      attachments_one: "{{count}} adjunto",
      attachments_other: "{{count}} adjuntos",
      otherFiles_one: "{{count}} archivo de otro tipo",
      otherFiles_other: "{{count}} archivos de otros tipos",
      fields_one: "{{count}} campo de cabecera ({{names}})",
      fields_other: "{{count}} campos de cabecera ({{names}})",
    },
  },
  problem: {
    exportAmongFiles: "Es una exportación. Impórtala por separado.",
    officeAmongFiles:
      "Es un libro o un documento de oficina. Importa el libro por separado, y guarda antes el documento como texto.",
    noNotes:
      "No hay notas en este archivo. Se importan archivos Markdown y de texto, y exportaciones de Google Keep y Simplenote.",
    notZip:
      "Este archivo comprimido no es un zip. Exporta tus notas como .zip o como archivos Markdown.",
    otherJson:
      "Este JSON no es de Google Keep ni de Simplenote. Para guardarlo como una nota, termina su nombre en .md.",
    badJson: "Este archivo JSON está dañado o incompleto.",
    badFrontMatter:
      "La cabecera entre las líneas --- no es YAML válido. Pon entre comillas un título que lleve dos puntos.",
    noteTooLong:
      "Este archivo es demasiado largo para una nota: el límite es de 20.000 caracteres.",
    noteLocked: "Esta nota está bloqueada. Desbloquéala y expórtala de nuevo.",
  },
};

/** Notes and their files. */
export const notes = { en, es };
