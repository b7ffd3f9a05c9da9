import type { CaseSummary } from '@sagitta/core/cases/schemas.ts';
import type {
  OmittedFile,
  StoredFile,
  UndisplayableReason,
  UploadResult,
} from '@sagitta/core/uploads/schemas.ts';
import type { DicomFile, ExcludedFile } from '../selection/scannedFiles.ts';

/** `failed` waits for the user to retry or drop the file. */
export type FileStatus =
  | 'queued'
  | 'sending'
  | 'stored'
  | 'duplicate'
  | 'withheld'
  | 'failed'
  | 'dropped'
  | 'skipped';

export type FileReason = ExcludedFile['reason'] | UndisplayableReason;

/** Replaced on each change, so that an unchanged row doesn't render again. */
export interface FileState {
  readonly id: number;
  readonly name: string;
  readonly byteCount: number;
  readonly status: FileStatus;
  readonly reason: FileReason | null;
  /** From 0 to 1, while `sending`. */
  readonly progress: number;
}

/** `discarded` ends an upload all of whose files the user left out. */
export type UploadPhase =
  | 'sending'
  | 'reconnecting'
  | 'awaitsStorage'
  | 'hasFailedFiles'
  | 'awaitsPatientCheck'
  | 'stopped'
  | 'discarded'
  | 'complete';

export interface UploadTarget {
  tenantId: string;
  caseSummary: CaseSummary;
  studyInstanceUid: string;
}

export interface FileSummary {
  files: FileState[];
  fileCounts: Record<FileStatus, number>;
  /** Of the files that aren't skipped or dropped, before any transport encoding. */
  byteCount: number;
  sentByteCount: number;
}

export interface UploadSnapshot extends UploadTarget, FileSummary {
  phase: UploadPhase;
  /** Why the upload is `stopped`. */
  error: unknown;
}

interface SendOptions {
  /** The SHA-256 of each file that the case holds under this file's SOPInstanceUID. */
  storedHashes: string[];
  onProgress: (fraction: number) => void;
  signal: AbortSignal;
}

/** The server, as seen by the upload of one case. */
export interface CaseTransport {
  listStoredFiles: () => Promise<StoredFile[]>;
  /** Rejects with ApiError, or with any other error if the file can't be read. */
  sendFile: (file: DicomFile, options: SendOptions) => Promise<UploadResult>;
  recordOmittedFiles: (files: OmittedFile[]) => Promise<void>;
  completeUpload: (expectedFileCount: number) => Promise<void>;
  isServerReady: () => Promise<boolean>;
}
