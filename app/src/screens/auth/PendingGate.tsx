import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button.tsx';
import { Column } from '../../components/Layout.tsx';
import { ErrorState } from '../../components/states/ErrorState.tsx';
import { Skeleton } from '../../components/states/Skeleton.tsx';
import { signOut } from '../../services/authService.ts';
import { AuthLayout } from './AuthLayout.tsx';
import { BrandHeader } from './BrandHeader.tsx';

export function SignOutButton(): ReactNode {
  const { t } = useTranslation();
  return (
    <Button
      isCompact
      variant="text"
      label={t('auth.signOut')}
      onPress={() => void signOut()}
    />
  );
}

/** The whole page while a query that the app can't open without is loading or has failed. */
export function PendingGate({ query }: { query: UseQueryResult }): ReactNode {
  if (query.error && !query.isFetching) {
    return (
      <AuthLayout isCompact>
        <ErrorState error={query.error} onRetry={query.refetch} />
        <SignOutButton />
      </AuthLayout>
    );
  }
  return (
    <Column grows justify="center">
      <Skeleton>
        <BrandHeader />
      </Skeleton>
    </Column>
  );
}
