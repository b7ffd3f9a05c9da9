/** Of the original files, after unzipping and after any transport encoding is undone. */
export const MAX_CASE_BYTES = 2 * 1024 ** 3;
export const MAX_CASE_FILES = 50_000;
export const MAX_FILE_NAME_LENGTH = 500;
export const MAX_OMITTED_FILES_PER_REQUEST = 2000;
