import memoize from "lodash/memoize";
import {
  isSameName,
  splitPath,
  toFolderName,
  withoutNotionId,
} from "@/core/formats/documents/names";
import type { Finding } from "@/core/formats/documents/types";
import { withoutExtension } from "@/utils/functions/fileNames";
import { cleanText } from "@/utils/functions/text";

/** What Notion and Bear put around a whole export, and `zip` before a neighbour. */
const PACKAGING =
  /^Export(Block)?-[\da-f-]{36}(-Part-\d+)?$|\.bear2bk$|^\.\.?$/;

const foldersOfExported = (findings: readonly Finding[]): string[] =>
  findings.filter(({ note }) => note?.id).map(({ file }) => file.folder);

/** The folder that an export was unpacked into, where that was zipped too. */
const findWrapper = (findings: readonly Finding[]): string | undefined => {
  const counts = new Map<string, number>();
  const folders = foldersOfExported(findings);
  for (const folder of folders) {
    const parent = splitPath(folder).folder;
    const count = (counts.get(parent) ?? 0) + 1;
    if (parent && count * 2 >= folders.length) return parent;
    counts.set(parent, count);
  }
  return undefined;
};

/** Returns a function that gives the category that a folder stands for, or "". */
export const createFolderReader = (findings: readonly Finding[]) => {
  const wrapper = findWrapper(findings);
  const holdsExported = new Set(foldersOfExported(findings));
  // A file that is put into the folder "a b" joins the category "a/b".
  const exactNames = new Map<string, string>();
  findings.forEach(({ file: { folder }, note }) => {
    if (!note?.namesItsFolder) return;
    if (isSameName(splitPath(folder).name, toFolderName(note.category))) {
      exactNames.set(folder, note.category);
    }
  });
  return memoize((folder: string): string => {
    if (folder === wrapper) return "";
    const { name } = splitPath(folder);
    if (holdsExported.has(folder)) return exactNames.get(folder) ?? name;
    return PACKAGING.test(name) ? "" : withoutNotionId(name);
  });
};

/**
 * Whether an archive is plainly a part of an export: some files without their
 * folders, or one category's folder, after which the system named the archive.
 */
export const isPartOfExport = (
  findings: readonly Finding[],
  archiveName: string,
): boolean => {
  const [folder, ...others] = new Set(foldersOfExported(findings));
  if (folder === undefined || others.length > 0) return false;
  const name = cleanText(withoutExtension(archiveName));
  return folder === "" || isSameName(name, folder);
};
