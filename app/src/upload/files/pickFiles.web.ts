import { yieldToInput } from '../yieldToInput.ts';
import { openBrowserFile } from './openBrowserFile.ts';
import type { PickOptions } from './pickFiles.ts';
import type { PickedFile } from './SourceFile.ts';

/** Phone browsers accept `webkitdirectory`, but many of them ignore it. */
export function canPickDirectory(): boolean {
  return !window.matchMedia('(pointer: coarse)').matches;
}

function showFileDialog({
  mode,
  contentTypes = [],
}: PickOptions): Promise<File[]> {
  const input = Object.assign(document.createElement('input'), {
    type: 'file',
    hidden: true,
    accept: contentTypes.join(','),
    multiple: mode === 'files',
    webkitdirectory: mode === 'directory',
  });
  // Safari fires no event for an input outside the document.
  document.body.append(input);
  return new Promise((resolve) => {
    input.onchange = input.oncancel = () => {
      resolve(Array.from(input.files ?? []));
      input.remove();
    };
    input.click();
  });
}

export async function pickFiles(options: PickOptions): Promise<PickedFile[]> {
  const pickedFiles: PickedFile[] = [];
  for (const file of await showFileDialog(options)) {
    // The first read of File.size is a synchronous call to the file system.
    pickedFiles.push(openBrowserFile(file));
    await yieldToInput();
  }
  return pickedFiles;
}

/** A browser ends the access when it collects the File. */
export function releasePickedFiles(): void {}
