import { useFocusEffect } from '@react-navigation/native';
import type { CaseNotification } from '@sagitta/core/notifications/schemas.ts';
import BellOff from 'lucide-react-native/icons/bell-off';
import CheckCheck from 'lucide-react-native/icons/check-check';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../components/IconButton.tsx';
import { PagedList } from '../../components/lists/PagedList.tsx';
import { Screen } from '../../components/screen/Screen.tsx';
import { EmptyState } from '../../components/states/EmptyState.tsx';
import { SECTION_ICONS } from '../../navigation/sections.ts';
import {
  markNotificationsRead,
  useNotificationsQuery,
  useUnreadAlerts,
} from '../../services/notificationService.ts';
import { openAlert } from '../../store/alertStore.ts';
import { useMember } from '../../store/memberContext.ts';
import { hideAlertToast } from '../../utils/toasts.ts';
import { AlertRow } from './AlertRow.tsx';
import { formatAlertSubject } from './formatAlertSubject.ts';
import { OtherTenantAlerts } from './OtherTenantAlerts.tsx';
import { PermissionPrompt } from './PermissionPrompt.tsx';
import { useAlertColumns } from './useAlertColumns.tsx';

export function NotificationsScreen(): ReactNode {
  const { t } = useTranslation();
  const { tenantId } = useMember();
  const notificationsQuery = useNotificationsQuery();
  const unreadAlerts = useUnreadAlerts() ?? [];
  const columns = useAlertColumns();
  useFocusEffect(hideAlertToast);

  function openNotification(notification: CaseNotification): void {
    openAlert({ ...notification, tenantId, notificationId: notification.id });
  }

  function markAllRead(): void {
    for (const id of new Set(unreadAlerts.map((alert) => alert.tenantId))) {
      markNotificationsRead(id);
    }
  }

  return (
    <Screen
      title={t('sections.Notifications')}
      icon={SECTION_ICONS.Notifications}
      width="full"
      scrolls={false}
      actions={
        <IconButton
          icon={CheckCheck}
          label={t('notifications.markAllRead')}
          disabled={unreadAlerts.length === 0}
          onPress={markAllRead}
        />
      }>
      <PagedList
        label={t('notifications.title')}
        query={notificationsQuery}
        table={{ columns, onRowPress: openNotification }}
        header={
          <>
            <PermissionPrompt />
            <OtherTenantAlerts
              alerts={unreadAlerts.filter(
                (alert) => alert.tenantId !== tenantId,
              )}
            />
          </>
        }
        emptyState={
          <EmptyState icon={BellOff} message={t('notifications.empty')} />
        }
        renderRow={(item) => (
          <AlertRow
            alert={item}
            caption={formatAlertSubject(item)}
            onPress={() => openNotification(item)}
          />
        )}
      />
    </Screen>
  );
}
