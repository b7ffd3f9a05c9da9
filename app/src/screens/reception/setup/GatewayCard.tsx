import type { Gateway } from '@sagitta/core/reception/schemas.ts';
import { MINUTE_MS } from '@sagitta/core/time/durations.ts';
import Router from 'lucide-react-native/icons/router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button.tsx';
import { Callout } from '../../../components/Callout.tsx';
import { Card } from '../../../components/Card.tsx';
import { Chip } from '../../../components/Chip.tsx';
import { DetailList } from '../../../components/DetailList.tsx';
import { IconTile } from '../../../components/IconTile.tsx';
import { Column, Row } from '../../../components/Layout.tsx';
import { SettingsGroup } from '../../../components/SettingsGroup.tsx';
import { Sheet } from '../../../components/Sheet.tsx';
import { Text } from '../../../components/Text.tsx';
import type { Tone } from '../../../constants/theme.ts';
import { joinLabels } from '../../../utils/caseLabels.ts';
import { formatDateTime, formatDuration } from '../../../utils/dateFormats.ts';
import { useCurrentTime } from '../../../utils/useCurrentTime.ts';
import { CopyRow } from './CopyRow.tsx';

const STATUS_TONES: Record<Gateway['status'], Tone> = {
  online: 'success',
  stalled: 'warning',
  orthanc_unreachable: 'warning',
  offline: 'error',
};

export function GatewayStatusChip({
  status,
}: Pick<Gateway, 'status'>): ReactNode {
  const { t } = useTranslation();
  return (
    <Chip
      label={t(`reception.gateway.statuses.${status}`)}
      tone={STATUS_TONES[status]}
    />
  );
}

interface GatewayCardProps {
  /** The name of the gateway's API key. */
  name: string;
  gateway: Gateway;
}

export function GatewayCard({ name, gateway }: GatewayCardProps): ReactNode {
  const { t } = useTranslation();
  const [areRefusalsOpen, setAreRefusalsOpen] = useState(false);
  const { status, backlogInstanceCount, backlogStudyCount, recentRefusals } =
    gateway;
  const heartbeatAgeMinutes =
    (useCurrentTime() - Date.parse(gateway.lastHeartbeatAt)) / MINUTE_MS;
  return (
    <Card role="group" aria-label={t('reception.gateway.label', { name })}>
      <Row gap="md">
        <IconTile icon={Router} tone={STATUS_TONES[status]} />
        <Column grows gap="xs" align="flex-start">
          <Text variant="rowTitle">{name}</Text>
          <GatewayStatusChip status={status} />
        </Column>
      </Row>
      {status !== 'online' && (
        <Callout
          tone={STATUS_TONES[status]}
          message={t(`reception.gateway.advice.${status}`)}
        />
      )}
      <DetailList
        details={[
          {
            label: t('reception.gateway.lastHeartbeat'),
            value:
              heartbeatAgeMinutes < 1
                ? t('reception.gateway.justNow')
                : t('reception.gateway.timeAgo', {
                    duration: formatDuration(heartbeatAgeMinutes),
                  }),
          },
          {
            label: t(
              status === 'offline'
                ? 'reception.gateway.lastBacklog'
                : 'reception.gateway.backlog',
            ),
            value:
              backlogInstanceCount + backlogStudyCount === 0
                ? t('reception.gateway.noBacklog')
                : joinLabels(
                    t('reception.studyCount', { count: backlogStudyCount }),
                    t('reception.fileCount', { count: backlogInstanceCount }),
                  ),
          },
          {
            label: t('reception.gateway.refused'),
            value: String(gateway.refusedInstanceCount),
          },
          { label: t('reception.gateway.version'), value: gateway.version },
        ]}
      />
      {recentRefusals.length > 0 && (
        <Row>
          <Button
            isCompact
            variant="secondary"
            label={t('reception.gateway.showRefused')}
            onPress={() => setAreRefusalsOpen(true)}
          />
        </Row>
      )}
      {areRefusalsOpen && (
        <Sheet
          title={t('reception.gateway.refused')}
          onDismiss={() => setAreRefusalsOpen(false)}>
          <Text color="secondary">{t('reception.gateway.refusedHint')}</Text>
          <SettingsGroup>
            {recentRefusals.map(({ at, reason, orthancId }, index) => (
              <CopyRow
                key={index}
                label={t(`reception.gateway.refusalReasons.${reason}`)}
                caption={formatDateTime(at)}
                text={orthancId}
              />
            ))}
          </SettingsGroup>
        </Sheet>
      )}
    </Card>
  );
}
