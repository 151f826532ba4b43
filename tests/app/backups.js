import { SECTIONS } from "@/features/Backup/services/sections";
import { picker } from "../standIns/documentPicker";
import { DOCUMENTS, drive } from "../standIns/fileSystem";
import { fill, tap } from "./app";

export const TIMES = { createdAt: "2026-01-01", updatedAt: "2026-01-02T10:00" };

export const entry = (key, value = "") => ({ id: key, key, value, ...TIMES });

export const storedKeys = () =>
  SECTIONS.dictionary.useStore.getState().records.map(({ key }) => key);

/** The texts that were saved to the user's folder, by name. */
export const savedFiles = () =>
  Object.fromEntries(
    [...drive.files.keys()]
      .filter((uri) => uri.startsWith(DOCUMENTS))
      .map((uri) => [uri.slice(DOCUMENTS.length + 1), drive.textOf(uri)]),
  );

export const pickBackup = async (records) => {
  const empty = { dictionary: [], memories: [], todos: [], notes: [] };
  const header = { format: "pk-backup", version: 1, exportedAt: "2026-01-03" };
  picker.choose(
    "backup.json",
    JSON.stringify({ ...header, ...empty, ...records }),
  );
  await tap("Settings", "tab");
  await tap("Restore");
};

export const replaceWith = async (records) => {
  await pickBackup(records);
  await tap("Replace", "radio");
  await fill({ "Type REPLACE to confirm": "REPLACE" });
  await tap("Confirm");
};
