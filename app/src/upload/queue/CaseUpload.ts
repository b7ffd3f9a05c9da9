import type { DicomPatient } from '@sagitta/core/dicom/header.ts';
import {
  DROP_REASONS,
  type MismatchResolution,
  type UploadResult,
} from '@sagitta/core/uploads/schemas.ts';
import {
  ApiError,
  hasErrorCode,
  isStorageError,
  isTransientError,
} from '../../services/api/ApiError.ts';
import type { SelectedStudy } from '../selection/groupStudies.ts';
import { Backoff } from './Backoff.ts';
import type {
  CaseTransport,
  UploadPhase,
  UploadSnapshot,
  UploadTarget,
} from './types.ts';
import {
  UploadFileList,
  type FileEntry,
  type SendableEntry,
} from './UploadFileList.ts';

/** An outage doesn't count: the upload waits for the server without a limit. */
const MAX_FILE_ATTEMPTS = 5;

/**
 * The upload of one case: lists what the case holds, sends the rest, records what
 * was left out, and completes. UploadQueue decides when it may send a file.
 */
export class CaseUpload {
  readonly target: UploadTarget;
  readonly #transport: CaseTransport;
  readonly #onChange: () => void;
  readonly #files = new UploadFileList();
  readonly #backoff: Backoff;
  readonly #controller = new AbortController();
  readonly #transfers = new Map<SendableEntry, Promise<void>>();
  /** By SOPInstanceUID. Null until the server has listed them. */
  #storedHashes: Map<string, string[]> | null = null;
  /** Raised by whatever outdates the result of a running step. */
  #revision = 0;
  #isStepRunning = false;
  #isPaused = false;
  /** Whether the last file failed because the server couldn't store it. */
  #awaitsStorage = false;
  #outcome: 'complete' | 'discarded' | null = null;
  #error: unknown = null;
  #isAnnounced = false;
  #announcement = Promise.resolve();

  constructor(
    target: UploadTarget,
    transport: CaseTransport,
    onChange: () => void,
  ) {
    this.target = target;
    this.#transport = transport;
    this.#onChange = onChange;
    this.#backoff = new Backoff(transport.isServerReady, onChange);
  }

  get isFinished(): boolean {
    return this.#outcome !== null;
  }

  /** It is about to send files, and still asking which the case holds. */
  get isPreparing(): boolean {
    return !this.#isHalted && !this.#storedHashes;
  }

  /** The size of each file in flight. */
  get transferSizes(): number[] {
    return [...this.#transfers.keys()].map(({ file }) => file.byteCount);
  }

  /** Null if no file can be sent now. */
  get nextFileSize(): number | null {
    if (this.#isHalted || !this.#storedHashes) return null;
    return this.#files.peekNextEntry()?.file.byteCount ?? null;
  }

  get #isHalted(): boolean {
    return (
      this.isFinished ||
      this.#isPaused ||
      this.#error !== null ||
      this.#backoff.isWaiting
    );
  }

  get #hasUnsentFiles(): boolean {
    return (
      this.#transfers.size > 0 || this.#files.peekNextEntry() !== undefined
    );
  }

  addStudy(study: Pick<SelectedStudy, 'files' | 'excludedFiles'>): void {
    this.#files.addStudy(study);
    this.#isAnnounced = false;
    this.#storedHashes = null;
    this.#continueUpload();
  }

  /** Starts the step before or after the files, if one is due. */
  runDueStep(): void {
    if (this.#isHalted || this.#isStepRunning) return;
    if (!this.#storedHashes) {
      void this.#runStep((isCurrent) => this.#loadStoredFiles(isCurrent));
    } else if (
      !this.#hasUnsentFiles &&
      this.#files.listEntries('failed').length === 0
    ) {
      void this.#runStep((isCurrent) => this.#completeUpload(isCurrent));
    }
  }

  sendNextFile(): void {
    const entry = this.#files.takeNextEntry();
    if (!entry) return;
    const transfer = this.#transport
      .sendFile(entry.file, {
        storedHashes:
          this.#storedHashes?.get(entry.file.header.sopInstanceUid) ?? [],
        signal: this.#controller.signal,
        onProgress: (progress) => {
          if (entry.state.status !== 'sending') return;
          entry.state = { ...entry.state, progress };
          this.#onChange();
        },
      })
      .then(
        (result) => this.#handleFileResult(entry, result),
        (error: unknown) => this.#handleFileError(entry, error),
      )
      .finally(() => {
        if (this.#transfers.get(entry) === transfer)
          this.#transfers.delete(entry);
        this.#onChange();
      });
    this.#transfers.set(entry, transfer);
  }

  /** Retries one failed file, or all of them and the upload itself. */
  retryFiles(fileId?: number): void {
    const entries = this.#listFailedEntries(fileId);
    for (const entry of entries) entry.failureCount = 0;
    this.#files.requeueEntries(entries);
    if (hasErrorCode(this.#error, 'upload_incomplete')) {
      this.#files.requeueEntries(
        this.#files.listEntries('stored', 'duplicate', 'withheld'),
      );
    }
    this.#storedHashes = null;
    this.#continueUpload();
  }

  /** Leaves out one failed file, or all of them. The case lists them for its reader. */
  dropFiles(fileId?: number): void {
    for (const entry of this.#listFailedEntries(fileId)) {
      this.#files.setStatus(entry, 'dropped', entry.state.reason);
    }
    this.#onChange();
  }

  /** Runs `saveResolution`. Before a discard, the files in flight arrive, or they would be withheld anew. */
  async resolveMismatch(
    patient: DicomPatient,
    resolution: MismatchResolution['resolution'],
    saveResolution: () => Promise<void>,
  ): Promise<void> {
    try {
      this.#isPaused = true;
      if (resolution === 'discard') await Promise.all(this.#transfers.values());
      await saveResolution();
      if (resolution === 'discard') this.#files.dropPatient(patient);
    } finally {
      this.#isPaused = false;
      this.#continueUpload();
    }
  }

  skipBackoff(): void {
    this.#backoff.stopWaiting();
    this.#onChange();
  }

  cancelUpload(): void {
    this.#controller.abort();
    this.#backoff.stopWaiting();
  }

  getSnapshot(): UploadSnapshot {
    const summary = this.#files.summarizeFiles();
    const phase = this.#getPhase(summary.fileCounts.failed);
    return { ...this.target, ...summary, phase, error: this.#error };
  }

  #getPhase(failedCount: number): UploadPhase {
    if (this.#outcome) return this.#outcome;
    if (hasErrorCode(this.#error, 'patient_mismatch'))
      return 'awaitsPatientCheck';
    if (this.#error !== null) return 'stopped';
    if (failedCount > 0 && !this.#hasUnsentFiles) return 'hasFailedFiles';
    if (!this.#backoff.isWaiting) return 'sending';
    return this.#awaitsStorage ? 'awaitsStorage' : 'reconnecting';
  }

  #listFailedEntries(fileId?: number): FileEntry[] {
    return this.#files
      .listEntries('failed')
      .filter(({ state }) => state.id === (fileId ?? state.id));
  }

  #continueUpload(): void {
    this.#revision++;
    this.#error = null;
    this.skipBackoff();
  }

  async #runStep(
    runStep: (isCurrent: () => boolean) => Promise<void>,
  ): Promise<void> {
    const revision = this.#revision;
    const isCurrent = (): boolean =>
      revision === this.#revision && !this.#controller.signal.aborted;
    this.#isStepRunning = true;
    try {
      await runStep(isCurrent);
    } catch (error) {
      if (!isCurrent()) return;
      if (isTransientError(error)) this.#backoff.startWaiting();
      else this.#error = error;
    } finally {
      this.#isStepRunning = false;
      this.#onChange();
    }
  }

  async #loadStoredFiles(isCurrent: () => boolean): Promise<void> {
    const storedFiles = await this.#transport.listStoredFiles();
    if (!isCurrent()) return;
    const hashes = new Map<string, string[]>();
    for (const { sopInstanceUid, sha256 } of storedFiles) {
      hashes.set(sopInstanceUid, [
        ...(hashes.get(sopInstanceUid) ?? []),
        sha256,
      ]);
    }
    this.#storedHashes = hashes;
    this.#files.applyCaseLimit(storedFiles);
  }

  async #completeUpload(isCurrent: () => boolean): Promise<void> {
    const instanceCount = this.#files.countReceivedInstances();
    // Nothing of this selection is in the case, so nothing is recorded on it.
    if (instanceCount === 0) {
      this.#outcome = 'discarded';
      return;
    }
    await this.#announcement;
    await this.#transport.recordOmittedFiles(this.#files.listOmittedFiles());
    if (!isCurrent()) return;
    await this.#transport.completeUpload(instanceCount);
    if (!isCurrent()) return;
    for (const entry of this.#files.listEntries('withheld')) {
      this.#files.setStatus(entry, 'stored', entry.state.reason);
    }
    this.#outcome = 'complete';
  }

  #handleFileResult(
    entry: FileEntry,
    { uploadStatus, reason, isWithheld }: UploadResult,
  ): void {
    this.#backoff.resetDelay();
    this.#awaitsStorage = false;
    // It had a DICOM header when it was selected, so it was misread since.
    if (uploadStatus === 'skipped')
      return this.#files.setStatus(entry, 'failed', 'unreadable');
    this.#files.setStatus(
      entry,
      isWithheld ? 'withheld' : uploadStatus,
      reason,
    );
    if (entry.state.status === 'stored') this.#announceUnsentFiles();
  }

  /**
   * The server clears each entry as its file arrives, so whatever is lost with this page
   * or process stays listed on the case. It waits for an accepted file, because the
   * files of a wrong patient must leave no trace.
   */
  #announceUnsentFiles(): void {
    if (this.#isAnnounced || this.#controller.signal.aborted) return;
    this.#isAnnounced = true;
    this.#announcement = this.#announcement
      .then(() =>
        this.#transport.recordOmittedFiles(this.#files.listUnsentFiles()),
      )
      .catch((error: unknown) => {
        if (isTransientError(error)) this.#isAnnounced = false;
      });
  }

  async #handleFileError(entry: FileEntry, error: unknown): Promise<void> {
    if (this.#controller.signal.aborted) return;
    const refusal =
      error instanceof ApiError
        ? DROP_REASONS.find((reason) => reason === error.code)
        : 'unreadable';
    if (refusal) return this.#files.setStatus(entry, 'failed', refusal);

    if (isTransientError(error) || hasErrorCode(error, 'upload_corrupted')) {
      this.#awaitsStorage = isStorageError(error);
      this.#backoff.startWaiting();
      if (!this.#awaitsStorage && (await this.#transport.isServerReady()))
        entry.failureCount++;
    } else {
      this.#error = error;
    }
    if (entry.failureCount < MAX_FILE_ATTEMPTS)
      this.#files.requeueEntries([entry]);
    else this.#files.setStatus(entry, 'failed', 'transfer_failed');
  }
}
