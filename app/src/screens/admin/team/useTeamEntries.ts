import type { Role } from '@sagitta/core/tenants/permissions.ts';
import type { Invitation, Membership } from '@sagitta/core/tenants/schemas.ts';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import type { ListQuery } from '../../../components/lists/PagedList.tsx';
import {
  useInvitationsQuery,
  useMembershipsQuery,
} from '../../../services/adminService.ts';
import { useLocationsQuery } from '../../../services/tenantService.ts';
import { useMember } from '../../../store/memberContext.ts';
import { formatDate } from '../../../utils/dateFormats.ts';
import { matchesQuery } from '../../../utils/searchOptions.ts';
import { formatLocations, formatRole } from '../accessLabels.ts';

/** A member or an invitation, in words. */
export interface TeamEntry {
  id: string;
  title: string;
  caption: string;
  status: 'active' | 'deactivated' | 'invited' | 'expired';
  role: Role;
  roleLabel: string;
  locationsLabel: string;
  searchText: string;
  invitation?: Invitation;
}

/** The invitations, then the members, that contain every word of `query`. */
export function useTeamEntries(query: string): ListQuery<TeamEntry> {
  const { t } = useTranslation();
  const ownId = useMember().id;
  const membershipsQuery = useMembershipsQuery();
  const invitationsQuery = useInvitationsQuery();
  const locationsQuery = useLocationsQuery();
  const memberships = membershipsQuery.data;
  const invitations = invitationsQuery.data?.items;
  const locations = locationsQuery.data?.items;

  const entries = useMemo(() => {
    if (!memberships || !invitations || !locations) return undefined;
    const buildEntry = (
      record: Membership | Invitation,
      texts: Pick<TeamEntry, 'title' | 'caption' | 'status' | 'invitation'>,
    ): TeamEntry => {
      const { id, role } = record;
      const roleLabel = formatRole(record);
      const locationsLabel = formatLocations(record, locations);
      const statusLabel = t(`admin.team.status.${texts.status}`);
      const searchText = [
        texts.title,
        texts.caption,
        roleLabel,
        locationsLabel,
        statusLabel,
      ].join(' ');
      return { ...texts, id, role, roleLabel, locationsLabel, searchText };
    };
    return [
      ...invitations.map((invitation) =>
        buildEntry(invitation, {
          invitation,
          title: invitation.email,
          status: invitation.isExpired ? 'expired' : 'invited',
          caption: t(
            `admin.invitation.${invitation.isExpired ? 'expiredOn' : 'validUntil'}`,
            {
              date: formatDate(invitation.expiresAt),
            },
          ),
        }),
      ),
      ...memberships.map((membership) => {
        const { id, displayName: name, email, active } = membership;
        return buildEntry(membership, {
          title: id === ownId ? t('admin.team.you', { name }) : name,
          status: active ? 'active' : 'deactivated',
          caption: email,
        });
      }),
    ];
  }, [memberships, invitations, locations, ownId, t]);

  const queries = [membershipsQuery, invitationsQuery, locationsQuery];
  return {
    ...membershipsQuery,
    data: entries?.filter(({ searchText }) => matchesQuery(searchText, query)),
    error: queries.find(({ error }) => error)?.error ?? null,
    refetch: () => Promise.all(queries.map(({ refetch }) => refetch())),
  };
}
