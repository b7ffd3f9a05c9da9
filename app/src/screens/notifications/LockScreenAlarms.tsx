import { getAlertTitle } from '@sagitta/core/notifications/alertMessage.ts';
import { isActiveAlarm } from '@sagitta/core/notifications/kinds.ts';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Callout } from '../../components/Callout.tsx';
import { Column, Row } from '../../components/Layout.tsx';
import { Text } from '../../components/Text.tsx';
import { useUnreadAlerts } from '../../services/notificationService.ts';
import { useLanguage } from '../../store/preferencesStore.ts';
import { formatTime } from '../../utils/dateFormats.ts';

const MAX_ROW_COUNT = 3;

/** Unread STAT and critical alerts, without patient data. */
export function LockScreenAlarms(): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const alarms = useUnreadAlerts()?.filter(isActiveAlarm) ?? [];
  if (alarms.length === 0) return null;
  const hiddenCount = alarms.length - MAX_ROW_COUNT;
  return (
    <Callout tone="error" title={t('notifications.lockTitle')}>
      {alarms.slice(0, MAX_ROW_COUNT).map((alarm) => (
        <Row key={alarm.notificationId} gap="sm">
          <Column grows>
            <Text>{getAlertTitle(alarm, language)}</Text>
          </Column>
          <Text variant="caption">{formatTime(alarm.createdAt)}</Text>
        </Row>
      ))}
      {hiddenCount > 0 && (
        <Text variant="caption">
          {t('notifications.andMore', { hiddenCount })}
        </Text>
      )}
    </Callout>
  );
}
