import type { AppointmentStatus } from '@sagitta/core/appointments/schemas.ts';
import { addDays } from '@sagitta/core/time/calendarDates.ts';
import {
  getZonedDate,
  resolveWallClock,
} from '@sagitta/core/time/zonedTime.ts';
import { createTestAppointment } from '../fixtures/appointments.ts';
import type { Demo } from './Demo.ts';
import type { DemoPatientName } from './patients.ts';
import type { DemoDoctors } from './seedDoctors.ts';

const DEMO_APPOINTMENTS: [
  dayOffset: number,
  time: string,
  durationMin: number,
  doctorName: keyof DemoDoctors,
  patientName: DemoPatientName,
  status?: AppointmentStatus,
][] = [
  [-1, '11:00', 30, 'raman', 'mensah', 'no_show'],
  [0, '09:00', 30, 'okafor', 'nair', 'arrived'],
  [0, '09:30', 15, 'raman', 'chen', 'arrived'],
  [0, '09:45', 45, 'okafor', 'oconnell', 'cancelled'],
  [0, '10:00', 30, 'okafor', 'mensah'],
  [0, '10:30', 10, 'hale', 'haddad'],
  [0, '11:30', 60, 'hale', 'nair'],
  [0, '14:00', 20, 'raman', 'whitfield'],
  [0, '16:30', 30, 'okafor', 'haddad'],
  [0, '09:00', 40, 'lewandowska', 'kowalczyk', 'arrived'],
  [0, '12:00', 30, 'lewandowska', 'shevchenko'],
  [0, '14:00', 30, 'okafor', 'dabrowski'],
  [1, '09:30', 45, 'okafor', 'oconnell'],
  [1, '11:00', 20, 'raman', 'mensah'],
  [1, '10:00', 30, 'lewandowska', 'dabrowski'],
  [2, '13:30', 30, 'hale', 'chen'],
  [4, '10:00', 30, 'raman', 'whitfield'],
  [4, '15:00', 40, 'lewandowska', 'kowalczyk'],
  [6, '09:00', 30, 'hale', 'nair'],
];

export async function seedAppointments(
  { tenant, patients }: Demo,
  doctors: DemoDoctors,
): Promise<void> {
  for (const [
    dayOffset,
    time,
    durationMin,
    doctorName,
    patientName,
    status,
  ] of DEMO_APPOINTMENTS) {
    const { id: patientId, location } = patients[patientName];
    const date = addDays(
      getZonedDate(Date.now(), location.timezone),
      dayOffset,
    );
    await createTestAppointment(tenant, {
      patientId,
      doctorId: doctors[doctorName].id,
      locationId: location.id,
      start: resolveWallClock({ date, time }, location.timezone),
      durationMin,
      status,
    });
  }
}
