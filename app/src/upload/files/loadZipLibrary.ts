// This build inflates in JavaScript: Hermes has no WebAssembly.
import * as zipLibrary from '@zip.js/zip.js/index-native.js';

export type ZipLibrary = typeof zipLibrary;

export function loadZipLibrary(): Promise<ZipLibrary> {
  return Promise.resolve(zipLibrary);
}
