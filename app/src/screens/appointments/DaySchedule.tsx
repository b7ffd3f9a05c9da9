import { useNavigation } from '@react-navigation/native';
import {
  listDayColumns,
  type DayColumn,
} from '@sagitta/core/appointments/dayColumns.ts';
import type { DayBlock } from '@sagitta/core/appointments/dayLayout.ts';
import type { Location } from '@sagitta/core/tenants/schemas.ts';
import { MINUTE_MS } from '@sagitta/core/time/durations.ts';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FilterTabs } from '../../components/FilterTabs.tsx';
import { Column } from '../../components/Layout.tsx';
import { NoDoctorsState } from '../../components/records/NoDoctorsState.tsx';
import { Sheet } from '../../components/Sheet.tsx';
import { QueryContent } from '../../components/states/QueryContent.tsx';
import {
  cacheAppointment,
  useDayAppointmentsQuery,
} from '../../services/appointmentService.ts';
import { useDoctorsQuery } from '../../services/doctorService.ts';
import { AppointmentDetails } from './AppointmentDetails.tsx';
import { DayGrid } from './DayGrid.tsx';
import { ScheduleSkeleton } from './ScheduleSkeleton.tsx';
import { TIME_AXIS_WIDTH } from './TimeAxis.tsx';

const MIN_COLUMN_WIDTH = 220;

interface DayScheduleProps {
  location: Location;
  date: string;
  doctorId: string | undefined;
  /** An appointment to scroll to. */
  appointmentId: string | undefined;
  onDoctorChange: (doctorId: string) => void;
}

/** As many doctors as fit side by side. Tabs lead to the others. */
export function DaySchedule({
  location,
  date,
  doctorId,
  appointmentId,
  onDoctorChange,
}: DayScheduleProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const locationId = location.id;
  const doctorsQuery = useDoctorsQuery();
  const dayQuery = useDayAppointmentsQuery({ locationId, date });
  const [maxColumnCount, setMaxColumnCount] = useState(1);
  const [openedId, setOpenedId] = useState<string>();
  const closeSheet = (): void => setOpenedId(undefined);

  function openBlock(
    { appointment, start, end }: DayBlock,
    column: DayColumn,
  ): void {
    if (appointment) {
      cacheAppointment(appointment);
      return setOpenedId(appointment.id);
    }
    navigation.navigate('AppointmentForm', {
      locationId,
      doctorId: column.doctorId,
      start: new Date(start).toISOString(),
      durationMin: String(Math.floor((end - start) / MINUTE_MS)),
    });
  }

  function renderColumns(columns: DayColumn[]): ReactNode {
    if (columns.length === 0) return <NoDoctorsState locationId={locationId} />;
    const selectedIndex = Math.max(
      columns.findIndex((column) => column.doctorId === doctorId),
      0,
    );
    const firstIndex = Math.min(
      selectedIndex,
      Math.max(columns.length - maxColumnCount, 0),
    );
    return (
      <>
        {columns.length > maxColumnCount && (
          <FilterTabs
            wraps={maxColumnCount > 1}
            label={t('doctors.doctor')}
            options={columns.map((column) => ({
              value: column.doctorId,
              label: column.doctorName,
            }))}
            value={columns[selectedIndex]?.doctorId}
            onChange={onDoctorChange}
          />
        )}
        <DayGrid
          key={`${locationId} ${date}`}
          location={location}
          date={date}
          columns={columns.slice(firstIndex, firstIndex + maxColumnCount)}
          appointmentId={appointmentId}
          onBlockPress={openBlock}
        />
      </>
    );
  }

  const skeleton = <ScheduleSkeleton />;
  return (
    <Column
      grows
      gap="xs"
      onLayout={({ nativeEvent: { layout } }) => {
        // A screen behind another has no width.
        if (layout.width === 0) return;
        const count = (layout.width - TIME_AXIS_WIDTH) / MIN_COLUMN_WIDTH;
        setMaxColumnCount(Math.max(Math.floor(count), 1));
      }}>
      <QueryContent query={doctorsQuery} skeleton={skeleton}>
        {({ items: doctors }) => (
          <QueryContent query={dayQuery} skeleton={skeleton}>
            {({ items, otherLocationItems }) =>
              renderColumns(
                listDayColumns(locationId, doctors, [
                  ...items,
                  ...otherLocationItems,
                ]),
              )
            }
          </QueryContent>
        )}
      </QueryContent>
      {openedId !== undefined && (
        <Sheet title={t('appointments.appointment')} onDismiss={closeSheet}>
          <AppointmentDetails
            appointmentId={openedId}
            onNavigate={closeSheet}
            onDeleted={closeSheet}
          />
        </Sheet>
      )}
    </Column>
  );
}
