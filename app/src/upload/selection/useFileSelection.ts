import i18next from 'i18next';
import { useEffect, useMemo, useRef, useState } from 'react';
import { showErrorToast, showInfoToast } from '../../utils/toasts.ts';
import { retainPickedFiles } from '../files/retainPickedFiles.ts';
import type { PickedFile } from '../files/SourceFile.ts';
import { MAX_SELECTION_FILES } from '../limits.ts';
import {
  groupStudies,
  type SelectedStudy,
  type Selection,
} from './groupStudies.ts';
import { scanFiles, type ScanProgress } from './scanFiles.ts';
import type { ScannedFile } from './scannedFiles.ts';

export interface FileSelection extends Selection {
  /** Null unless headers are being read. */
  scanProgress: ScanProgress | null;
  addFiles: (pickedFiles: Promise<PickedFile[]>) => void;
  removeStudy: (study: SelectedStudy) => void;
  cancelScan: () => void;
  clearSelection: () => void;
}

const PROGRESS_INTERVAL_MS = 150;

/** The files on the Upload screen. Each pick or drop adds to them. */
export function useFileSelection(): FileSelection {
  const [files, setFiles] = useState<ScannedFile[]>([]);
  const [startedFiles, setStartedFiles] = useState(
    () => new Set<ScannedFile>(),
  );
  const [scanProgress, setScanProgress] = useState<ScanProgress | null>(null);
  const controllerRef = useRef<AbortController>(null);
  const lastScanRef = useRef<Promise<void>>(null);

  useEffect(retainPickedFiles, []);
  useEffect(() => () => controllerRef.current?.abort(), []);

  async function scanAndAddFiles(
    pickedFiles: PickedFile[],
    signal: AbortSignal,
  ): Promise<void> {
    if (signal.aborted || pickedFiles.length === 0) return;
    if (pickedFiles.length > MAX_SELECTION_FILES) {
      return showInfoToast(i18next.t('upload.tooManyFiles'));
    }
    let reportTime = -Infinity;
    const reportProgress = (progress: ScanProgress): void => {
      if (
        signal.aborted ||
        performance.now() - reportTime < PROGRESS_INTERVAL_MS
      )
        return;
      reportTime = performance.now();
      setScanProgress(progress);
    };
    reportProgress({ scannedCount: 0, fileCount: pickedFiles.length });
    try {
      const scannedFiles = await scanFiles(pickedFiles, reportProgress, signal);
      if (!signal.aborted)
        setFiles((previous) => previous.concat(scannedFiles));
    } finally {
      setScanProgress(null);
    }
  }

  function cancelScan(): void {
    controllerRef.current?.abort();
    controllerRef.current = null;
    setScanProgress(null);
  }

  return {
    ...useMemo(() => groupStudies(files, startedFiles), [files, startedFiles]),
    scanProgress,
    addFiles(pendingFiles) {
      const { signal } = (controllerRef.current ??= new AbortController());
      pendingFiles.then((pickedFiles) => {
        lastScanRef.current = Promise.resolve(lastScanRef.current)
          .then(() => scanAndAddFiles(pickedFiles, signal))
          .catch(showErrorToast);
      }, showErrorToast);
    },
    removeStudy: (study) =>
      setStartedFiles((previous) => new Set([...previous, ...study.files])),
    cancelScan,
    clearSelection() {
      cancelScan();
      setFiles([]);
    },
  };
}
