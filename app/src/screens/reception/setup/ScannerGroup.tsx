import { MAX_SCANNERS } from '@sagitta/core/reception/limits.ts';
import type { Scanner } from '@sagitta/core/reception/schemas.ts';
import Plus from 'lucide-react-native/icons/plus';
import ScanLine from 'lucide-react-native/icons/scan-line';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  SettingsGroup,
  SettingsRow,
} from '../../../components/SettingsGroup.tsx';
import type { ReceiverProps } from './receiverForms.ts';
import { ScannerDialog } from './ScannerDialog.tsx';

export function ScannerGroup(props: ReceiverProps): ReactNode {
  const { t } = useTranslation();
  const { scanners } = props.receiver;
  const [dialog, setDialog] = useState<{ scanner?: Scanner }>();
  return (
    <>
      <SettingsGroup title={t('reception.title')}>
        {scanners.map((scanner, index) => (
          <SettingsRow
            key={index}
            icon={ScanLine}
            label={scanner.aeTitle}
            caption={scanner.host}
            onPress={() => setDialog({ scanner })}
          />
        ))}
        {scanners.length < MAX_SCANNERS && (
          <SettingsRow
            icon={Plus}
            label={t('reception.scanners.add')}
            caption={t('reception.scanners.addCaption')}
            onPress={() => setDialog({})}
          />
        )}
      </SettingsGroup>
      {dialog && (
        <ScannerDialog
          {...props}
          {...dialog}
          onDismiss={() => setDialog(undefined)}
        />
      )}
    </>
  );
}
