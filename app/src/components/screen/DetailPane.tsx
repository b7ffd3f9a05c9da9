import type { LucideIcon } from 'lucide-react-native';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { useTheme } from '../../constants/theme.ts';
import { spacing } from '../../constants/tokens.ts';
import { IconButton } from '../IconButton.tsx';
import { IconTile } from '../IconTile.tsx';
import { Column, Row } from '../Layout.tsx';
import { Text } from '../Text.tsx';

interface DetailPaneProps {
  /** The accessible name, and the title until there is one. */
  label: string;
  title?: string;
  icon: LucideIcon;
  width: number;
  actions?: ReactNode;
  onClose: () => void;
  children: ReactNode;
}

/** A record beside its table, on a wide desktop. */
export function DetailPane({
  label,
  title = label,
  icon,
  width,
  actions,
  onClose,
  children,
}: DetailPaneProps): ReactNode {
  const { t } = useTranslation();
  const theme = useTheme();
  return (
    <SafeAreaView
      role="complementary"
      aria-label={label}
      edges={['top', 'right', 'bottom']}
      style={[
        styles.pane,
        {
          width,
          backgroundColor: theme.groupedCanvas,
          borderColor: theme.border,
        },
      ]}>
      <Row style={styles.header}>
        <IconTile icon={icon} size={32} />
        <Column grows>
          <Text
            role="heading"
            aria-level={2}
            variant="heading"
            numberOfLines={2}>
            {title}
          </Text>
        </Column>
        {actions}
        <IconButton
          isPlain
          icon={X}
          label={t('common.close')}
          onPress={onClose}
        />
      </Row>
      {children}
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  pane: { borderLeftWidth: 1 },
  header: { minHeight: 68, paddingLeft: spacing.xl, paddingRight: spacing.md },
});
