/** Picked at once. Archives count as one file each. */
export const MAX_SELECTION_FILES = 100_000;
export const MAX_ARCHIVE_ENTRIES = 100_000;
/** After inflating. An archive may hold several cases. */
export const MAX_ARCHIVE_BYTES = 16 * 1024 ** 3;
/** In total. A zip inside a zip has no random access, so it is held in memory. */
export const MAX_NESTED_ARCHIVE_BYTES = 256 * 1024 ** 2;
