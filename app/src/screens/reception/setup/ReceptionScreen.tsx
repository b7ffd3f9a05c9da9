import type { LocationReception } from '@sagitta/core/reception/schemas.ts';
import Building from 'lucide-react-native/icons/building';
import ScanLine from 'lucide-react-native/icons/scan-line';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Chip } from '../../../components/Chip.tsx';
import { Column, Row } from '../../../components/Layout.tsx';
import { ListRow } from '../../../components/ListRow.tsx';
import { Screen } from '../../../components/screen/Screen.tsx';
import { QueryContent } from '../../../components/states/QueryContent.tsx';
import { CardSkeletons } from '../../../components/states/Skeleton.tsx';
import { Text } from '../../../components/Text.tsx';
import { spacing } from '../../../constants/tokens.ts';
import type { ScreenProps } from '../../../navigation/types.ts';
import { useLocationReceptionsQuery } from '../../../services/receptionService.ts';
import { joinLabels } from '../../../utils/caseLabels.ts';
import { GatewayStatusChip } from './GatewayCard.tsx';

export function ReceptionScreen({
  navigation,
}: ScreenProps<'Reception'>): ReactNode {
  const { t } = useTranslation();
  const receptionsQuery = useLocationReceptionsQuery();
  return (
    <Screen title={t('reception.title')} icon={ScanLine} width="form">
      <Text color="secondary">{t('reception.introduction')}</Text>
      <QueryContent
        query={receptionsQuery}
        skeleton={<CardSkeletons count={3} minHeight={96} />}>
        {({ locations }) => (
          <Column gap="sm">
            {locations.map(
              ({ locationId, locationName, receiver, apiKeys }) => (
                <ListRow
                  key={locationId}
                  icon={Building}
                  title={locationName}
                  caption={joinLabels(
                    t('reception.scannerCount', {
                      count: receiver.scanners.length,
                    }),
                    t('reception.keyCount', { count: apiKeys.length }),
                  )}
                  onPress={() =>
                    navigation.navigate('LocationReception', { locationId })
                  }>
                  <GatewayChips apiKeys={apiKeys} />
                </ListRow>
              ),
            )}
          </Column>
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
    <Row wraps gap="xs" style={styles.chips}>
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
    </Row>
  );
}

const styles = StyleSheet.create({
  chips: { marginTop: spacing.xs },
});
