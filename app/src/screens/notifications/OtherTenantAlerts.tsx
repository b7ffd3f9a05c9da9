import { isActiveAlarm } from '@sagitta/core/notifications/kinds.ts';
import type { UnreadAlert } from '@sagitta/core/notifications/schemas.ts';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '../../components/Button.tsx';
import { Column } from '../../components/Layout.tsx';
import { Section, SectionTitle } from '../../components/Section.tsx';
import { spacing } from '../../constants/tokens.ts';
import { openAlert } from '../../store/alertStore.ts';
import { useMember } from '../../store/memberContext.ts';
import { AlertRow } from './AlertRow.tsx';

const COLLAPSED_ROW_COUNT = 3;

/** Unread alerts of the user's other tenants, alarms first, above the open tenant's list. */
export function OtherTenantAlerts({
  alerts,
}: {
  alerts: UnreadAlert[];
}): ReactNode {
  const { t } = useTranslation();
  const { tenantName } = useMember();
  const [isExpanded, setIsExpanded] = useState(false);
  if (alerts.length === 0) return null;
  const visibleAlerts = [
    ...alerts.filter(isActiveAlarm),
    ...alerts.filter((alert) => !isActiveAlarm(alert)),
  ].slice(0, isExpanded ? undefined : COLLAPSED_ROW_COUNT);
  const hiddenCount = alerts.length - visibleAlerts.length;
  return (
    <Column gap="xl" style={styles.sections}>
      <Section title={t('notifications.otherTenants')}>
        {visibleAlerts.map((alert) => (
          <AlertRow
            key={alert.notificationId}
            alert={alert}
            caption={alert.tenantName}
            onPress={() => openAlert(alert)}
          />
        ))}
        {hiddenCount > 0 && (
          <Button
            isCompact
            variant="text"
            label={t('notifications.showMore', { hiddenCount })}
            onPress={() => setIsExpanded(true)}
          />
        )}
      </Section>
      <SectionTitle title={tenantName} />
    </Column>
  );
}

const styles = StyleSheet.create({
  sections: { marginBottom: spacing.sm },
});
