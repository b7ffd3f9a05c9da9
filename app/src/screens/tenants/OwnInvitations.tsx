import type { OwnInvitation } from '@sagitta/core/tenants/schemas.ts';
import MailOpen from 'lucide-react-native/icons/mail-open';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button.tsx';
import { Card } from '../../components/Card.tsx';
import { Chip } from '../../components/Chip.tsx';
import { IconTile } from '../../components/IconTile.tsx';
import { Column, Row } from '../../components/Layout.tsx';
import { Text } from '../../components/Text.tsx';
import {
  useAcceptInvitationMutation,
  useDeclineInvitationMutation,
  useOwnInvitationsQuery,
} from '../../services/tenantService.ts';
import { requestConfirmation } from '../../store/confirmationStore.ts';

/** A card for each invitation that awaits the user's answer. */
export function OwnInvitations(): ReactNode {
  return useOwnInvitationsQuery().data?.items.map((invitation) => (
    <InvitationCard key={invitation.tenantId} {...invitation} />
  ));
}

function InvitationCard({
  tenantId,
  tenantName,
  role,
  inviterName,
  inviterEmail,
}: OwnInvitation): ReactNode {
  const { t } = useTranslation();
  const acceptMutation = useAcceptInvitationMutation();
  const declineMutation = useDeclineInvitationMutation();
  const input = { params: { tenantId } };

  async function confirmDecline(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('tenants.invitation.declineTitle'),
      message: t('tenants.invitation.declineMessage', { tenantName }),
      confirmLabel: t('tenants.invitation.decline'),
      isDestructive: true,
    });
    if (isConfirmed) declineMutation.mutate(input);
  }

  return (
    <Card
      title={t('tenants.invitation.title')}
      action={<Chip tone="accent" label={t(`roles.${role}`)} />}>
      <Row gap="md">
        <IconTile icon={MailOpen} />
        <Column grows>
          <Text variant="rowTitle">{tenantName}</Text>
          <Text variant="caption" color="secondary">
            {t('tenants.invitation.from', { inviterName, inviterEmail })}
          </Text>
        </Column>
      </Row>
      <Row justify="flex-end">
        <Button
          isCompact
          variant="secondary"
          label={t('tenants.invitation.decline')}
          isBusy={declineMutation.isPending}
          onPress={() => void confirmDecline()}
        />
        <Button
          isCompact
          label={t('tenants.invitation.accept')}
          isBusy={acceptMutation.isPending}
          onPress={() => acceptMutation.mutate(input)}
        />
      </Row>
    </Card>
  );
}
