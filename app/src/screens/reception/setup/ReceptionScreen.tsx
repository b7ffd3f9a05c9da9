import type { LocationReception } from '@sagitta/core/reception/schemas.ts';
import Building from 'lucide-react-native/icons/building';
import ScanLine from 'lucide-react-native/icons/scan-line';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip, ChipRow } from '../../../components/Chip.tsx';
import { Row } from '../../../components/Layout.tsx';
import { ListRow } from '../../../components/ListRow.tsx';
import { ListSkeleton } from '../../../components/lists/ListSkeleton.tsx';
import { ShortList } from '../../../components/lists/ShortList.tsx';
import type { TableColumn } from '../../../components/lists/Table.tsx';
import { Screen } from '../../../components/screen/Screen.tsx';
import { QueryContent } from '../../../components/states/QueryContent.tsx';
import { Text } from '../../../components/Text.tsx';
import type { ScreenProps } from '../../../navigation/types.ts';
import { useLocationReceptionsQuery } from '../../../services/receptionService.ts';
import { joinLabels } from '../../../utils/caseLabels.ts';
import { GatewayStatusChip } from './GatewayCard.tsx';

export function ReceptionScreen({
  navigation,
}: ScreenProps<'Reception'>): ReactNode {
  const { t } = useTranslation();
  const receptionsQuery = useLocationReceptionsQuery();
  const openLocation = ({ locationId }: LocationReception): void =>
    navigation.navigate('LocationReception', { locationId });
  const formatScannerCount = ({ receiver }: LocationReception): string =>
    t('reception.scannerCount', { count: receiver.scanners.length });
  const formatKeyCount = ({ apiKeys }: LocationReception): string =>
    t('reception.keyCount', { count: apiKeys.length });
  const columns: TableColumn<LocationReception>[] = [
    {
      title: t('caseFields.location'),
      flex: 2,
      isPrimary: true,
      renderCell: ({ locationName }) => locationName,
    },
    { title: t('reception.title'), renderCell: formatScannerCount },
    { title: t('reception.keys.title'), renderCell: formatKeyCount },
    {
      title: t('caseFields.status'),
      flex: 2,
      renderCell: ({ apiKeys }) => (
        <Row grows wraps gap="xs">
          <GatewayChips apiKeys={apiKeys} />
        </Row>
      ),
    },
  ];
  return (
    <Screen title={t('reception.title')} icon={ScanLine}>
      <Text color="secondary">{t('reception.introduction')}</Text>
      <QueryContent
        query={receptionsQuery}
        skeleton={
          <ListSkeleton table={{ columns }} count={3} minHeight={96} />
        }>
        {({ locations }) => (
          <ShortList
            items={locations}
            getKey={({ locationId }) => locationId}
            table={{ columns, onRowPress: openLocation }}
            renderRow={(item) => (
              <ListRow
                icon={Building}
                title={item.locationName}
                caption={joinLabels(
                  formatScannerCount(item),
                  formatKeyCount(item),
                )}
                onPress={() => openLocation(item)}>
                <ChipRow>
                  <GatewayChips apiKeys={item.apiKeys} />
                </ChipRow>
              </ListRow>
            )}
          />
        )}
      </QueryContent>
    </Screen>
  );
}

function GatewayChips({
  apiKeys,
}: Pick<LocationReception, 'apiKeys'>): ReactNode {
  const { t } = useTranslation();
  const gateways = apiKeys.flatMap(({ gateway }) => gateway ?? []);
  const statuses = new Set(gateways.map(({ status }) => status));
  const backlogCount = gateways.reduce(
    (sum, gateway) => sum + gateway.backlogStudyCount,
    0,
  );
  return (
    <>
      {gateways.length === 0 && <Chip label={t('reception.gateway.none')} />}
      {[...statuses].map((status) => (
        <GatewayStatusChip key={status} status={status} />
      ))}
      {backlogCount > 0 && (
        <Chip
          tone="info"
          label={t('reception.gateway.waitingCount', { count: backlogCount })}
        />
      )}
    </>
  );
}
