import type { SessionSummary } from '@sagitta/core/auth/schemas.ts';
import LogOut from 'lucide-react-native/icons/log-out';
import Monitor from 'lucide-react-native/icons/monitor';
import MonitorSmartphone from 'lucide-react-native/icons/monitor-smartphone';
import Smartphone from 'lucide-react-native/icons/smartphone';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip } from '../../components/Chip.tsx';
import { IconButton } from '../../components/IconButton.tsx';
import { Column, Row } from '../../components/Layout.tsx';
import { ListRow } from '../../components/ListRow.tsx';
import { Screen } from '../../components/screen/Screen.tsx';
import { QueryContent } from '../../components/states/QueryContent.tsx';
import { CardSkeletons } from '../../components/states/Skeleton.tsx';
import { Text } from '../../components/Text.tsx';
import {
  useRevokeSessionMutation,
  useSessionsQuery,
} from '../../services/profileService.ts';
import { requestConfirmation } from '../../store/confirmationStore.ts';
import { formatDateTime } from '../../utils/dateFormats.ts';

export function DevicesScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen title={t('devices.title')} icon={MonitorSmartphone} width="form">
      <QueryContent
        query={useSessionsQuery()}
        skeleton={<CardSkeletons count={2} minHeight={88} />}>
        {({ items }) => (
          <Column gap="sm">
            {items.map((session) => (
              <DeviceRow key={session.id} session={session} />
            ))}
          </Column>
        )}
      </QueryContent>
      <Text variant="caption" color="secondary">
        {t('devices.note')}
      </Text>
    </Screen>
  );
}

function DeviceRow({ session }: { session: SessionSummary }): ReactNode {
  const { t } = useTranslation();
  const mutation = useRevokeSessionMutation();
  const name = session.deviceName || t('devices.unknown');

  async function confirmRevocation(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('devices.revokeTitle'),
      message: t('devices.revokeMessage', { name }),
      confirmLabel: t('devices.revokeConfirm'),
      isDestructive: true,
    });
    if (isConfirmed) mutation.mutate({ params: { id: session.id } });
  }

  return (
    <ListRow
      icon={session.isMobile ? Smartphone : Monitor}
      iconTone={session.isCurrent ? 'accent' : 'neutral'}
      title={name}
      caption={t('devices.signedInAt', {
        time: formatDateTime(session.createdAt),
      })}
      action={
        !session.isCurrent && (
          <IconButton
            icon={LogOut}
            label={t('devices.revoke', { name })}
            disabled={mutation.isPending}
            onPress={() => void confirmRevocation()}
          />
        )
      }>
      {session.isCurrent ? (
        <Row>
          <Chip tone="accent" label={t('devices.current')} />
        </Row>
      ) : (
        <Text variant="caption" color="secondary">
          {t('devices.lastActiveAt', {
            time: formatDateTime(session.lastActiveAt),
          })}
        </Text>
      )}
      {session.receivesPush && (
        <Text variant="caption" color="secondary">
          {t('notifications.deviceReceivesPush')}
        </Text>
      )}
    </ListRow>
  );
}
