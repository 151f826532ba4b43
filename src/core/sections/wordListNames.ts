/** What people call the dictionary's columns, in lowercase and without accents. */
export const COLUMN_NAMES = {
  key: ["word", "term", "expression", "clave", "palabra", "termino"],
  value: [
    "meaning",
    "definition",
    "translation",
    "valor",
    "significado",
    "definicion",
    "traduccion",
  ],
  category: ["deck", "categoria"],
};
