import { getAlertTitle } from '@sagitta/core/notifications/alertMessage.ts';
import type { CaseNotification } from '@sagitta/core/notifications/schemas.ts';
import { useTranslation } from 'react-i18next';
import { PriorityChip } from '../../components/cases/CaseChips.tsx';
import { Chip } from '../../components/Chip.tsx';
import { IconTile } from '../../components/IconTile.tsx';
import { Row } from '../../components/Layout.tsx';
import type { TableColumn } from '../../components/lists/Table.tsx';
import { Text } from '../../components/Text.tsx';
import { useLanguage } from '../../store/preferencesStore.ts';
import { formatDateTime } from '../../utils/dateFormats.ts';
import { ALERT_ICONS, getAlertTone } from './alertAppearance.ts';
import { formatAlertSubject } from './formatAlertSubject.ts';

export function useAlertColumns(): TableColumn<CaseNotification>[] {
  const { t } = useTranslation();
  const language = useLanguage();
  return [
    {
      title: t('notifications.alert'),
      flex: 1.4,
      renderCell: (alert) => (
        <Row grows gap="md">
          <IconTile
            icon={ALERT_ICONS[alert.kind]}
            tone={getAlertTone(alert)}
            size={32}
          />
          <Text variant={alert.read ? 'cell' : 'cellStrong'}>
            {getAlertTitle(alert, language)}
          </Text>
        </Row>
      ),
    },
    {
      title: t('notifications.subject'),
      flex: 1.2,
      renderCell: formatAlertSubject,
    },
    {
      title: t('caseFields.priority'),
      width: 80,
      renderCell: ({ priority }) =>
        priority !== 'routine' && <PriorityChip priority={priority} />,
    },
    {
      title: t('audit.time'),
      width: 170,
      renderCell: ({ createdAt }) => formatDateTime(createdAt),
    },
    {
      title: t('caseFields.status'),
      width: 80,
      renderCell: ({ read }) =>
        !read && <Chip label={t('notifications.unread')} tone="accent" />,
    },
  ];
}
