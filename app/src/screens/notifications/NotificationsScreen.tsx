import { useNavigation } from '@react-navigation/native';
import type { NotificationKind } from '@sagitta/core/notifications/schemas.ts';
import type { LucideIcon } from 'lucide-react-native';
import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import BellOff from 'lucide-react-native/icons/bell-off';
import CheckCheck from 'lucide-react-native/icons/check-check';
import FileCheck from 'lucide-react-native/icons/file-check';
import FileClock from 'lucide-react-native/icons/file-clock';
import FilePlus from 'lucide-react-native/icons/file-plus';
import FileX from 'lucide-react-native/icons/file-x';
import Hourglass from 'lucide-react-native/icons/hourglass';
import ImagePlus from 'lucide-react-native/icons/image-plus';
import Siren from 'lucide-react-native/icons/siren';
import UserCheck from 'lucide-react-native/icons/user-check';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { PRIORITY_TONES } from '../../components/cases/CaseChips.tsx';
import { Chip } from '../../components/Chip.tsx';
import { IconButton } from '../../components/IconButton.tsx';
import { ListRow } from '../../components/ListRow.tsx';
import { PagedList } from '../../components/lists/PagedList.tsx';
import { Screen } from '../../components/screen/Screen.tsx';
import { EmptyState } from '../../components/states/EmptyState.tsx';
import { Text } from '../../components/Text.tsx';
import {
  useMarkNotificationsReadMutation,
  useNotificationsQuery,
  useUnreadNotificationCount,
} from '../../services/notificationService.ts';
import {
  formatPatientReference,
  formatStudyName,
  joinLabels,
} from '../../utils/caseLabels.ts';
import { formatDateTime } from '../../utils/dateFormats.ts';

const KIND_ICONS: Record<NotificationKind, LucideIcon> = {
  new: UserCheck,
  urgent: Siren,
  pending: Hourglass,
  images_added: ImagePlus,
  preliminary_signed: FileClock,
  final_signed: FileCheck,
  addendum_signed: FilePlus,
  entered_in_error: FileX,
  message: MessageCircle,
  critical_result: TriangleAlert,
  findings_changed: TriangleAlert,
  critical_escalated: TriangleAlert,
  overdue: AlarmClock,
  stat_upload_stalled: CloudOff,
  stat_not_started: Siren,
};

export function NotificationsScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const notificationsQuery = useNotificationsQuery();
  const unreadCount = useUnreadNotificationCount();
  const { mutate: markRead } = useMarkNotificationsReadMutation();
  return (
    <Screen
      title={t('notifications.title')}
      scrolls={false}
      actions={
        <IconButton
          icon={CheckCheck}
          label={t('notifications.markAllRead')}
          disabled={unreadCount === 0}
          onPress={() => markRead({ body: {} })}
        />
      }>
      <PagedList
        label={t('notifications.title')}
        query={notificationsQuery}
        emptyState={
          <EmptyState icon={BellOff} message={t('notifications.empty')} />
        }
        renderRow={(item) => (
          <ListRow
            icon={KIND_ICONS[item.kind]}
            iconTone={item.read ? 'neutral' : PRIORITY_TONES[item.priority]}
            title={t(`notifications.kinds.${item.kind}`, {
              priority: t(`priority.${item.priority}`),
            })}
            caption={joinLabels(
              formatStudyName(item),
              formatPatientReference(item.patient),
            )}
            trailing={
              item.read ? undefined : (
                <Chip label={t('notifications.unread')} tone="accent" />
              )
            }
            onPress={() => {
              if (!item.read) markRead({ body: { id: item.id } });
              navigation.navigate('Case', { caseId: item.caseId });
            }}>
            <Text variant="caption" color="secondary">
              {formatDateTime(item.createdAt)}
            </Text>
          </ListRow>
        )}
      />
    </Screen>
  );
}
