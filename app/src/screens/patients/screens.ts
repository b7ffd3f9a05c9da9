import type { ScreenDefinition } from '../../navigation/types.ts';
import { SearchScreen } from '../search/SearchScreen.tsx';
import { PatientFormScreen } from './PatientFormScreen.tsx';
import { PatientScreen } from './PatientScreen.tsx';
import { PatientsScreen } from './PatientsScreen.tsx';

export const patientScreens: ScreenDefinition[] = [
  { name: 'Patients', path: 'patients', component: PatientsScreen },
  { name: 'Patient', path: 'patients/:patientId', component: PatientScreen },
  {
    name: 'PatientForm',
    path: 'patients/form',
    component: PatientFormScreen,
    permission: 'records:write',
  },
  { name: 'Search', path: 'search', component: SearchScreen },
];
