import type { LucideIcon } from 'lucide-react-native';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { Tone } from '../../constants/theme.ts';
import { MIN_TOUCH_SIZE, spacing } from '../../constants/tokens.ts';
import { IconButton } from '../IconButton.tsx';
import { IconTile } from '../IconTile.tsx';
import { Row } from '../Layout.tsx';
import { Text } from '../Text.tsx';

export interface OverlayHeaderProps {
  title: string;
  icon?: LucideIcon;
  iconTone?: Tone;
  onDismiss?: () => void;
}

export function OverlayHeader({
  title,
  icon,
  iconTone,
  onDismiss,
}: OverlayHeaderProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Row gap="md" style={styles.header}>
      {icon && <IconTile icon={icon} tone={iconTone} size={40} />}
      <Text
        role="heading"
        aria-level={2}
        variant="heading"
        style={styles.title}>
        {title}
      </Text>
      {onDismiss && (
        <IconButton
          isPlain
          icon={X}
          label={t('common.close')}
          onPress={onDismiss}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { minHeight: MIN_TOUCH_SIZE, marginRight: -spacing.sm },
  title: { flex: 1 },
});
