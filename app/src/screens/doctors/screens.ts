import type { ScreenDefinition } from '../../navigation/types.ts';
import { DoctorFormScreen } from './DoctorFormScreen.tsx';
import { DoctorsScreen } from './DoctorsScreen.tsx';

const permission = 'doctors:manage';

export const doctorScreens: ScreenDefinition[] = [
  { name: 'Doctors', path: 'doctors', component: DoctorsScreen, permission },
  {
    name: 'DoctorForm',
    path: 'doctors/form',
    component: DoctorFormScreen,
    permission,
  },
];
