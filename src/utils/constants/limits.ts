export const MEGABYTE = 1024 * 1024;
export const MAX_FILE_MEGABYTES = 100;
export const MAX_FILE_RECORDS = 1_000_000;
/** Just under the longest string that JavaScript engines can hold. */
export const MAX_BACKUP_MEGABYTES = 500;

/** Stored and exported under this name in every language. */
export const DEFAULT_CATEGORY = "General";
