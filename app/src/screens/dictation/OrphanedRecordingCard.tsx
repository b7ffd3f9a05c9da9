import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { Button } from '../../components/Button.tsx';
import { Callout } from '../../components/Callout.tsx';
import { Text } from '../../components/Text.tsx';
import { getErrorMessage } from '../../utils/errorMessages.ts';
import { UnsentWorkCard } from '../report/UnsentWorkCard.tsx';
import type { Dictation } from './Dictation.ts';
import { formatTimer } from './formatTimer.ts';

/** A recording whose report the user can no longer edit. Its transcript is shown instead of inserted. */
export function OrphanedRecordingCard({
  dictation,
  caseName,
}: {
  dictation: Dictation;
  caseName: string | undefined;
}): ReactNode {
  const { t } = useTranslation();
  const { durationMs, isStored } = useStore(dictation.store);
  const transcription = useMutation({
    mutationFn: () => dictation.fetchTranscript(),
  });
  return (
    <UnsentWorkCard
      title={t(isStored ? 'dictation.kept' : 'dictation.keptInMemory', {
        duration: formatTimer(durationMs),
      })}
      caption={caseName}
      text={transcription.data}
      onDiscard={() => dictation.discardRecording()}>
      {transcription.error && (
        <Callout
          tone="warning"
          message={getErrorMessage(transcription.error)}
        />
      )}
      {transcription.isSuccess ? (
        <Text selectable variant="note">
          {transcription.data}
        </Text>
      ) : (
        <Button
          isCompact
          variant="tinted"
          label={t('dictation.showTranscript')}
          isBusy={transcription.isPending}
          onPress={() => transcription.mutate()}
        />
      )}
    </UnsentWorkCard>
  );
}
