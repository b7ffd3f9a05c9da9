import type { Tone } from '../../../constants/theme.ts';
import type {
  FileStatus,
  FileSummary,
  UploadPhase,
} from '../../../upload/queue/types.ts';

export const PHASE_TONES: Record<UploadPhase, Tone> = {
  sending: 'accent',
  reconnecting: 'warning',
  awaitsStorage: 'warning',
  hasFailedFiles: 'error',
  awaitsPatientCheck: 'warning',
  stopped: 'error',
  discarded: 'neutral',
  complete: 'success',
};

/** In the order of the file list: what needs the user, then what is moving. */
export const FILE_STATUS_TONES: Record<FileStatus, Tone> = {
  failed: 'error',
  sending: 'info',
  queued: 'neutral',
  dropped: 'warning',
  withheld: 'warning',
  stored: 'success',
  duplicate: 'success',
  skipped: 'neutral',
};

export function computeSentFraction(uploads: FileSummary[]): number {
  const byteCount = uploads.reduce((sum, upload) => sum + upload.byteCount, 0);
  return (
    uploads.reduce((sum, upload) => sum + upload.sentByteCount, 0) /
    (byteCount || 1)
  );
}
