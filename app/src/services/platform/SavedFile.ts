export interface SavedFile {
  bytes: Uint8Array<ArrayBuffer>;
  /** With its extension. */
  name: string;
  contentType: string;
}
