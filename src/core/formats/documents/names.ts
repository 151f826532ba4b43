import type { NoteFile } from "@/core/formats/documents/types";
import { toFileName } from "@/utils/functions/fileNames";
import { firstLine } from "@/utils/functions/text";

const FIRST_WORDS = 6;
const NO_NAME = "Untitled";
const MAC_FOLDER = "__MACOSX";
const NOTION_ID = / [\da-f]{32}$/;
const COPY_NUMBER = /( ?\(\d+\)|[ -]\d)$/;

export const isMarkdown = (name: string): boolean =>
  /\.(md|markdown|mdown|mkd)$/i.test(name);

export const isJson = (name: string): boolean => /\.json$/i.test(name);

export const joinPath = (folder: string, name: string): string =>
  folder ? `${folder}/${name}` : name;

export const pathOf = ({ folder, name }: NoteFile): string =>
  joinPath(folder, name);

export const splitPath = (path: string) => {
  const slash = path.lastIndexOf("/");
  return {
    folder: path.slice(0, Math.max(slash, 0)),
    name: path.slice(slash + 1),
  };
};

/** Whether a name is `original`, or what a second download makes of it. */
export const isSameName = (name: string, original: string): boolean =>
  name === original || name.replace(COPY_NUMBER, "") === original;

/** Notion ends the name of each file and folder with its page's id. */
export const withoutNotionId = (name: string): string =>
  name.replace(NOTION_ID, "");

/** A note's file name, without its extension. */
export const toNoteName = (title: string, body: string): string => {
  const firstWords = () =>
    toFileName(firstLine(body.trimStart())).split(" ", FIRST_WORDS).join(" ");
  return toFileName(title) || toFileName(firstWords()) || NO_NAME;
};

export const toFolderName = (category: string): string => {
  const name = toFileName(category) || NO_NAME;
  return name === MAC_FOLDER ? `${name}_` : name;
};

/** Returns a function that numbers a path until it differs from all before it. */
export const createNumbering = (): ((path: string) => string) => {
  const lastNumbers = new Map<string, number>();
  // Both ways, since file systems also take "ß" for "ss" and "ς" for "σ".
  const keyOf = (path: string) => path.toLowerCase().toUpperCase();
  return (wanted) => {
    const key = keyOf(wanted);
    let number = lastNumbers.get(key) ?? 1;
    let path = wanted;
    while (lastNumbers.has(keyOf(path))) path = `${wanted} (${++number})`;
    lastNumbers.set(keyOf(path), 1).set(key, number);
    return path;
  };
};
