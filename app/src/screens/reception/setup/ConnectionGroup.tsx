import { receptionRoutes } from '@sagitta/core/reception/routes.ts';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { SettingsGroup } from '../../../components/SettingsGroup.tsx';
import { getServerUrl } from '../../../services/platform/serverUrl';
import { CopyRow } from './CopyRow.tsx';
import { buildGatewaySettings } from './textExports.ts';

export function ConnectionGroup(): ReactNode {
  const { t } = useTranslation();
  const keyPlaceholder = t('reception.connection.keyPlaceholder');
  return (
    <SettingsGroup title={t('reception.connection.title')}>
      <CopyRow
        label={t('reception.connection.gatewaySettings')}
        text={buildGatewaySettings(keyPlaceholder)}
      />
      <CopyRow
        label={t('reception.connection.stowUrl')}
        text={getServerUrl() + receptionRoutes.storeInstances.path}
      />
      <CopyRow
        label={t('reception.connection.stowHeader')}
        text={`Authorization: Bearer ${keyPlaceholder}`}
      />
    </SettingsGroup>
  );
}
