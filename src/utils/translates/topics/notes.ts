import type { Translation } from "@/utils/translates/types";

const en = {
  notes: {
    title: "Notes",
    count: "Notes: {{total}}",
    empty: "No notes yet — tap Add or Import.",
    deleteQuestion: "Delete this note?",
    importHint:
      "An export of notes, or any number of .txt and .md files, which become one note each.",
    new: "New note",
    edit: "Edit note",
    untitled: "Untitled",
    needsText: "Write a title or a body.",
    share: "Share this note",
  },
  import: {
    asDocument: "Import the whole file as one note",
  },
  problem: {
    exportAmongFiles: "This is an export. Import it on its own.",
  },
} as const;

const es: Translation<typeof en> = {
  notes: {
    title: "Notas",
    count: "Notas: {{total}}",
    empty: "Aún no hay notas: toca Añadir o Importar.",
    deleteQuestion: "¿Eliminar esta nota?",
    importHint:
      "Una exportación de notas, o varios archivos .txt y .md: cada uno será una nota.",
    new: "Nueva nota",
    edit: "Editar nota",
    untitled: "Sin título",
    needsText: "Escribe un título o un contenido.",
    share: "Compartir esta nota",
  },
  import: {
    asDocument: "Importar todo el archivo como una nota",
  },
  problem: {
    exportAmongFiles: "Es una exportación. Impórtala por separado.",
  },
};

/** Notes and their files. */
export const notes = { en, es };
