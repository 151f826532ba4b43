import type { Translation } from "@/utils/translates/types";

const en = {
  undo: {
    question: {
      import: "Undo the import of {{when}}?",
      merge: "Undo the merge of {{when}}?",
    },
    would: {
      takenOut_one: "{{count}} that it added would be taken out.",
      takenOut_other: "{{count}} that it added would be taken out.",
      reverted_one: "{{count}} would be changed back.",
      reverted_other: "{{count}} would be changed back.",
      returned_one: "{{count}} that it removed would come back.",
      returned_other: "{{count}} that it removed would come back.",
      kept_one: "{{count}} has changed since, and would be kept.",
      kept_other: "{{count}} have changed since, and would be kept.",
    },
    did: {
      takenOut_one: "{{count}} taken out.",
      takenOut_other: "{{count}} taken out.",
      reverted_one: "{{count}} changed back.",
      reverted_other: "{{count}} changed back.",
      returned_one: "{{count}} brought back.",
      returned_other: "{{count}} brought back.",
      kept_one: "{{count}} kept, as it has changed since.",
      kept_other: "{{count}} kept, as they have changed since.",
    },
    done: {
      import: "Import undone",
      merge: "Merge undone",
      change: "Undone",
    },
    nothing: "Nothing to undo",
  },
  merge: {
    after: "Afterwards",
    showMore: "Show more ({{total}})",
    done: "{{added}} added, {{replaced}} changed.",
    undo: "Undo last merge",
  },
} as const;

const es: Translation<typeof en> = {
  undo: {
    question: {
      import: "¿Deshacer la importación del {{when}}?",
      merge: "¿Deshacer la combinación del {{when}}?",
    },
    would: {
      takenOut_one: "Se quitaría {{count}} que añadió.",
      takenOut_other: "Se quitarían {{count}} que añadió.",
      reverted_one: "{{count}} volvería a como estaba.",
      reverted_other: "{{count}} volverían a como estaban.",
      returned_one: "Volvería {{count}} que eliminó.",
      returned_other: "Volverían {{count}} que eliminó.",
      kept_one: "{{count}} cambió después y se conservaría.",
      kept_other: "{{count}} cambiaron después y se conservarían.",
    },
    did: {
      takenOut_one: "{{count}} quitada.",
      takenOut_other: "{{count}} quitadas.",
      reverted_one: "{{count}} restablecida.",
      reverted_other: "{{count}} restablecidas.",
      returned_one: "{{count}} recuperada.",
      returned_other: "{{count}} recuperadas.",
      kept_one: "{{count}} conservada, porque cambió después.",
      kept_other: "{{count}} conservadas, porque cambiaron después.",
    },
    done: {
      import: "Importación deshecha",
      merge: "Combinación deshecha",
      change: "Deshecho",
    },
    nothing: "Nada que deshacer",
  },
  merge: {
    after: "Después",
    showMore: "Ver más ({{total}})",
    done: "Añadidas: {{added}}. Cambiadas: {{replaced}}.",
    undo: "Deshacer la combinación",
  },
};

/** Undo, and merging a backup. */
export const undoing = { en, es };
