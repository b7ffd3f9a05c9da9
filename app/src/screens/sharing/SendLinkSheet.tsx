import type { CreatedShareLink } from '@sagitta/core/sharing/schemas.ts';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import QRCode from 'react-native-qrcode-svg';
import { Callout } from '../../components/Callout.tsx';
import { Column, Row } from '../../components/Layout.tsx';
import { ListRow } from '../../components/ListRow.tsx';
import { Sheet } from '../../components/Sheet.tsx';
import { Text } from '../../components/Text.tsx';
import { lightTheme } from '../../constants/theme.ts';
import { radii, spacing } from '../../constants/tokens.ts';
import { formatDateTime } from '../../utils/dateFormats.ts';
import { showInfoToast } from '../../utils/toasts.ts';
import { CHANNELS } from './channels.ts';

interface SendLinkSheetProps {
  link: CreatedShareLink;
  onDismiss: () => void;
}

export function SendLinkSheet({
  link: { url, pin, expiresAt },
  onDismiss,
}: SendLinkSheetProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Sheet title={t('sharing.send.title')} onDismiss={onDismiss}>
      <Row wraps gap="lg" justify="center">
        <Column
          accessible
          role="img"
          aria-label={t('sharing.send.qrCode')}
          style={styles.qrCode}>
          <QRCode value={url} size={120} ecl="L" />
        </Column>
        <Column basis={130} gap="xs">
          <Text variant="label">
            {t('sharing.links.expires', { time: formatDateTime(expiresAt) })}
          </Text>
          <Text selectable variant="caption" color="accent">
            {url}
          </Text>
          <Text variant="caption" color="secondary">
            {t('sharing.send.shownOnce')}
          </Text>
        </Column>
      </Row>
      {pin !== null && (
        <Callout
          tone="warning"
          title={t('sharing.send.pin', { pin })}
          message={t('sharing.send.pinHint')}
        />
      )}
      <Column gap="sm">
        {CHANNELS.map(({ name, icon, sendLink }) => (
          <ListRow
            key={name}
            icon={icon}
            title={t(`sharing.send.${name}`)}
            onPress={() => {
              sendLink(url).catch(() =>
                showInfoToast(t('sharing.send.failed')),
              );
            }}
          />
        ))}
      </Column>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  qrCode: {
    padding: spacing.md,
    borderRadius: radii.md,
    backgroundColor: lightTheme.canvas,
  },
});
