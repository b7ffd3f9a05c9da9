import type { Invitation } from '@sagitta/core/tenants/schemas.ts';
import Mail from 'lucide-react-native/icons/mail';
import MailX from 'lucide-react-native/icons/mail-x';
import SearchX from 'lucide-react-native/icons/search-x';
import Send from 'lucide-react-native/icons/send';
import UserPlus from 'lucide-react-native/icons/user-plus';
import Users from 'lucide-react-native/icons/users';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip } from '../../../components/Chip.tsx';
import { SearchField } from '../../../components/fields/SearchField.tsx';
import { Row } from '../../../components/Layout.tsx';
import { ListRow } from '../../../components/ListRow.tsx';
import { PagedList } from '../../../components/lists/PagedList.tsx';
import type { TableColumn } from '../../../components/lists/Table.tsx';
import { OptionSheet } from '../../../components/OptionSheet.tsx';
import { Screen } from '../../../components/screen/Screen.tsx';
import { EmptyState } from '../../../components/states/EmptyState.tsx';
import { Text } from '../../../components/Text.tsx';
import type { ScreenProps } from '../../../navigation/types.ts';
import {
  useResendInvitationMutation,
  useRevokeInvitationMutation,
} from '../../../services/adminService.ts';
import { joinLabels } from '../../../utils/caseLabels.ts';
import { showSuccessToast } from '../../../utils/toasts.ts';
import { CaptionedCell } from '../../../components/lists/CaptionedCell.tsx';
import { ROLE_ICONS } from '../accessLabels.ts';
import { useTeamEntries, type TeamEntry } from './useTeamEntries.ts';

const STATUS_TONES = {
  active: 'success',
  deactivated: 'neutral',
  invited: 'info',
  expired: 'warning',
} as const;

function StatusChip({ status }: Pick<TeamEntry, 'status'>): ReactNode {
  const { t } = useTranslation();
  return (
    <Chip
      tone={STATUS_TONES[status]}
      label={t(`admin.team.status.${status}`)}
    />
  );
}

export function TeamScreen({ navigation }: ScreenProps<'Team'>): ReactNode {
  const { t } = useTranslation();
  const [query, setQuery] = useState('');
  const [invitation, setInvitation] = useState<Invitation>();
  const entriesQuery = useTeamEntries(query);
  const resendMutation = useResendInvitationMutation();
  const revokeMutation = useRevokeInvitationMutation();

  function openEntry(entry: TeamEntry): void {
    if (entry.invitation) setInvitation(entry.invitation);
    else navigation.navigate('Member', { membershipId: entry.id });
  }

  function applyAction({ id, email }: Invitation, action: string): void {
    const [mutation, message] =
      action === 'resend'
        ? [resendMutation, t('admin.invitation.sent', { email })]
        : [revokeMutation, t('admin.invitation.revoked')];
    mutation.mutate(
      { params: { id } },
      { onSuccess: () => showSuccessToast(message) },
    );
  }

  const columns: TableColumn<TeamEntry>[] = [
    {
      title: t('admin.team.person'),
      flex: 3,
      renderCell: ({ title, caption }) => (
        <CaptionedCell isPrimary title={title} caption={caption} />
      ),
    },
    {
      title: t('admin.fields.role'),
      flex: 2,
      renderCell: (entry) => entry.roleLabel,
    },
    {
      title: t('admin.fields.locations'),
      flex: 3,
      renderCell: (entry) => entry.locationsLabel,
    },
    {
      title: t('caseFields.status'),
      width: 100,
      renderCell: ({ status }) => <StatusChip status={status} />,
    },
  ];

  return (
    <Screen
      title={t('admin.team.title')}
      icon={Users}
      scrolls={false}
      primaryAction={{
        label: t('admin.invitation.invite'),
        icon: UserPlus,
        onPress: () => navigation.navigate('InvitationForm'),
      }}
      toolbar={
        <SearchField
          label={t('admin.team.search')}
          value={query}
          onChangeText={setQuery}
        />
      }>
      <PagedList
        label={t('admin.team.title')}
        query={entriesQuery}
        table={{ columns, onRowPress: openEntry }}
        renderRow={(entry) => (
          <ListRow
            icon={entry.invitation ? Mail : ROLE_ICONS[entry.role]}
            iconTone={entry.status === 'active' ? 'accent' : 'neutral'}
            title={entry.title}
            caption={joinLabels(entry.roleLabel, entry.locationsLabel)}
            onPress={() => openEntry(entry)}>
            <Row>
              {entry.status !== 'active' && (
                <StatusChip status={entry.status} />
              )}
              <Text variant="caption" color="muted" numberOfLines={1}>
                {entry.caption}
              </Text>
            </Row>
          </ListRow>
        )}
        emptyState={
          <EmptyState icon={SearchX} message={t('common.noMatches')} />
        }
      />
      {invitation && (
        <OptionSheet
          title={invitation.email}
          options={[
            {
              value: 'resend',
              icon: Send,
              label: t('admin.invitation.resend'),
              caption: t('admin.invitation.resendCaption', {
                inviterName: invitation.inviterName,
              }),
            },
            {
              value: 'revoke',
              icon: MailX,
              tone: 'error',
              label: t('admin.invitation.revoke'),
              caption: t('admin.invitation.revokeCaption'),
            },
          ]}
          onSelect={(action) => applyAction(invitation, action)}
          onDismiss={() => setInvitation(undefined)}
        />
      )}
    </Screen>
  );
}
