import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent, useState } from 'react';
import { useSessionStore } from '../../store/sessionStore.ts';
import { readDroppedFiles } from './readDroppedFiles.ts';
import type { DropHandler } from './useFileDrop.ts';

/** The whole window takes the drop, because the browser would open a file that misses its target. */
export function useFileDrop(onDrop: DropHandler): boolean {
  const isFocused = useIsFocused();
  const [isDragging, setIsDragging] = useState(false);

  const handleDragEvent = useEffectEvent((event: DragEvent) => {
    if (!event.dataTransfer?.types.includes('Files')) return;
    event.preventDefault();
    setIsDragging(event.type === 'dragover' || event.relatedTarget !== null);
    if (event.type === 'drop' && !useSessionStore.getState().isLocked) {
      onDrop(readDroppedFiles(event.dataTransfer));
    }
  });

  useEffect(() => {
    if (!isFocused) return;
    const controller = new AbortController();
    for (const type of ['dragover', 'dragleave', 'drop'] as const) {
      window.addEventListener(type, (event) => handleDragEvent(event), {
        signal: controller.signal,
      });
    }
    return () => controller.abort();
  }, [isFocused]);

  return isDragging;
}
