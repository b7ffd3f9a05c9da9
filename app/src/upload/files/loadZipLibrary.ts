// This build inflates in JavaScript: Hermes has no WebAssembly. The version is held
// back, because later ones contain an import() of a URL, which Hermes can't compile.
import * as zipLibrary from '@zip.js/zip.js/index-native.js';

export type ZipLibrary = typeof zipLibrary;

export function loadZipLibrary(): Promise<ZipLibrary> {
  return Promise.resolve(zipLibrary);
}
