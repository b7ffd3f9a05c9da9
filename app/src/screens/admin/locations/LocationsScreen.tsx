import { formatPhoneNumber } from '@sagitta/core/text/phoneNumbers.ts';
import Building from 'lucide-react-native/icons/building';
import Clock from 'lucide-react-native/icons/clock';
import Hash from 'lucide-react-native/icons/hash';
import Phone from 'lucide-react-native/icons/phone';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Chip } from '../../../components/Chip.tsx';
import { Column, Row } from '../../../components/Layout.tsx';
import { ListRow } from '../../../components/ListRow.tsx';
import { Screen } from '../../../components/screen/Screen.tsx';
import { QueryContent } from '../../../components/states/QueryContent.tsx';
import { CardSkeletons } from '../../../components/states/Skeleton.tsx';
import { spacing } from '../../../constants/tokens.ts';
import type { ScreenProps } from '../../../navigation/types.ts';
import { useLocationsQuery } from '../../../services/tenantService.ts';
import { joinLabels } from '../../../utils/caseLabels.ts';
import { formatCountry, formatTimezone } from '../../../utils/regions.ts';
import { formatAddressLine } from '../fieldLabels.ts';

export function LocationsScreen({
  navigation,
}: ScreenProps<'Locations'>): ReactNode {
  const { t } = useTranslation();
  const locationsQuery = useLocationsQuery();
  return (
    <Screen
      title={t('admin.locations.title')}
      icon={Building}
      width="form"
      primaryAction={{
        label: t('admin.locations.add'),
        icon: Plus,
        onPress: () => navigation.navigate('LocationForm'),
      }}>
      <QueryContent
        query={locationsQuery}
        skeleton={<CardSkeletons count={3} minHeight={96} />}>
        {({ items }) => (
          <Column gap="sm">
            {items.map(
              ({
                id,
                name,
                address,
                country,
                timezone,
                afterHoursPhone,
                mrnPrefix,
              }) => (
                <ListRow
                  key={id}
                  icon={Building}
                  title={name}
                  caption={joinLabels(
                    formatAddressLine(address),
                    country && formatCountry(country),
                  )}
                  onPress={() =>
                    navigation.navigate('LocationForm', { locationId: id })
                  }>
                  <Row wraps gap="xs" style={styles.chips}>
                    <Chip icon={Clock} label={formatTimezone(timezone)} />
                    {mrnPrefix !== '' && <Chip icon={Hash} label={mrnPrefix} />}
                    {afterHoursPhone !== null && (
                      <Chip
                        icon={Phone}
                        label={formatPhoneNumber(afterHoursPhone)}
                      />
                    )}
                  </Row>
                </ListRow>
              ),
            )}
          </Column>
        )}
      </QueryContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  chips: { marginTop: spacing.xs },
});
