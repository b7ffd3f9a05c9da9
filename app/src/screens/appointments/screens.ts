import { createLazyScreen } from '../../navigation/createLazyScreen.tsx';
import type { ScreenDefinition } from '../../navigation/types.ts';

export const appointmentScreens: ScreenDefinition[] = [
  {
    name: 'Appointments',
    path: 'appointments',
    component: createLazyScreen('AppointmentsScreen'),
    permission: 'records:write',
  },
  {
    name: 'AppointmentForm',
    path: 'appointments/form',
    component: createLazyScreen('AppointmentFormScreen'),
    permission: 'records:write',
  },
  {
    name: 'Appointment',
    path: 'appointments/:appointmentId',
    component: createLazyScreen('AppointmentScreen'),
  },
];
