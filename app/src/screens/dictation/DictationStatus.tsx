import { MAX_RECORDING_MS } from '@sagitta/core/dictation/limits.ts';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import Trash from 'lucide-react-native/icons/trash';
import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { Button } from '../../components/Button.tsx';
import { Callout } from '../../components/Callout.tsx';
import { IconButton } from '../../components/IconButton.tsx';
import { Row } from '../../components/Layout.tsx';
import { Text } from '../../components/Text.tsx';
import { useTheme } from '../../constants/theme.ts';
import { radii, spacing } from '../../constants/tokens.ts';
import { requestConfirmation } from '../../store/confirmationStore.ts';
import { getErrorMessage } from '../../utils/errorMessages.ts';
import type { Dictation } from './Dictation.ts';
import { restoreDictation, useDictation } from './dictationStore.ts';
import { formatTimer } from './formatTimer.ts';

const BAR_WIDTH = 3;
const METER_HEIGHT = 28;

/** The timer and level meter, then the wait for the transcript, or its failure with a retry. */
export function DictationStatus({ caseId }: { caseId: string }): ReactNode {
  const dictation = useDictation(caseId);
  useEffect(() => void restoreDictation(caseId), [caseId]);
  return dictation && <StatusContent dictation={dictation} />;
}

function StatusContent({ dictation }: { dictation: Dictation }): ReactNode {
  const { t } = useTranslation();
  const theme = useTheme();
  const { phase, durationMs, levels, isStored, error } = useStore(
    dictation.store,
  );
  const duration = formatTimer(durationMs);

  async function discardRecording(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('dictation.discardTitle'),
      message: t('dictation.discardMessage'),
      confirmLabel: t('unsavedChanges.discard'),
      isDestructive: true,
    });
    if (isConfirmed) dictation.discardRecording();
  }
  const discardButton = (
    <IconButton
      icon={Trash}
      label={t('dictation.discard')}
      onPress={() => void discardRecording()}
    />
  );

  if (phase === 'failed') {
    return (
      <Callout
        tone="warning"
        title={t(isStored ? 'dictation.kept' : 'dictation.keptInMemory', {
          duration,
        })}
        message={error ? getErrorMessage(error) : undefined}>
        <Row justify="space-between">
          <Button
            isCompact
            variant="secondary"
            icon={RotateCw}
            label={t('common.retry')}
            onPress={() => void dictation.transcribeAudio()}
          />
          {discardButton}
        </Row>
      </Callout>
    );
  }
  return (
    <Row gap="md">
      {phase === 'recording' ? (
        <>
          <Row
            role="timer"
            style={[styles.pill, { backgroundColor: theme.tints.error }]}>
            <View
              style={[styles.dot, { backgroundColor: theme.fills.error }]}
            />
            <Text
              variant="label"
              style={
                styles.timer
              }>{`${duration} / ${formatTimer(MAX_RECORDING_MS)}`}</Text>
          </Row>
          <LevelMeter levels={levels} />
        </>
      ) : (
        <Row grows role="status" style={styles.progress}>
          <ActivityIndicator aria-hidden color={theme.text.accent} />
          <Text color="secondary">
            {phase === 'starting'
              ? t('dictation.starting')
              : t('dictation.transcribing', { duration })}
          </Text>
        </Row>
      )}
      {phase !== 'starting' && discardButton}
    </Row>
  );
}

function LevelMeter({ levels }: { levels: number[] }): ReactNode {
  const { t } = useTranslation();
  const theme = useTheme();
  return (
    <Row
      grows
      role="meter"
      aria-label={t('dictation.level')}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(Math.max(...levels) * 100)}
      justify="space-between"
      style={styles.meter}>
      {levels.map((level, index) => (
        <View
          key={index}
          style={[
            styles.bar,
            {
              height: Math.max(BAR_WIDTH, level * METER_HEIGHT),
              backgroundColor: theme.text.accent,
            },
          ]}
        />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  pill: {
    paddingHorizontal: spacing.md,
    paddingVertical: 6,
    borderRadius: radii.full,
  },
  dot: { width: 8, height: 8, borderRadius: radii.full },
  timer: { fontVariant: ['tabular-nums'] },
  progress: { minHeight: 44, paddingHorizontal: spacing.sm },
  meter: { gap: 0, height: METER_HEIGHT, overflow: 'hidden' },
  bar: { width: BAR_WIDTH, borderRadius: radii.full },
});
