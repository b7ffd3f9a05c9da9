import { ApiError } from '../../services/api/ApiError.ts';
import type { ZipLibrary } from './loadZipLibrary.ts';

/** A chunk of its own, which only those who pick an archive download. */
export function loadZipLibrary(): Promise<ZipLibrary> {
  return import('@zip.js/zip.js/index-native.js').catch(() => {
    throw new ApiError('network_error');
  });
}
