import sumBy from "lodash/sumBy";
import { findJsonOrigin } from "@/core/formats/documents/jsonNotes";
import {
  isJson,
  isMarkdown,
  joinPath,
  splitPath,
} from "@/core/formats/documents/names";
import type { NoteFile, NoteOrigin } from "@/core/formats/documents/types";
import { checkInflatedSize } from "@/core/formats/zip/readZip";
import { MEGABYTE } from "@/utils/constants/limits";
import { each, type Work } from "@/utils/functions/work";

/** "extras" repeat or describe notes, so nothing is lost with them. */
type Role = "notes" | "attachments" | "otherFiles" | "extras";

/** More than one, so that a damaged file does not hide the rest of its folder. */
const SAMPLES_PER_FOLDER = 3;
const SIMPLENOTE_NAME = /^(notes|simplenote.*)\.json$/i;
const PLAIN_TEXT = /\.te?xt$/i;
const WEB_PAGE = /\.html$/i;
const MEDIA =
  /\.(png|jpe?g|gif|webp|svg|hei[cf]|avif|bmp|tiff?|pdf|3gp|aac|amr|m4a|mp[34]|mov|ogg|wav|webm)$/i;
const BUNDLE = /\.textbundle$/i;

/** The folders that hold Keep's or Simplenote's JSON, whatever they are called. */
function* findAppFolders(
  files: readonly NoteFile[],
): Work<Map<string, NoteOrigin>> {
  const counts = new Map<string, number>();
  const samples = files.filter(({ folder, name, size }) => {
    if (!isJson(name)) return false;
    if (size > MEGABYTE && !SIMPLENOTE_NAME.test(name)) return false;
    const count = (counts.get(folder) ?? 0) + 1;
    counts.set(folder, count);
    return count <= SAMPLES_PER_FOLDER;
  });
  checkInflatedSize(sumBy(samples, "size"));
  const apps = new Map<string, NoteOrigin>();
  for (const file of samples) {
    if (apps.has(file.folder)) continue;
    const text = yield* file.read();
    const app = typeof text === "string" && findJsonOrigin(text);
    if (!app) continue;
    apps.set(file.folder, app);
    // Simplenote's holds every note, which is too much to inflate twice.
    file.read = function* () {
      return text;
    };
  }
  return apps;
}

const roleInExport = (
  { folder, name }: NoteFile,
  apps: ReadonlyMap<string, NoteOrigin>,
): Role | undefined => {
  const app = apps.get(folder);
  if (app && isJson(name)) return "notes";
  if (app === "keep") {
    if (WEB_PAGE.test(name) || name === "Labels.txt") return "extras";
    return isMarkdown(name) || PLAIN_TEXT.test(name) ? "notes" : "attachments";
  }
  const parent = splitPath(folder);
  // The rest of a Takeout is its index page, and Google's other products.
  if (parent.name === "Takeout" && WEB_PAGE.test(name)) return "extras";
  if (/(^|\/)Takeout\//.test(folder)) return "otherFiles";
  const top = parent.name === "trash" ? parent.folder : folder;
  const isSimplenote = apps.get(joinPath(top, "source")) === "simplenote";
  return isSimplenote && PLAIN_TEXT.test(name) ? "extras" : undefined;
};

const isSidecar = ({ folder, name }: NoteFile) =>
  name === "info.json" && BUNDLE.test(folder);

const roleByName = (file: NoteFile): Role => {
  const { folder, name, isPacked } = file;
  if (folder.includes(".textbundle/")) return "attachments";
  if (!isPacked || isMarkdown(name) || PLAIN_TEXT.test(name)) return "notes";
  if (isSidecar(file) || folder.endsWith(".bear2bk")) return "extras";
  return MEDIA.test(name) ? "attachments" : "otherFiles";
};

/** Tells the files that hold notes from the rest, reading only a few samples. */
export function* sortFiles(
  files: readonly NoteFile[],
): Work<Record<Role, NoteFile[]>> {
  const apps = yield* findAppFolders(files);
  const sidecars = new Map(
    files.filter(isSidecar).map((file) => [file.folder, file]),
  );
  const sorted: Record<Role, NoteFile[]> = {
    notes: [],
    attachments: [],
    otherFiles: [],
    extras: [],
  };
  yield* each(files, (file) => {
    const role = apps.size > 0 ? roleInExport(file, apps) : undefined;
    const sidecar = sidecars.get(file.folder);
    sorted[role ?? roleByName(file)].push(
      sidecar ? { ...file, sidecar } : file,
    );
  });
  return sorted;
}
