import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useTheme } from '../../constants/theme.ts';
import { spacing } from '../../constants/tokens.ts';
import { useIsOffline } from '../../services/offline/useIsOffline.ts';
import { Row } from '../Layout.tsx';
import { Text } from '../Text.tsx';

export function OfflineBanner(): ReactNode {
  const { t } = useTranslation();
  const theme = useTheme();
  if (!useIsOffline()) return null;
  return (
    <Row
      role="status"
      justify="center"
      style={[styles.banner, { backgroundColor: theme.tints.warning }]}>
      <WifiOff size={16} color={theme.text.warning} />
      <Text variant="label" color="warning">
        {t('common.offline')}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  banner: { paddingVertical: spacing.sm, paddingHorizontal: spacing.lg },
});
