import { createLazyScreen } from '../../navigation/createLazyScreen.tsx';
import type { ScreenDefinition } from '../../navigation/types.ts';
import { SearchScreen } from '../search/SearchScreen.tsx';

export const patientScreens: ScreenDefinition[] = [
  {
    name: 'Patients',
    path: 'patients',
    component: createLazyScreen('PatientsScreen'),
  },
  {
    name: 'Patient',
    path: 'patients/:patientId',
    component: createLazyScreen('PatientScreen'),
  },
  {
    name: 'PatientForm',
    path: 'patients/form',
    component: createLazyScreen('PatientFormScreen'),
    permission: 'records:write',
  },
  { name: 'Search', path: 'search', component: SearchScreen },
];
