import { PRIORITIES } from '@sagitta/core/cases/schemas.ts';
import type { SelectedStudy } from '../selection/groupStudies.ts';
import { CaseUpload } from './CaseUpload.ts';
import type { CaseTransport, UploadSnapshot, UploadTarget } from './types.ts';

/** More than the transport has connections, so that an encoded file is ready when one becomes free. */
const MAX_FILES_IN_FLIGHT = 8;
/** Large files go one at a time, so that a dropped connection costs at most one. */
const MAX_BYTES_IN_FLIGHT = 64 * 1024 * 1024;

function getPriorityRank({ target }: CaseUpload): number {
  return PRIORITIES.indexOf(target.caseSummary.priority);
}

/** Shares the connection among the uploads of several cases, by priority and then by age. */
export class UploadQueue {
  readonly #uploads = new Map<string, CaseUpload>();
  readonly #createTransport: (target: UploadTarget) => CaseTransport;
  readonly #onChange: () => void;

  constructor(
    createTransport: (target: UploadTarget) => CaseTransport,
    onChange: () => void,
  ) {
    this.#createTransport = createTransport;
    this.#onChange = onChange;
  }

  /** A case has one upload, or the first to finish would complete it without the other's files. */
  addStudy(
    target: UploadTarget,
    study: Pick<SelectedStudy, 'files' | 'excludedFiles'>,
  ): void {
    const caseId = target.caseSummary.id;
    let upload = this.#uploads.get(caseId);
    if (!upload || upload.isFinished) {
      upload = new CaseUpload(target, this.#createTransport(target), () =>
        this.#scheduleWork(),
      );
      this.#uploads.delete(caseId);
      this.#uploads.set(caseId, upload);
    }
    upload.addStudy(study);
  }

  getUpload(caseId: string): CaseUpload | undefined {
    return this.#uploads.get(caseId);
  }

  listSnapshots(): UploadSnapshot[] {
    return [...this.#uploads.values()].map((upload) => upload.getSnapshot());
  }

  removeUpload(caseId: string): void {
    this.#uploads.get(caseId)?.cancelUpload();
    this.#uploads.delete(caseId);
    this.#scheduleWork();
  }

  removeAllUploads(): void {
    for (const upload of this.#uploads.values()) upload.cancelUpload();
    this.#uploads.clear();
    this.#onChange();
  }

  skipBackoffs(): void {
    for (const upload of this.#uploads.values()) upload.skipBackoff();
  }

  #scheduleWork(): void {
    const uploads = [...this.#uploads.values()].sort(
      (a, b) => getPriorityRank(a) - getPriorityRank(b),
    );
    for (const upload of uploads) upload.runDueStep();

    let freeSlotCount =
      MAX_FILES_IN_FLIGHT -
      uploads.flatMap((upload) => upload.transferSizes).length;
    // Counts only this upload and those ahead of it, so a STAT case never waits for a routine one's large file.
    let bytesInFlight = 0;
    for (const upload of uploads) {
      if (upload.isPreparing) break;
      bytesInFlight += upload.transferSizes.reduce(
        (sum, size) => sum + size,
        0,
      );
      for (
        let size = upload.nextFileSize;
        size !== null;
        size = upload.nextFileSize
      ) {
        if (
          freeSlotCount === 0 ||
          (bytesInFlight > 0 && bytesInFlight + size > MAX_BYTES_IN_FLIGHT)
        ) {
          return this.#onChange();
        }
        upload.sendNextFile();
        freeSlotCount--;
        bytesInFlight += size;
      }
    }
    this.#onChange();
  }
}
