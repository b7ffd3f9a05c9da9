import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '../../../components/Button.tsx';
import { Column } from '../../../components/Layout.tsx';
import { Text } from '../../../components/Text.tsx';
import { darkTheme } from '../../../constants/theme.ts';
import { radii, spacing } from '../../../constants/tokens.ts';

/** A message over a viewport, which still takes gestures around it. */
export function ViewportNotice({
  message,
  onRetry,
}: {
  message: string;
  onRetry?: () => void;
}): ReactNode {
  const { t } = useTranslation();
  return (
    <Column
      align="center"
      justify="center"
      style={[StyleSheet.absoluteFill, styles.layer]}>
      <Column
        role={onRetry && 'alert'}
        gap="md"
        align="center"
        style={styles.card}>
        <Column style={styles.messageBox}>
          <Text variant="caption" align="center" style={styles.message}>
            {message}
          </Text>
        </Column>
        {onRetry && (
          <Button isCompact label={t('common.retry')} onPress={onRetry} />
        )}
      </Column>
    </Column>
  );
}

const styles = StyleSheet.create({
  layer: { padding: spacing.xl, pointerEvents: 'box-none' },
  card: {
    maxWidth: 320,
    padding: spacing.md,
    borderRadius: radii.lg,
    backgroundColor: darkTheme.backdrop,
    pointerEvents: 'box-none',
  },
  messageBox: { pointerEvents: 'none' },
  message: { color: darkTheme.text.primary },
});
