import type { Location } from '@sagitta/core/tenants/schemas.ts';
import { formatPhoneNumber } from '@sagitta/core/text/phoneNumbers.ts';
import Building from 'lucide-react-native/icons/building';
import Clock from 'lucide-react-native/icons/clock';
import Hash from 'lucide-react-native/icons/hash';
import Phone from 'lucide-react-native/icons/phone';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip, ChipRow } from '../../../components/Chip.tsx';
import { ListRow } from '../../../components/ListRow.tsx';
import { ListSkeleton } from '../../../components/lists/ListSkeleton.tsx';
import { ShortList } from '../../../components/lists/ShortList.tsx';
import type { TableColumn } from '../../../components/lists/Table.tsx';
import { Screen } from '../../../components/screen/Screen.tsx';
import { QueryContent } from '../../../components/states/QueryContent.tsx';
import type { ScreenProps } from '../../../navigation/types.ts';
import { useLocationsQuery } from '../../../services/tenantService.ts';
import { joinLabels } from '../../../utils/caseLabels.ts';
import { formatZoneCity } from '../../../utils/formatZoneCity.ts';
import { formatCountry } from '../../../utils/regions.ts';
import { formatAddressLine } from '../fieldLabels.ts';

function formatAddress({ address, country }: Location): string {
  return joinLabels(
    formatAddressLine(address),
    country && formatCountry(country),
  );
}

function useLocationColumns(): TableColumn<Location>[] {
  const { t } = useTranslation();
  return [
    {
      title: t('admin.fields.name'),
      flex: 2,
      isPrimary: true,
      renderCell: ({ name }) => name,
    },
    { title: t('admin.fields.address'), flex: 2.4, renderCell: formatAddress },
    {
      title: t('admin.fields.timezone'),
      width: 120,
      renderCell: ({ timezone }) => formatZoneCity(timezone),
    },
    {
      title: t('admin.fields.afterHoursPhone'),
      width: 150,
      renderCell: ({ afterHoursPhone }) =>
        afterHoursPhone && formatPhoneNumber(afterHoursPhone),
    },
    {
      title: t('admin.fields.mrnPrefix'),
      width: 150,
      renderCell: ({ mrnPrefix }) => mrnPrefix,
    },
  ];
}

function LocationRow({
  location,
  onPress,
}: {
  location: Location;
  onPress: () => void;
}): ReactNode {
  const { name, timezone, mrnPrefix, afterHoursPhone } = location;
  return (
    <ListRow
      icon={Building}
      title={name}
      caption={formatAddress(location)}
      onPress={onPress}>
      <ChipRow>
        <Chip icon={Clock} label={formatZoneCity(timezone)} />
        {mrnPrefix !== '' && <Chip icon={Hash} label={mrnPrefix} />}
        {afterHoursPhone !== null && (
          <Chip icon={Phone} label={formatPhoneNumber(afterHoursPhone)} />
        )}
      </ChipRow>
    </ListRow>
  );
}

export function LocationsScreen({
  navigation,
}: ScreenProps<'Locations'>): ReactNode {
  const { t } = useTranslation();
  const locationsQuery = useLocationsQuery();
  const columns = useLocationColumns();
  const openLocation = ({ id }: Location): void =>
    navigation.navigate('LocationForm', { locationId: id });
  return (
    <Screen
      title={t('admin.locations.title')}
      icon={Building}

      primaryAction={{
        label: t('admin.locations.add'),
        icon: Plus,
        onPress: () => navigation.navigate('LocationForm'),
      }}>
      <QueryContent
        query={locationsQuery}
        skeleton={
          <ListSkeleton table={{ columns }} count={3} minHeight={96} />
        }>
        {({ items }) => (
          <ShortList
            items={items}
            getKey={({ id }) => id}
            table={{ columns, onRowPress: openLocation }}
            renderRow={(location) => (
              <LocationRow
                location={location}
                onPress={() => openLocation(location)}
              />
            )}
          />
        )}
      </QueryContent>
    </Screen>
  );
}
