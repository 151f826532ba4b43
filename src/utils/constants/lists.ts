/** FlashList would otherwise follow an old row when the data changes. */
export const KEEP_NO_POSITION = { disabled: true };
