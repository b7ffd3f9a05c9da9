import type { DicomPatient } from '@sagitta/core/dicom/header.ts';
import { getDemographicsKey } from '@sagitta/core/uploads/demographics.ts';
import {
  MAX_CASE_BYTES,
  MAX_CASE_FILES,
} from '@sagitta/core/uploads/limits.ts';
import { buildOrderFields } from '@sagitta/core/uploads/prefill.ts';
import {
  isSkipped,
  type DicomFile,
  type ExcludedFile,
  type ScannedFile,
} from './scannedFiles.ts';

interface AttributedFile extends ExcludedFile {
  /** It may be another study's, so its name stays off the case. */
  isAmbiguous: boolean;
}

/** The selected files of one study and one patient. */
export interface SelectedStudy {
  /** Stays the same when more files are added to the selection. */
  key: string;
  studyInstanceUid: string;
  patient: DicomPatient;
  files: DicomFile[];
  excludedFiles: AttributedFile[];
  order: ReturnType<typeof buildOrderFields>;
  studyDate: string | null;
  seriesCount: number;
  /** This and `byteCount` count a repeated SOPInstanceUID once. */
  instanceCount: number;
  byteCount: number;
}

export interface Selection {
  studies: SelectedStudy[];
  excludedFiles: ExcludedFile[];
}

type FileGroup = Pick<
  SelectedStudy,
  'key' | 'studyInstanceUid' | 'patient' | 'files'
>;

export function exceedsCaseLimits({
  byteCount,
  instanceCount,
}: SelectedStudy): boolean {
  return byteCount > MAX_CASE_BYTES || instanceCount > MAX_CASE_FILES;
}

function fillMissingFields(
  patient: DicomPatient,
  other: DicomPatient,
): DicomPatient {
  return {
    ...patient,
    birthDate: patient.birthDate ?? other.birthDate,
    sex: patient.sex ?? other.sex,
  };
}

/** A dose report or a screenshot often lacks the birth date or sex that the images have. */
function isSamePatient(a: DicomPatient, b: DicomPatient): boolean {
  return (
    getDemographicsKey(fillMissingFields(a, b)) ===
    getDemographicsKey(fillMissingFields(b, a))
  );
}

function groupFiles(files: DicomFile[]): FileGroup[] {
  const groupsByStudy = new Map<string, FileGroup[]>();
  const groupsByKey = new Map<string, FileGroup>();
  for (const file of files) {
    const { studyInstanceUid, patient } = file.header;
    const key = JSON.stringify([studyInstanceUid, patient]);
    let group = groupsByKey.get(key);
    if (!group) {
      const studyGroups = groupsByStudy.get(studyInstanceUid) ?? [];
      group = studyGroups.find((other) =>
        isSamePatient(other.patient, patient),
      );
      if (!group)
        studyGroups.push(
          (group = { key, studyInstanceUid, patient, files: [] }),
        );
      group.patient = fillMissingFields(group.patient, patient);
      groupsByStudy.set(studyInstanceUid, studyGroups);
      groupsByKey.set(key, group);
    }
    group.files.push(file);
  }
  return [...groupsByStudy.values()].flat();
}

function describeGroup(group: FileGroup): SelectedStudy {
  const headers = group.files.map(({ header }) => header);
  const sizesByUid = new Map(
    group.files.map((file) => [file.header.sopInstanceUid, file.byteCount]),
  );
  const imageHeaders = headers.filter(
    ({ bitsAllocated }) => bitsAllocated !== null,
  );
  return {
    ...group,
    excludedFiles: [],
    order: buildOrderFields(headers),
    studyDate: headers.find(({ studyDate }) => studyDate)?.studyDate ?? null,
    seriesCount: new Set(imageHeaders.map((header) => header.seriesInstanceUid))
      .size,
    instanceCount: sizesByUid.size,
    byteCount: [...sizesByUid.values()].reduce((sum, size) => sum + size, 0),
  };
}

/** From the file's own directory up to the root, which is the empty string. */
function listParentDirectories(path: string): string[] {
  const parts = path.split('/');
  return parts.map((_part, index) =>
    parts.slice(0, parts.length - 1 - index).join('/'),
  );
}

/** A file without a header goes to the studies that are nearest to it in the directory tree. */
function attributeExcludedFiles({ studies, excludedFiles }: Selection): void {
  if (excludedFiles.length === 0) return;
  const studiesByDirectory = new Map<string, Set<SelectedStudy>>();
  for (const study of studies) {
    for (const directory of study.files.flatMap(({ name }) =>
      listParentDirectories(name),
    )) {
      studiesByDirectory.set(
        directory,
        (studiesByDirectory.get(directory) ?? new Set<SelectedStudy>()).add(
          study,
        ),
      );
    }
  }
  for (const file of excludedFiles) {
    const owners = listParentDirectories(file.name)
      .map((directory) => studiesByDirectory.get(directory))
      .find(Boolean);
    const isAmbiguous = owners?.size !== 1;
    if (isAmbiguous && isSkipped(file)) continue;
    const attributedFile = { ...file, isAmbiguous };
    owners?.forEach((study) => study.excludedFiles.push(attributedFile));
  }
}

/**
 * Groups by study and patient, so that no case receives the files of two. The studies
 * of `startedFiles` are left out, but only after they have taken their excluded files.
 */
export function groupStudies(
  files: ScannedFile[],
  startedFiles: ReadonlySet<ScannedFile> = new Set(),
): Selection {
  const studies = groupFiles(files.filter((file) => 'header' in file)).map(
    describeGroup,
  );
  const excludedFiles = files.filter((file) => 'reason' in file);
  attributeExcludedFiles({ studies, excludedFiles });

  const isStarted = (study: SelectedStudy): boolean =>
    study.files.every((file) => startedFiles.has(file));
  const startedNames = new Set(
    studies
      .filter(isStarted)
      .flatMap((study) =>
        study.excludedFiles.filter((file) => !file.isAmbiguous),
      )
      .map(({ name }) => name),
  );
  return {
    studies: studies.filter((study) => !isStarted(study)),
    excludedFiles: excludedFiles.filter(({ name }) => !startedNames.has(name)),
  };
}
