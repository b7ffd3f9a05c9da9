import { createLazyScreen } from '../../navigation/createLazyScreen.tsx';
import type { ScreenDefinition } from '../../navigation/types.ts';

export const tenantScreens: ScreenDefinition[] = [
  {
    name: 'Tenants',
    path: 'organisations',
    component: createLazyScreen('TenantsScreen'),
  },
  {
    name: 'NewTenant',
    path: 'organisations/new',
    component: createLazyScreen('NewTenantScreen'),
  },
];
