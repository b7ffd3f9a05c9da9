import {
  buildOrthancConfiguration,
  type OrthancPlatform,
} from '@sagitta/core/reception/orthancConfiguration.ts';
import type { Receiver } from '@sagitta/core/reception/schemas.ts';
import Copy from 'lucide-react-native/icons/copy';
import Download from 'lucide-react-native/icons/download';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '../../../components/Button.tsx';
import { Callout } from '../../../components/Callout.tsx';
import { Card } from '../../../components/Card.tsx';
import { FilterTabs } from '../../../components/FilterTabs.tsx';
import { Row } from '../../../components/Layout.tsx';
import type { Option } from '../../../components/OptionSheet.tsx';
import { Sheet } from '../../../components/Sheet.tsx';
import { Text } from '../../../components/Text.tsx';
import { CodeText } from './CodeText.tsx';
import { copyToClipboard } from '../../../utils/copyToClipboard.ts';
import { saveTextFile } from './textExports.ts';

const FILE_NAME = 'orthanc.json';
const PLATFORM_OPTIONS: Option<OrthancPlatform>[] = [
  { value: 'linux', label: 'Linux' },
  { value: 'windows', label: 'Windows' },
];

export function OrthancConfigurationSheet({
  receiver,
  onDismiss,
}: {
  receiver: Receiver;
  onDismiss: () => void;
}): ReactNode {
  const { t } = useTranslation();
  const [platform, setPlatform] = useState<OrthancPlatform>('linux');
  const configuration = buildOrthancConfiguration(receiver, platform);
  const text = JSON.stringify(configuration, null, 2);
  return (
    <Sheet
      title={t('reception.orthanc.configuration')}
      maxWidth={560}
      onDismiss={onDismiss}>
      {receiver.scanners.length === 0 ? (
        <Callout tone="warning" message={t('reception.orthanc.noScanners')} />
      ) : (
        <Text color="secondary">{t('reception.orthanc.instructions')}</Text>
      )}
      <FilterTabs
        wraps
        label={t('reception.orthanc.platform')}
        options={PLATFORM_OPTIONS}
        value={platform}
        onChange={setPlatform}
      />
      <Row wraps>
        <Button
          isCompact
          icon={Download}
          label={t('reception.download', { fileName: FILE_NAME })}
          style={styles.button}
          onPress={() => saveTextFile(FILE_NAME, text)}
        />
        <Button
          isCompact
          variant="tinted"
          icon={Copy}
          label={t('common.copy')}
          style={styles.button}
          onPress={() => copyToClipboard(text)}
        />
      </Row>
      <Card>
        <CodeText text={text} color="secondary" />
      </Card>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  button: { flexGrow: 1 },
});
