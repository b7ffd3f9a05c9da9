import Mic from 'lucide-react-native/icons/mic';
import Square from 'lucide-react-native/icons/square';
import { useSyncExternalStore, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Touchable } from '../../components/Touchable.tsx';
import { useTheme } from '../../constants/theme.ts';
import { radii } from '../../constants/tokens.ts';
import { startDictation, useDictation } from './dictationStore.ts';
import { useTranscriber } from './useTranscriber';

export interface RecordButtonProps {
  caseId: string;
  onStop: () => void;
}

const subscribeToNothing = () => (): void => undefined;

export function RecordButton({ caseId, onStop }: RecordButtonProps): ReactNode {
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
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
  },
  hovered: { opacity: 0.9 },
});
