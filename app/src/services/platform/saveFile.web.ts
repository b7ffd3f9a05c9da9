import type { SavedFile } from './SavedFile.ts';

/** Safari reads the URL only after the user has allowed the download. */
const REVOKE_DELAY_MS = 60_000;

/** Starts a download. */
export function saveFile({
  bytes,
  name,
  contentType,
}: SavedFile): Promise<void> {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([bytes], { type: contentType }));
  link.download = name;
  link.click();
  setTimeout(() => URL.revokeObjectURL(link.href), REVOKE_DELAY_MS);
  return Promise.resolve();
}
