import type { ScreenDefinition } from '../../navigation/types.ts';
import { AdminScreen } from './AdminScreen.tsx';
import { AuditLogScreen } from './audit/AuditLogScreen.tsx';
import { LocationFormScreen } from './locations/LocationFormScreen.tsx';
import { LocationsScreen } from './locations/LocationsScreen.tsx';
import { InvitationFormScreen } from './team/InvitationFormScreen.tsx';
import { MemberScreen } from './team/MemberScreen.tsx';
import { TeamScreen } from './team/TeamScreen.tsx';
import { TenantSettingsScreen } from './TenantSettingsScreen.tsx';

const screens: ScreenDefinition[] = [
  { name: 'Admin', path: 'admin', component: AdminScreen },
  { name: 'Team', path: 'admin/team', component: TeamScreen },
  {
    name: 'InvitationForm',
    path: 'admin/invite',
    component: InvitationFormScreen,
  },
  { name: 'Member', path: 'admin/team/:membershipId', component: MemberScreen },
  { name: 'Locations', path: 'admin/locations', component: LocationsScreen },
  {
    name: 'LocationForm',
    path: 'admin/location/:locationId?',
    component: LocationFormScreen,
  },
  {
    name: 'TenantSettings',
    path: 'admin/settings',
    component: TenantSettingsScreen,
  },
  {
    name: 'AuditLog',
    path: 'admin/audit',
    component: AuditLogScreen,
    permission: 'audit:read',
  },
];

export const adminScreens = screens.map((screen): ScreenDefinition => ({
  permission: 'tenant:manage',
  ...screen,
}));
