import type { ScreenDefinition } from '../../navigation/types.ts';
import { AppointmentFormScreen } from './AppointmentFormScreen.tsx';
import { AppointmentScreen } from './AppointmentScreen.tsx';
import { AppointmentsScreen } from './AppointmentsScreen.tsx';

export const appointmentScreens: ScreenDefinition[] = [
  {
    name: 'Appointments',
    path: 'appointments',
    component: AppointmentsScreen,
    permission: 'records:write',
  },
  {
    name: 'AppointmentForm',
    path: 'appointments/form',
    component: AppointmentFormScreen,
    permission: 'records:write',
  },
  {
    name: 'Appointment',
    path: 'appointments/:appointmentId',
    component: AppointmentScreen,
  },
];
