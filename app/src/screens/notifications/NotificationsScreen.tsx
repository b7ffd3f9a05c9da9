import { useFocusEffect } from '@react-navigation/native';
import { parsePersonNames } from '@sagitta/core/dicom/personNames.ts';
import type { CaseNotification } from '@sagitta/core/notifications/schemas.ts';
import { formatInitials } from '@sagitta/core/patients/names.ts';
import BellOff from 'lucide-react-native/icons/bell-off';
import CheckCheck from 'lucide-react-native/icons/check-check';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../components/IconButton.tsx';
import { PagedList } from '../../components/lists/PagedList.tsx';
import { Screen } from '../../components/screen/Screen.tsx';
import { EmptyState } from '../../components/states/EmptyState.tsx';
import {
  markNotificationsRead,
  useNotificationsQuery,
  useUnreadAlerts,
} from '../../services/notificationService.ts';
import { openAlert } from '../../store/alertStore.ts';
import { useMember } from '../../store/memberContext.ts';
import {
  formatPatientReference,
  formatStudyName,
  joinLabels,
} from '../../utils/caseLabels.ts';
import { hideAlarmToast } from '../../utils/toasts.ts';
import { AlertRow } from './AlertRow.tsx';
import { OtherTenantAlerts } from './OtherTenantAlerts.tsx';
import { PermissionPrompt } from './PermissionPrompt.tsx';

function formatSubject(notification: CaseNotification): string {
  const { patient, modality, bodyPart, filePatientName } = notification;
  const [name] = parsePersonNames(filePatientName ?? '');
  return patient && modality && bodyPart
    ? joinLabels(
        formatStudyName({ modality, bodyPart }),
        formatPatientReference(patient),
      )
    : joinLabels(
        name &&
          formatInitials({
            firstName: name.givenName,
            lastName: name.familyName,
          }),
        notification.locationName,
      );
}

export function NotificationsScreen(): ReactNode {
  const { t } = useTranslation();
  const { tenantId } = useMember();
  const notificationsQuery = useNotificationsQuery();
  const unreadAlerts = useUnreadAlerts() ?? [];
  useFocusEffect(hideAlarmToast);

  function markAllRead(): void {
    for (const id of new Set(unreadAlerts.map((alert) => alert.tenantId))) {
      markNotificationsRead(id);
    }
  }

  return (
    <Screen
      title={t('sections.Notifications')}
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
            caption={formatSubject(item)}
            onPress={() =>
              openAlert({
                tenantId,
                caseId: item.caseId,
                studyReviewId: item.studyReviewId,
                notificationId: item.id,
              })
            }
          />
        )}
      />
    </Screen>
  );
}
