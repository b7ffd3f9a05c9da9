import type { DicomPatient } from '@sagitta/core/dicom/header.ts';
import { getDemographicsKey } from '@sagitta/core/uploads/demographics.ts';
import {
  MAX_CASE_BYTES,
  MAX_FILE_NAME_LENGTH,
} from '@sagitta/core/uploads/limits.ts';
import {
  omittedFileSchema,
  type OmittedFile,
  type StoredFile,
} from '@sagitta/core/uploads/schemas.ts';
import type { SelectedStudy } from '../selection/groupStudies.ts';
import { isSkipped, type DicomFile } from '../selection/scannedFiles.ts';
import type {
  FileReason,
  FileState,
  FileStatus,
  FileSummary,
} from './types.ts';

export interface FileEntry {
  state: FileState;
  /** Absent for a file that was excluded when it was selected. */
  file?: DicomFile;
  /** Its name may identify another patient. */
  hidesName?: boolean;
  /** Failures that happened while the server was reachable. */
  failureCount: number;
}

export type SendableEntry = FileEntry & { file: DicomFile };

/** A CD's viewer program can have thousands of files, none of which the case lacks. */
const MAX_REPORTED_SKIPPED_FILES = 2000;

function describeOmission({ state, file, hidesName }: FileEntry): OmittedFile {
  const reason = state.reason ?? 'transfer_failed';
  return {
    fileName: hidesName ? '' : state.name.slice(-MAX_FILE_NAME_LENGTH),
    reason:
      omittedFileSchema.shape.reason.safeParse(reason).data ?? 'unreadable',
    sopInstanceUid: file?.header.sopInstanceUid,
  };
}

/** Numbers the repeats of a name among files without a UID, so that the case counts each. */
function describeOmissions(entries: FileEntry[]): OmittedFile[] {
  const countsByName = new Map<string, number>();
  return entries.map(describeOmission).map((omission) => {
    if (omission.sopInstanceUid) return omission;
    const count = countsByName.get(omission.fileName) ?? 0;
    countsByName.set(omission.fileName, count + 1);
    return count === 0 ? omission : { ...omission, discriminator: `${count}` };
  });
}

/** The files of one case's upload, and the order in which they are sent. */
export class UploadFileList {
  #entries: FileEntry[] = [];
  /** The next file is last. Entries that are no longer queued are removed lazily. */
  #pendingEntries: FileEntry[] = [];
  #nextId = 0;

  /** A file that is selected again replaces its earlier entry, unless that is still to be sent. */
  addStudy({
    files,
    excludedFiles,
  }: Pick<SelectedStudy, 'files' | 'excludedFiles'>): void {
    const uids = new Set(files.map(({ header }) => header.sopInstanceUid));
    const names = new Set([...files, ...excludedFiles].map(({ name }) => name));
    const keptEntries = this.#entries.filter(
      ({ file, state: { name, status } }) =>
        file
          ? status === 'queued' ||
            status === 'sending' ||
            !uids.has(file.header.sopInstanceUid)
          : !names.has(name),
    );
    const newEntries = files.map((file) => ({
      ...this.#createEntry(file, 'queued', null),
      file,
    }));
    this.#entries = keptEntries.concat(
      newEntries,
      excludedFiles.map((file) => ({
        ...this.#createEntry(
          file,
          isSkipped(file) ? 'skipped' : 'dropped',
          file.reason,
        ),
        hidesName: file.isAmbiguous,
      })),
    );
    this.#pendingEntries = [...newEntries.reverse(), ...this.#pendingEntries];
  }

  listEntries(...statuses: FileStatus[]): FileEntry[] {
    return this.#entries.filter(({ state }) => statuses.includes(state.status));
  }

  peekNextEntry(): SendableEntry | undefined {
    for (;;) {
      const entry = this.#pendingEntries.at(-1);
      if (!entry || entry.state.status === 'queued')
        return entry as SendableEntry | undefined;
      this.#pendingEntries.pop();
    }
  }

  takeNextEntry(): SendableEntry | undefined {
    const entry = this.peekNextEntry();
    this.#pendingEntries.pop();
    if (entry) this.setStatus(entry, 'sending');
    return entry;
  }

  setStatus(
    entry: FileEntry,
    status: FileStatus,
    reason: FileReason | null = null,
  ): void {
    entry.state = { ...entry.state, status, reason, progress: 0 };
  }

  /** They go last, so that a file that keeps failing doesn't hold up the others. */
  requeueEntries(entries: FileEntry[]): void {
    for (const entry of entries) this.setStatus(entry, 'queued');
    this.#pendingEntries = [...entries].reverse().concat(this.#pendingEntries);
  }

  /** Drops every file that states `patient`, whatever its status. */
  dropPatient(patient: DicomPatient): void {
    const key = getDemographicsKey(patient);
    for (const entry of this.#entries) {
      if (!entry.file || getDemographicsKey(entry.file.header.patient) !== key)
        continue;
      entry.hidesName = true;
      this.setStatus(entry, 'dropped', 'patient_mismatch');
    }
  }

  /** Fails the files that the server would refuse only after receiving them. */
  applyCaseLimit(storedFiles: StoredFile[]): void {
    const uids = new Set(storedFiles.map((file) => file.sopInstanceUid));
    let byteCount = storedFiles.reduce((sum, file) => sum + file.byteCount, 0);
    for (const entry of this.listEntries('queued') as SendableEntry[]) {
      const { file } = entry;
      if (uids.has(file.header.sopInstanceUid)) continue;
      if (byteCount + file.byteCount > MAX_CASE_BYTES) {
        this.setStatus(entry, 'failed', 'case_too_large');
      } else {
        uids.add(file.header.sopInstanceUid);
        byteCount += file.byteCount;
      }
    }
  }

  countReceivedInstances(): number {
    const entries = this.listEntries('stored', 'duplicate', 'withheld');
    return new Set(entries.map(({ file }) => file?.header.sopInstanceUid)).size;
  }

  listUnsentFiles(): OmittedFile[] {
    return describeOmissions(
      this.listEntries('queued', 'sending', 'failed', 'dropped'),
    );
  }

  listOmittedFiles(): OmittedFile[] {
    return describeOmissions([
      ...this.listEntries('dropped'),
      ...this.listEntries('skipped').slice(0, MAX_REPORTED_SKIPPED_FILES),
    ]);
  }

  summarizeFiles(): FileSummary {
    const files = this.#entries.map(({ state }) => state);
    const fileCounts = {
      queued: 0,
      sending: 0,
      stored: 0,
      duplicate: 0,
      withheld: 0,
      failed: 0,
      dropped: 0,
      skipped: 0,
    };
    let byteCount = 0;
    let sentByteCount = 0;
    for (const file of files) {
      fileCounts[file.status]++;
      if (file.status === 'dropped' || file.status === 'skipped') continue;
      const isReceived =
        file.status === 'stored' ||
        file.status === 'duplicate' ||
        file.status === 'withheld';
      byteCount += file.byteCount;
      sentByteCount += file.byteCount * (isReceived ? 1 : file.progress);
    }
    return { files, fileCounts, byteCount, sentByteCount };
  }

  #createEntry(
    { name, byteCount }: Pick<FileState, 'name' | 'byteCount'>,
    status: FileStatus,
    reason: FileReason | null,
  ): FileEntry {
    return {
      state: {
        id: this.#nextId++,
        name,
        byteCount,
        status,
        reason,
        progress: 0,
      },
      failureCount: 0,
    };
  }
}
