import { getAlertTitle } from '@sagitta/core/notifications/alertMessage.ts';
import type { AlertSubject } from '@sagitta/core/notifications/kinds.ts';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { PriorityChip } from '../../components/cases/CaseChips.tsx';
import { Chip } from '../../components/Chip.tsx';
import { Row } from '../../components/Layout.tsx';
import { ListRow } from '../../components/ListRow.tsx';
import { Text } from '../../components/Text.tsx';
import { spacing } from '../../constants/tokens.ts';
import { usePreferencesStore } from '../../store/preferencesStore.ts';
import { formatDateTime } from '../../utils/dateFormats.ts';
import { ALERT_ICONS, getAlertTone } from './alertAppearance.ts';

interface AlertRowProps {
  alert: AlertSubject & { createdAt: string; read?: boolean };
  caption?: string;
  onPress?: () => void;
}

export function AlertRow({
  alert,
  caption,
  onPress,
}: AlertRowProps): ReactNode {
  const { t } = useTranslation();
  const language = usePreferencesStore((preferences) => preferences.language);
  // The other kinds' titles name the priority.
  const hasPriorityChip =
    alert.priority !== 'routine' && !/^(urgent|stat_)/.test(alert.kind);
  return (
    <ListRow
      showsFullText
      icon={ALERT_ICONS[alert.kind]}
      iconTone={getAlertTone(alert)}
      title={getAlertTitle(alert, language)}
      caption={caption}
      onPress={onPress}>
      <Row wraps style={styles.details}>
        <Text variant="caption" color="secondary">
          {formatDateTime(alert.createdAt)}
        </Text>
        <Row wraps gap="xs">
          {hasPriorityChip && <PriorityChip priority={alert.priority} />}
          {alert.read === false && (
            <Chip label={t('notifications.unread')} tone="accent" />
          )}
        </Row>
      </Row>
    </ListRow>
  );
}

const styles = StyleSheet.create({
  details: { rowGap: spacing.xs },
});
