import { useNavigation } from '@react-navigation/native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Column } from '../../../components/Layout.tsx';
import { ProgressBar } from '../../../components/ProgressBar.tsx';
import { Text } from '../../../components/Text.tsx';
import { Touchable } from '../../../components/Touchable.tsx';
import { useTheme } from '../../../constants/theme.ts';
import { MIN_TOUCH_SIZE, spacing } from '../../../constants/tokens.ts';
import {
  isUploadRunning,
  isUploadUnfinished,
  useUploads,
} from '../../../store/uploadStore.ts';
import { computeSentFraction } from './uploadLabels.ts';

/** The queue's state in the app's shell, while an upload of this tenant is unfinished. */
export function UploadIndicator({
  placement,
}: {
  placement: 'tabBar' | 'rail';
}): ReactNode {
  const { t } = useTranslation();
  const theme = useTheme();
  const navigation = useNavigation();
  const uploads = useUploads().filter(isUploadUnfinished);
  if (uploads.length === 0) return null;

  const fraction = computeSentFraction(uploads);
  const isRunning = uploads.every(isUploadRunning);
  const isSending =
    isRunning && uploads.some(({ phase }) => phase === 'sending');
  const tone = isSending ? 'accent' : 'warning';
  const Icon = isRunning ? CloudUpload : CircleAlert;
  const label = isSending
    ? t('upload.indicator.sending', { percent: Math.floor(100 * fraction) })
    : t(
        isRunning
          ? 'upload.indicator.reconnecting'
          : 'upload.indicator.attention',
      );
  const isInRail = placement === 'rail';
  return (
    <Touchable
      aria-label={label}
      onPress={() => navigation.navigate('UploadQueue')}
      style={[
        styles.indicator,
        styles[placement],
        { backgroundColor: theme.canvas, borderColor: theme.border },
      ]}>
      <Icon size={20} color={theme.text[tone]} />
      <Text variant={isInRail ? 'tab' : 'label'} color={tone} align="center">
        {label}
      </Text>
      <Column grows={!isInRail} style={isInRail && styles.railBar}>
        <ProgressBar
          label={t('upload.queueTitle')}
          fraction={fraction}
          tone={tone}
          height={4}
        />
      </Column>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  indicator: {
    alignItems: 'center',
    minHeight: MIN_TOUCH_SIZE,
    borderTopWidth: 1,
    outlineOffset: -2,
  },
  tabBar: {
    flexDirection: 'row',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
  },
  rail: {
    gap: 6,
    width: 96,
    paddingHorizontal: spacing.xs,
    paddingVertical: spacing.md,
  },
  railBar: { width: 64 },
});
