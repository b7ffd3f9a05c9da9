import type { ShareLink } from '@sagitta/core/sharing/schemas.ts';
import KeyRound from 'lucide-react-native/icons/key-round';
import Unlink from 'lucide-react-native/icons/unlink';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip, ChipRow } from '../../components/Chip.tsx';
import { IconButton } from '../../components/IconButton.tsx';
import { ListRow, type ListRowProps } from '../../components/ListRow.tsx';
import { Text } from '../../components/Text.tsx';
import type { Tone } from '../../constants/theme.ts';
import { useRevokeLinkMutation } from '../../services/sharingService.ts';
import { requestConfirmation } from '../../store/confirmationStore.ts';
import { formatLinkExpiry, formatLinkOpenings } from './linkLabels.ts';

const STATUS_TONES: Record<ShareLink['status'], Tone> = {
  active: 'success',
  locked: 'warning',
  expired: 'neutral',
  revoked: 'neutral',
};

interface LinkProps {
  link: ShareLink;
}

export function LinkChips({ link }: LinkProps): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <Chip
        tone={STATUS_TONES[link.status]}
        label={t(`sharing.links.statuses.${link.status}`)}
      />
      <Chip
        label={t(
          link.includeReport
            ? 'sharing.links.withReport'
            : 'sharing.links.imagesOnly',
        )}
      />
      {link.includeIdentifyingSeries && (
        <Chip tone="warning" label={t('sharing.links.mayShowName')} />
      )}
      {link.hasPin && <Chip icon={KeyRound} label={t('sharing.links.pin')} />}
    </>
  );
}

export function RevokeLinkButton({ link: { id } }: LinkProps): ReactNode {
  const { t } = useTranslation();
  const revokeMutation = useRevokeLinkMutation();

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
    <IconButton
      isPlain
      icon={Unlink}
      color="error"
      label={t('sharing.links.revoke')}
      onPress={() => void confirmRevocation()}
    />
  );
}

export function LinkRow({
  link,
  ...rowProps
}: ListRowProps & LinkProps): ReactNode {
  const { status } = link;
  return (
    <ListRow
      {...rowProps}
      action={
        (status === 'active' || status === 'locked') && (
          <RevokeLinkButton link={link} />
        )
      }>
      {status !== 'revoked' && (
        <Text variant="caption" color="secondary">
          {formatLinkExpiry(link)}
        </Text>
      )}
      <Text variant="caption" color="secondary">
        {formatLinkOpenings(link)}
      </Text>
      <ChipRow>
        <LinkChips link={link} />
      </ChipRow>
    </ListRow>
  );
}
