/** Longest text a field holds, in code points. */
export const MAX_LENGTH = {
  key: 200,
  value: 10_000,
  entryCategory: 200,
  memoryText: 10_000,
  todoTitle: 500,
  todoNotes: 20_000,
  noteCategory: 50,
  noteTitle: 200,
  noteBody: 20_000,
} as const;

export const MEGABYTE = 1024 * 1024;
export const MAX_FILE_MEGABYTES = 100;
export const MAX_FILE_RECORDS = 1_000_000;
/** Just under the longest string that JavaScript engines can hold. */
export const MAX_BACKUP_MEGABYTES = 500;

/** Stored and exported under this name in every language. */
export const DEFAULT_CATEGORY = "General";
