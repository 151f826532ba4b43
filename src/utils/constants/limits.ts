export const MEGABYTE = 1024 * 1024;
export const MAX_FILE_MEGABYTES = 100;
export const MAX_FILE_RECORDS = 1_000_000;
/** A backup is read as one string, and Hermes holds 256 million characters. */
export const MAX_BACKUP_MEGABYTES = 200;

/** Stored and exported under this name in every language. */
export const DEFAULT_CATEGORY = "General";
