import { useFocusEffect } from '@react-navigation/native';
import Mic from 'lucide-react-native/icons/mic';
import MicOff from 'lucide-react-native/icons/mic-off';
import Square from 'lucide-react-native/icons/square';
import {
  useCallback,
  useEffect,
  useSyncExternalStore,
  type ReactNode,
} from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { IconButton } from '../../components/IconButton.tsx';
import { Touchable } from '../../components/Touchable.tsx';
import { useTheme } from '../../constants/theme.ts';
import { radii } from '../../constants/tokens.ts';
import { useDictationStatusQuery } from '../../services/dictationService.ts';
import { subscribeToMicrophoneDenial } from '../../services/platform/microphone';
import { showInfoToast } from '../../utils/toasts.ts';
import {
  findDictation,
  startDictation,
  useDictation,
  useDictationStore,
} from './dictationStore.ts';
import { useTranscriber } from './useTranscriber';

interface DictationButtonProps {
  caseId: string;
  onStop: () => void;
}

/** Hidden while access to the microphone is denied. */
export function DictationButton({
  caseId,
  onStop,
}: DictationButtonProps): ReactNode {
  const { t } = useTranslation();
  const isDenied = useDictationStore((state) => state.isMicrophoneDenied);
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
    return <RecordButton caseId={caseId} onStop={onStop} />;
  const message = t('errors.dictation_not_configured');
  return (
    <IconButton
      icon={MicOff}
      label={message}
      onPress={() => showInfoToast(message)}
    />
  );
}

const subscribeToNothing = () => (): void => undefined;

function RecordButton({ caseId, onStop }: DictationButtonProps): ReactNode {
  const { t } = useTranslation();
  const theme = useTheme();
  const transcriber = useTranscriber();
  const dictation = useDictation(caseId);
  const phase = useSyncExternalStore(
    dictation?.store.subscribe ?? subscribeToNothing,
    () => dictation?.store.getState().phase,
  );
  const isRecording = phase === 'recording';
  return (
    <Touchable
      aria-label={t(isRecording ? 'dictation.stop' : 'dictation.start')}
      disabled={phase === 'transcribing' || phase === 'failed'}
      hoverStyle={styles.hovered}
      style={[
        styles.circle,
        isRecording
          ? {
              backgroundColor: theme.destructiveFill,
              boxShadow: `0 0 0 4px ${theme.tints.error}`,
            }
          : {
              backgroundColor: theme.fills.accent,
              boxShadow: theme.accentGlow,
            },
      ]}
      onPress={() => {
        if (!isRecording) return startDictation(transcriber, caseId);
        void dictation?.stopRecording();
        onStop();
      }}>
      {isRecording ? (
        <Square
          size={16}
          color={theme.text.onDestructive}
          fill={theme.text.onDestructive}
        />
      ) : (
        <Mic size={22} color={theme.text.onAccent} />
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  circle: {
    width: 48,
    height: 48,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
  },
  hovered: { opacity: 0.9 },
});
