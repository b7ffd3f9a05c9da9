import { useFocusEffect } from '@react-navigation/native';
import MicOff from 'lucide-react-native/icons/mic-off';
import { useCallback, useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '../../components/IconButton.tsx';
import { createChunk, useChunk } from '../../services/chunks.ts';
import { useDictationStatusQuery } from '../../services/dictationService.ts';
import { subscribeToMicrophoneDenial } from '../../services/platform/microphone';
import { showInfoToast } from '../../utils/toasts.ts';
import { findDictation, useDictationStore } from './dictationStore.ts';
import type { RecordButtonProps } from './RecordButton.tsx';

const recorderChunk = createChunk(() => import('./RecordButton.tsx'), {
  isForReading: true,
});

/** Hidden while access to the microphone is denied. */
export function DictationButton({
  caseId,
  onStop,
}: RecordButtonProps): ReactNode {
  const { t } = useTranslation();
  const isDenied = useDictationStore((state) => state.isMicrophoneDenied);
  const { exports: recorder } = useChunk(recorderChunk);
  const status = useDictationStatusQuery().data;
  useEffect(
    () =>
      subscribeToMicrophoneDenial((isMicrophoneDenied) =>
        useDictationStore.setState({ isMicrophoneDenied }),
      ),
    [],
  );
  // What is said on the next screen may concern another patient.
  useFocusEffect(
    useCallback(
      () => () => void findDictation(caseId)?.stopRecording(),
      [caseId],
    ),
  );

  if (isDenied) return null;
  if (status?.isConfigured !== false)
    return (
      <View style={styles.slot}>
        {recorder && <recorder.RecordButton caseId={caseId} onStop={onStop} />}
      </View>
    );
  const message = t('errors.dictation_not_configured');
  return (
    <IconButton
      icon={MicOff}
      label={message}
      onPress={() => showInfoToast(message)}
    />
  );
}

const styles = StyleSheet.create({ slot: { width: 48, height: 48 } });
