import FileCog from 'lucide-react-native/icons/file-cog';
import Server from 'lucide-react-native/icons/server';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  SettingsGroup,
  SettingsRow,
} from '../../../components/SettingsGroup.tsx';
import { OrthancConfigurationSheet } from './OrthancConfigurationSheet.tsx';
import { ReceiverDialog } from './ReceiverDialog.tsx';
import type { ReceiverProps } from './receiverForms.ts';

export function OrthancGroup(props: ReceiverProps): ReactNode {
  const { t } = useTranslation();
  const { aeTitle, port } = props.receiver;
  const [overlay, setOverlay] = useState<'receiver' | 'configuration'>();
  const closeOverlay = (): void => setOverlay(undefined);
  return (
    <>
      <SettingsGroup title={t('reception.orthanc.title')}>
        <SettingsRow
          icon={Server}
          label={t('reception.orthanc.receiver')}
          caption={t('reception.orthanc.receiverCaption', { aeTitle, port })}
          onPress={() => setOverlay('receiver')}
        />
        <SettingsRow
          icon={FileCog}
          label={t('reception.orthanc.configuration')}
          caption={t('reception.orthanc.configurationCaption')}
          onPress={() => setOverlay('configuration')}
        />
      </SettingsGroup>
      {overlay === 'receiver' && (
        <ReceiverDialog {...props} onDismiss={closeOverlay} />
      )}
      {overlay === 'configuration' && (
        <OrthancConfigurationSheet
          receiver={props.receiver}
          onDismiss={closeOverlay}
        />
      )}
    </>
  );
}
