import type { ErrorCode } from '@sagitta/core/api/errors.ts';
import { ApiError } from '../../services/api/ApiError.ts';
import { retainPickedFiles } from './retainPickedFiles.ts';
import type { Bytes, PickedFile } from './SourceFile.ts';

/** Reads the file at once, so that a retry needs neither the picker's grant nor another photo. */
export async function pickFileIntoMemory(
  pickFile: () => Promise<PickedFile[]>,
  maxByteCount: number,
  sizeErrorCode: ErrorCode,
): Promise<{ name: string; bytes: Bytes } | undefined> {
  const releaseFile = retainPickedFiles();
  try {
    const [file] = await pickFile();
    if (!file) return undefined;
    if (file.byteCount > maxByteCount) throw new ApiError(sizeErrorCode);
    return { name: file.name, bytes: await file.readRange(0, file.byteCount) };
  } finally {
    releaseFile();
  }
}
