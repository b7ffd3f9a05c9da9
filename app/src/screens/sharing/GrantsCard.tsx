import type {
  CaseAccessGrant,
  GrantRecipient,
} from '@sagitta/core/sharing/schemas.ts';
import UserPlus from 'lucide-react-native/icons/user-plus';
import UserRound from 'lucide-react-native/icons/user-round';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button.tsx';
import { Card } from '../../components/Card.tsx';
import { IconButton } from '../../components/IconButton.tsx';
import { ListRow } from '../../components/ListRow.tsx';
import { OptionSheet } from '../../components/OptionSheet.tsx';
import { QueryContent } from '../../components/states/QueryContent.tsx';
import { CardSkeletons } from '../../components/states/Skeleton.tsx';
import { Text } from '../../components/Text.tsx';
import {
  useCaseGrantsQuery,
  useCreateGrantMutation,
  useGrantRecipientsQuery,
  useWithdrawGrantMutation,
} from '../../services/sharingService.ts';
import { joinLabels } from '../../utils/caseLabels.ts';
import { formatGrantOrigin } from './formatGrantOrigin.ts';

export function GrantsCard({ caseId }: { caseId: string }): ReactNode {
  const { t } = useTranslation();
  const grantsQuery = useCaseGrantsQuery(caseId);
  const recipientsQuery = useGrantRecipientsQuery(caseId);
  return (
    <Card title={t('sharing.grants.title')}>
      <Text color="secondary">{t('sharing.grants.description')}</Text>
      <QueryContent query={grantsQuery} skeleton={null}>
        {({ items }) =>
          items.map((grant) => <GrantRow key={grant.id} grant={grant} />)
        }
      </QueryContent>
      <QueryContent
        query={recipientsQuery}
        skeleton={<CardSkeletons count={1} minHeight={44} />}>
        {({ items }) =>
          items.length > 0 && (
            <RecipientPicker caseId={caseId} recipients={items} />
          )
        }
      </QueryContent>
    </Card>
  );
}

function GrantRow({ grant }: { grant: CaseAccessGrant }): ReactNode {
  const { t } = useTranslation();
  const { mutate, isPending } = useWithdrawGrantMutation();
  const name = grant.recipientName ?? t('sharing.unknownMember');
  return (
    <ListRow
      title={name}
      caption={formatGrantOrigin(grant)}
      action={
        <IconButton
          icon={X}
          label={t('sharing.grants.withdraw', { name })}
          disabled={isPending}
          onPress={() => mutate({ params: { id: grant.id } })}
        />
      }
    />
  );
}

function RecipientPicker({
  caseId,
  recipients,
}: {
  caseId: string;
  recipients: GrantRecipient[];
}): ReactNode {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const { mutate, isPending } = useCreateGrantMutation();
  return (
    <>
      <Button
        isCompact
        variant="secondary"
        icon={UserPlus}
        label={t('sharing.grants.add')}
        isBusy={isPending}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <OptionSheet
          title={t('sharing.grants.add')}
          options={recipients.map(({ userId, displayName, role, email }) => ({
            value: userId,
            label: displayName,
            icon: UserRound,
            caption: joinLabels(t(`roles.${role}`), email),
          }))}
          onSelect={(recipientId) =>
            mutate({ params: { id: caseId }, body: { recipientId } })
          }
          onDismiss={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
