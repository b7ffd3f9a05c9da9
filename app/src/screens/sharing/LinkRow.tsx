import type { ShareLink } from '@sagitta/core/sharing/schemas.ts';
import KeyRound from 'lucide-react-native/icons/key-round';
import Unlink from 'lucide-react-native/icons/unlink';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Chip } from '../../components/Chip.tsx';
import { IconButton } from '../../components/IconButton.tsx';
import { Row } from '../../components/Layout.tsx';
import { ListRow, type ListRowProps } from '../../components/ListRow.tsx';
import { Text } from '../../components/Text.tsx';
import type { Tone } from '../../constants/theme.ts';
import { spacing } from '../../constants/tokens.ts';
import { useRevokeLinkMutation } from '../../services/sharingService.ts';
import { requestConfirmation } from '../../store/confirmationStore.ts';
import { formatDateTime } from '../../utils/dateFormats.ts';

const STATUS_TONES: Record<ShareLink['status'], Tone> = {
  active: 'success',
  locked: 'warning',
  expired: 'neutral',
  revoked: 'neutral',
};

export function LinkRow({
  link,
  ...rowProps
}: ListRowProps & { link: ShareLink }): ReactNode {
  const { t } = useTranslation();
  const revokeMutation = useRevokeLinkMutation();
  const { id, status, openCount, lastOpenedAt } = link;

  async function confirmRevocation(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('sharing.links.revokeTitle'),
      message: t('sharing.links.revokeMessage'),
      confirmLabel: t('sharing.links.revoke'),
      isDestructive: true,
    });
    if (isConfirmed) revokeMutation.mutate({ params: { id } });
  }

  return (
    <ListRow
      {...rowProps}
      action={
        (status === 'active' || status === 'locked') && (
          <IconButton
            icon={Unlink}
            color="error"
            label={t('sharing.links.revoke')}
            onPress={() => void confirmRevocation()}
          />
        )
      }>
      {status !== 'revoked' && (
        <Text variant="caption" color="secondary">
          {t(
            status === 'expired'
              ? 'sharing.links.expired'
              : 'sharing.links.expires',
            { time: formatDateTime(link.expiresAt) },
          )}
        </Text>
      )}
      <Text variant="caption" color="secondary">
        {lastOpenedAt
          ? t('sharing.links.openings', {
              count: openCount,
              time: formatDateTime(lastOpenedAt),
            })
          : t('sharing.links.unopened')}
      </Text>
      <Row wraps gap="xs" style={styles.chips}>
        <Chip
          tone={STATUS_TONES[status]}
          label={t(`sharing.links.statuses.${status}`)}
        />
        <Chip
          label={t(
            link.includeReport
              ? 'sharing.links.withReport'
              : 'sharing.links.imagesOnly',
          )}
        />
        {link.hasPin && <Chip icon={KeyRound} label={t('sharing.links.pin')} />}
      </Row>
    </ListRow>
  );
}

const styles = StyleSheet.create({ chips: { marginTop: spacing.xs } });
