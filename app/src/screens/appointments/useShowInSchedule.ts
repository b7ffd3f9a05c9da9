import { useNavigation } from '@react-navigation/native';
import type { Appointment } from '@sagitta/core/appointments/schemas.ts';
import { getZonedDate } from '@sagitta/core/time/zonedTime.ts';

/** Returns a function that opens the day view at an appointment, closing the screens above it. */
export function useShowInSchedule(): (appointment: Appointment) => void {
  const navigation = useNavigation();
  return ({ id, locationId, doctorId, start, locationTimezone }) => {
    const date = getZonedDate(start, locationTimezone);
    navigation.navigate(
      'Sections',
      {
        screen: 'Appointments',
        params: { locationId, date, doctorId, appointmentId: id },
      },
      { pop: true },
    );
  };
}
