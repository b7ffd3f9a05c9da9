import {
  addendumFieldsSchema,
  type Addendum,
} from '@sagitta/core/reports/schemas.ts';
import { randomUUID } from 'expo-crypto';
import { useEffect, useEffectEvent, useState } from 'react';
import { showErrorToast } from '../../../utils/toasts.ts';
import { createLocalRecordStore } from './localRecords.ts';

export interface LocalAddendum {
  editorId: string;
  storedAt: number;
  text: string;
}

/**
 * Keeps an unsigned addendum on the device. `onRecover` gets what earlier editors
 * left. Returns the function that stores the current text; an empty one removes it.
 */
export function useAddendumDraft(
  caseId: string,
  signedAddenda: Addendum[],
  onRecover: (text: string) => string,
): (text: string) => void {
  const [editorId] = useState(randomUUID);
  const [records] = useState(() =>
    createLocalRecordStore<LocalAddendum>('addendum', caseId),
  );

  function storeText(text: string): Promise<void> {
    return text
      ? records.writeRecord({ editorId, text, storedAt: Date.now() })
      : records.removeRecord(editorId);
  }

  const recoverRecords = useEffectEvent(async (allRecords: LocalAddendum[]) => {
    const otherRecords = allRecords.filter(
      (record) => record.editorId !== editorId,
    );
    const unsignedTexts = otherRecords
      .map((record) => record.text)
      .filter((text) => {
        const storedText = addendumFieldsSchema.shape.text.safeParse(text).data;
        return !signedAddenda.some((addendum) => addendum.text === storedText);
      });
    if (unsignedTexts.length > 0) {
      await storeText(onRecover([...new Set(unsignedTexts)].join('\n\n')));
    }
    for (const record of otherRecords)
      await records.removeRecord(record.editorId);
  });

  useEffect(() => {
    let isMounted = true;
    records
      .listRecords()
      .then((allRecords) =>
        isMounted ? recoverRecords(allRecords) : undefined,
      )
      .catch(showErrorToast);
    return () => {
      isMounted = false;
    };
  }, [records]);

  return (text) => void storeText(text).catch(showErrorToast);
}
