import type { OwnMembership } from '@sagitta/core/tenants/schemas.ts';
import Hospital from 'lucide-react-native/icons/hospital';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Column } from '../../components/Layout.tsx';
import { ListRow } from '../../components/ListRow.tsx';
import { SelectionCard } from '../../components/SelectionCard.tsx';
import { selectTenant } from '../../services/tenantService.ts';
import { useSessionStore } from '../../store/sessionStore.ts';
import { OwnInvitations } from './OwnInvitations.tsx';

interface TenantListProps {
  memberships: OwnMembership[];
  onCreate: () => void;
}

/** The tenants that the user can join, open or create. */
export function TenantList({
  memberships,
  onCreate,
}: TenantListProps): ReactNode {
  const { t } = useTranslation();
  const currentId = useSessionStore((session) => session.tenantId);
  const hasTenant = memberships.length > 0;
  return (
    <Column gap="lg">
      <OwnInvitations />
      {hasTenant && (
        <Column
          role="radiogroup"
          aria-label={t('tenants.organisations')}
          gap="sm">
          {memberships.map(({ tenantId, tenantName, role }) => (
            <SelectionCard
              key={tenantId}
              icon={Hospital}
              title={tenantName}
              caption={t(`roles.${role}`)}
              isSelected={tenantId === currentId}
              onPress={() => selectTenant(tenantId)}
            />
          ))}
        </Column>
      )}
      <ListRow
        icon={Plus}
        iconTone={hasTenant ? 'neutral' : 'accent'}
        title={t(hasTenant ? 'tenants.createAnother' : 'tenants.create')}
        caption={t('tenants.createCaption')}
        onPress={onCreate}
      />
    </Column>
  );
}
