import { getMonthStart } from '@sagitta/core/time/calendarDates.ts';
import { useState, type ReactNode } from 'react';
import {
  Calendar,
  type CalendarProps,
} from '../../components/calendar/Calendar.tsx';
import { useBusyDatesQuery } from '../../services/appointmentService.ts';

/** A calendar that marks the days with appointments at a location. */
export function AppointmentCalendar({
  locationId,
  ...props
}: CalendarProps & { locationId: string }): ReactNode {
  const [monthStart, setMonthStart] = useState(getMonthStart(props.date));
  const busyDatesQuery = useBusyDatesQuery({ locationId, date: monthStart });
  return (
    <Calendar
      {...props}
      busyDates={busyDatesQuery.data?.items}
      onMonthChange={setMonthStart}
    />
  );
}
