import type { PickedFile } from './SourceFile.ts';

export type DropHandler = (files: Promise<PickedFile[]>) => void;

/** Returns whether files are being dragged over the screen, which never happens on a phone. */
export function useFileDrop(_onDrop: DropHandler): boolean {
  return false;
}
