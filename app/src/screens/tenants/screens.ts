import type { ScreenDefinition } from '../../navigation/types.ts';
import { NewTenantScreen } from './NewTenantScreen.tsx';
import { TenantsScreen } from './TenantsScreen.tsx';

export const tenantScreens: ScreenDefinition[] = [
  { name: 'Tenants', path: 'organisations', component: TenantsScreen },
  { name: 'NewTenant', path: 'organisations/new', component: NewTenantScreen },
];
