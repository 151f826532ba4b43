/** Another language has exactly the keys of the English. */
export type Translation<Tree> = {
  [Key in keyof Tree]: Tree[Key] extends string
    ? string
    : Translation<Tree[Key]>;
};
