/** Where documents came from. */
export type DocumentsOrigin = { isArchive?: boolean };
