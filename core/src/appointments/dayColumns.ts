import { isDoctorActiveAt, type Doctor } from '../doctors/schemas.ts';
import type { Appointment } from './schemas.ts';

export interface DayColumn {
  doctorId: string;
  doctorName: string;
  specialty: string;
  /** False for a doctor who was archived or has left the location. */
  isBookable: boolean;
  /** With those at the caller's other locations. */
  appointments: Appointment[];
}

/** The location's doctors, then any former doctor who still has appointments there. */
export function listDayColumns(
  locationId: string,
  doctors: Doctor[],
  appointments: Appointment[],
): DayColumn[] {
  const columns = new Map<
    string,
    Omit<DayColumn, 'doctorId' | 'appointments'>
  >();
  for (const doctor of doctors) {
    if (!isDoctorActiveAt(doctor, locationId)) continue;
    const { id, name, specialty } = doctor;
    columns.set(id, { doctorName: name, specialty, isBookable: true });
  }
  for (const { doctorId, doctorName, ...appointment } of appointments) {
    if (appointment.locationId !== locationId || columns.has(doctorId))
      continue;
    columns.set(doctorId, { doctorName, specialty: '', isBookable: false });
  }
  return Array.from(columns, ([doctorId, column]) => ({
    ...column,
    doctorId,
    appointments: appointments.filter((item) => item.doctorId === doctorId),
  }));
}
