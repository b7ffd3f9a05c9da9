import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import { useNavigation } from '@react-navigation/native';
import type { Location } from '@sagitta/core/tenants/schemas.ts';
import { calendarDateSchema } from '@sagitta/core/time/calendarDates.ts';
import {
  getZonedDate,
  resolveWallClock,
} from '@sagitta/core/time/zonedTime.ts';
import Building from 'lucide-react-native/icons/building';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '../../components/Button.tsx';
import { FilterTabs } from '../../components/FilterTabs.tsx';
import { Column } from '../../components/Layout.tsx';
import { Screen } from '../../components/screen/Screen.tsx';
import { useScreenGutter } from '../../components/screen/useScreenGutter.ts';
import { EmptyState } from '../../components/states/EmptyState.tsx';
import { QueryContent } from '../../components/states/QueryContent.tsx';
import { spacing } from '../../constants/tokens.ts';
import { SECTION_ICONS } from '../../navigation/sections.ts';
import type { SectionParamList } from '../../navigation/types.ts';
import { useLocationsQuery } from '../../services/tenantService.ts';
import { joinLabels } from '../../utils/caseLabels.ts';
import { useCurrentTime } from '../../utils/useCurrentTime.ts';
import { useIsWorkspace } from '../../utils/useLayout.ts';
import { describeForeignZone } from '../../utils/zoneLabels.ts';
import { formatShortDate } from './appointmentLabels.ts';
import { AppointmentCalendar } from './AppointmentCalendar.tsx';
import { DaySchedule } from './DaySchedule.tsx';
import { ScheduleSkeleton } from './ScheduleSkeleton.tsx';
import { WaitingList } from './WaitingList.tsx';

type Props = BottomTabScreenProps<SectionParamList, 'Appointments'>;
type DayParams = NonNullable<SectionParamList['Appointments']>;

const DEFAULT_START_TIME = '09:00';

export function AppointmentsScreen({ route, navigation }: Props): ReactNode {
  const { t } = useTranslation();
  const { params = {} } = route;
  const locationsQuery = useLocationsQuery();
  const locations = locationsQuery.data?.items ?? [];
  const location =
    locations.find(({ id }) => id === params.locationId) ?? locations[0];
  if (location) {
    return (
      <DayScreen
        locations={locations}
        location={location}
        params={params}
        onParamsChange={(changes) => navigation.setParams(changes)}
      />
    );
  }
  return (
    <Screen
      title={t('sections.Appointments')}
      icon={SECTION_ICONS.Appointments}
      width="full">
      <QueryContent query={locationsQuery} skeleton={<ScheduleSkeleton />}>
        {() => (
          <EmptyState icon={Building} message={t('appointments.noLocations')} />
        )}
      </QueryContent>
    </Screen>
  );
}

interface DayScreenProps {
  locations: Location[];
  location: Location;
  params: DayParams;
  onParamsChange: (changes: DayParams) => void;
}

function DayScreen({
  locations,
  location,
  params,
  onParamsChange,
}: DayScreenProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isWide = useIsWorkspace();
  const gutter = useScreenGutter();
  const { id: locationId, timezone } = location;
  const { doctorId } = params;
  const today = getZonedDate(useCurrentTime(), timezone);
  const date = calendarDateSchema.safeParse(params.date).data ?? today;
  const morning = resolveWallClock(
    { date, time: DEFAULT_START_TIME },
    timezone,
  );
  return (
    <Screen
      title={t('sections.Appointments')}
      icon={SECTION_ICONS.Appointments}
      subtitle={joinLabels(
        formatShortDate(date),
        describeForeignZone(timezone, morning),
      )}
      width="full"
      scrolls={false}
      actions={
        date !== today && (
          <Button
            isCompact
            variant="secondary"
            label={t('appointments.today')}
            onPress={() => onParamsChange({ date: undefined })}
          />
        )
      }
      primaryAction={{
        label: t('appointments.book'),
        icon: Plus,
        onPress: () =>
          navigation.navigate('AppointmentForm', {
            locationId,
            doctorId,
            start: date === today ? undefined : morning,
          }),
      }}
      toolbar={
        locations.length > 1 && (
          <FilterTabs
            label={t('caseFields.location')}
            options={locations.map(({ id, name }) => ({
              value: id,
              label: name,
            }))}
            value={locationId}
            onChange={(id) =>
              onParamsChange({ locationId: id, doctorId: undefined })
            }
          />
        )
      }>
      <Column
        grows
        gap="xs"
        style={[{ paddingHorizontal: gutter }, isWide && styles.wide]}>
        <Column gap="lg" style={isWide && styles.sidePanel}>
          <AppointmentCalendar
            locationId={locationId}
            date={date}
            today={today}
            isCollapsible={!isWide}
            onSelect={(selectedDate) => onParamsChange({ date: selectedDate })}
          />
          {isWide && <WaitingList locationId={locationId} date={date} />}
        </Column>
        <DaySchedule
          location={location}
          date={date}
          doctorId={doctorId}
          appointmentId={params.appointmentId}
          onDoctorChange={(id) => onParamsChange({ doctorId: id })}
        />
      </Column>
    </Screen>
  );
}

const styles = StyleSheet.create({
  wide: { flexDirection: 'row', gap: spacing.xl, paddingBottom: spacing.xl },
  sidePanel: { width: 333 },
});
