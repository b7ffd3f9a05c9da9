import { createLazyScreen } from '../../navigation/createLazyScreen.tsx';
import type { ScreenDefinition } from '../../navigation/types.ts';

const screens: ScreenDefinition[] = [
  { name: 'Admin', path: 'admin', component: createLazyScreen('AdminScreen') },
  {
    name: 'Team',
    path: 'admin/team',
    component: createLazyScreen('TeamScreen'),
  },
  {
    name: 'InvitationForm',
    path: 'admin/invite',
    component: createLazyScreen('InvitationFormScreen'),
  },
  {
    name: 'Member',
    path: 'admin/team/:membershipId',
    component: createLazyScreen('MemberScreen'),
  },
  {
    name: 'Locations',
    path: 'admin/locations',
    component: createLazyScreen('LocationsScreen'),
  },
  {
    name: 'LocationForm',
    path: 'admin/location/:locationId?',
    component: createLazyScreen('LocationFormScreen'),
  },
  {
    name: 'TenantSettings',
    path: 'admin/settings',
    component: createLazyScreen('TenantSettingsScreen'),
  },
  {
    name: 'AuditLog',
    path: 'admin/audit',
    component: createLazyScreen('AuditLogScreen'),
    permission: 'audit:read',
  },
];

export const adminScreens = screens.map((screen): ScreenDefinition => ({
  permission: 'tenant:manage',
  ...screen,
}));
