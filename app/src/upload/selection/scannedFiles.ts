import type { DicomHeader } from '@sagitta/core/dicom/header.ts';
import {
  SKIP_REASONS,
  type OmissionReason,
} from '@sagitta/core/uploads/schemas.ts';
import type { ArchiveRefusal } from '../files/readArchive.ts';
import type { SourceFile } from '../files/SourceFile.ts';

export interface DicomFile extends SourceFile {
  header: DicomHeader;
}

/** A selected file that won't be sent. */
export interface ExcludedFile {
  name: string;
  byteCount: number;
  reason: OmissionReason | ArchiveRefusal;
}

export type ScannedFile = DicomFile | ExcludedFile;

/** A skipped file is no part of a study. Any other excluded file may be. */
export function isSkipped({ reason }: Pick<ExcludedFile, 'reason'>): boolean {
  return SKIP_REASONS.some((skipReason) => skipReason === reason);
}
