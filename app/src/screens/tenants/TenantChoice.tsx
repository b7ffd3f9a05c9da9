import type { UserProfile } from '@sagitta/core/auth/schemas.ts';
import type { OwnMembership } from '@sagitta/core/tenants/schemas.ts';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Callout } from '../../components/Callout.tsx';
import { ConfirmationHost } from '../../components/ConfirmationHost.tsx';
import { ChunkContent } from '../../components/states/ChunkContent.tsx';
import { QueryContent } from '../../components/states/QueryContent.tsx';
import {
  CardSkeletons,
  FormSkeleton,
} from '../../components/states/Skeleton.tsx';
import { useOwnInvitationsQuery } from '../../services/tenantService.ts';
import { AuthLayout } from '../auth/AuthLayout.tsx';
import { SignOutButton } from '../auth/PendingGate.tsx';
import { secondaryChunk } from '../secondaryChunk.ts';
import { TenantList } from './TenantList.tsx';

interface TenantChoiceProps {
  profile: UserProfile;
  memberships: OwnMembership[];
}

/** The page of a user who has several tenants or none. */
export function TenantChoice({
  profile,
  memberships,
}: TenantChoiceProps): ReactNode {
  const { t } = useTranslation();
  const [isCreating, setIsCreating] = useState(false);
  const invitationsQuery = useOwnInvitationsQuery();
  if (isCreating) {
    return (
      <AuthLayout isCompact title={t('tenants.create')}>
        <ChunkContent chunk={secondaryChunk} skeleton={<FormSkeleton />}>
          {({ TenantSetupSteps }) => (
            <TenantSetupSteps onCancel={() => setIsCreating(false)} />
          )}
        </ChunkContent>
      </AuthLayout>
    );
  }
  const variant = memberships.length > 0 ? 'choose' : 'none';
  return (
    <AuthLayout
      isCompact
      title={t(`tenants.${variant}.title`, { name: profile.displayName })}
      subtitle={t(`tenants.${variant}.subtitle`)}>
      <TenantList
        memberships={memberships}
        onCreate={() => setIsCreating(true)}
      />
      {variant === 'none' && (
        <QueryContent
          query={invitationsQuery}
          skeleton={<CardSkeletons count={1} />}>
          {({ items }) =>
            items.length === 0 && (
              <Callout
                tone="accent"
                title={t('tenants.waiting.title')}
                message={t('tenants.waiting.message', { email: profile.email })}
              />
            )
          }
        </QueryContent>
      )}
      <SignOutButton />
      <ConfirmationHost />
    </AuthLayout>
  );
}
