import { createLazyScreen } from '../../navigation/createLazyScreen.tsx';
import type { ScreenDefinition } from '../../navigation/types.ts';

const permission = 'doctors:manage';

export const doctorScreens: ScreenDefinition[] = [
  {
    name: 'Doctors',
    path: 'doctors',
    component: createLazyScreen('DoctorsScreen'),
    permission,
  },
  {
    name: 'DoctorForm',
    path: 'doctors/form',
    component: createLazyScreen('DoctorFormScreen'),
    permission,
  },
];
