import { readFileSync } from 'node:fs';
import { readFile } from 'node:fs/promises';
import path from 'node:path';

// Public DICOM files with expected values in manifest.json. They aren't part of
// the repository, so a test that needs them is skipped unless `hasCorpus`.

const corpusDirectory = process.env.DICOM_CORPUS_DIRECTORY;

export const hasCorpus = Boolean(corpusDirectory);

export function getCorpusPath(relativePath: string): string {
  return path.resolve(corpusDirectory ?? '', relativePath);
}

/** `{instances, studies}`, both empty without the corpus. */
export const corpusManifest = hasCorpus
  ? JSON.parse(readFileSync(getCorpusPath('manifest.json'), 'utf8'))
  : { instances: [], studies: [] };

/** `name` is the study's directory, such as `ct-pet-chest`. */
export function getCorpusStudy(name: string) {
  return corpusManifest.studies.find(
    (study) => study.path === `studies/${name}`,
  );
}

/** An `UploadSource` for an instance entry or an entry of `displayOrder`. */
export function getCorpusFile(entry: { path: string }) {
  return {
    name: entry.path,
    buildBytes: () => readFile(getCorpusPath(entry.path)),
  };
}

/** The files of these series of a study entry, in the order of their names. */
export function listCorpusFiles(series) {
  return series
    .flatMap(({ displayOrder }) => displayOrder.map(getCorpusFile))
    .sort((a, b) => a.name.localeCompare(b.name));
}
