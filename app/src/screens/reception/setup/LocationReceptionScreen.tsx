import type { LocationReception } from '@sagitta/core/reception/schemas.ts';
import ScanLine from 'lucide-react-native/icons/scan-line';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Callout } from '../../../components/Callout.tsx';
import { ColumnPair } from '../../../components/ColumnPair.tsx';
import { Column } from '../../../components/Layout.tsx';
import { Screen } from '../../../components/screen/Screen.tsx';
import { ErrorState } from '../../../components/states/ErrorState.tsx';
import { QueryContent } from '../../../components/states/QueryContent.tsx';
import { CardSkeletons } from '../../../components/states/Skeleton.tsx';
import type { ScreenProps } from '../../../navigation/types.ts';
import { ApiError } from '../../../services/api/ApiError.ts';
import { useLocationReceptionsQuery } from '../../../services/receptionService.ts';
import { ApiKeyGroup } from './ApiKeyGroup.tsx';
import { ConnectionGroup } from './ConnectionGroup.tsx';
import { GatewayCard } from './GatewayCard.tsx';
import { OrthancGroup } from './OrthancGroup.tsx';
import { ScannerGroup } from './ScannerGroup.tsx';

export function LocationReceptionScreen({
  route,
}: ScreenProps<'LocationReception'>): ReactNode {
  const { t } = useTranslation();
  const receptionsQuery = useLocationReceptionsQuery();
  const reception = receptionsQuery.data?.locations.find(
    ({ locationId }) => locationId === route.params.locationId,
  );
  return (
    <Screen
      title={reception?.locationName ?? t('reception.title')}
      subtitle={reception && t('reception.title')}
      icon={ScanLine}>
      <QueryContent
        query={receptionsQuery}
        skeleton={<CardSkeletons count={4} minHeight={114} />}>
        {() =>
          reception ? (
            <ReceptionSettings key={reception.locationId} {...reception} />
          ) : (
            <ErrorState error={new ApiError('not_found')} />
          )
        }
      </QueryContent>
    </Screen>
  );
}

function ReceptionSettings({
  locationId,
  receiver,
  apiKeys,
}: LocationReception): ReactNode {
  const { t } = useTranslation();
  const hasSender = apiKeys.some((key) => key.gateway ?? key.lastUsedAt);
  return (
    <>
      {!hasSender && (
        <Callout
          tone="info"
          title={t('reception.setupTitle')}
          message={t('reception.setupMessage')}
        />
      )}
      {apiKeys.map(
        ({ id, name, gateway }) =>
          gateway && <GatewayCard key={id} name={name} gateway={gateway} />,
      )}
      <ColumnPair>
        <Column gap="lg">
          <ScannerGroup locationId={locationId} receiver={receiver} />
          <OrthancGroup locationId={locationId} receiver={receiver} />
        </Column>
        <Column gap="lg">
          <ApiKeyGroup locationId={locationId} apiKeys={apiKeys} />
          <ConnectionGroup />
        </Column>
      </ColumnPair>
    </>
  );
}
