import { releasePickedFiles } from './pickFiles';

let referenceCount = 0;

/** Keeps picked files readable until every returned function has been called. */
export function retainPickedFiles(): () => void {
  referenceCount++;
  return () => {
    if (--referenceCount === 0) releasePickedFiles();
  };
}
