import { createLazyScreen } from '../../navigation/createLazyScreen.tsx';
import type { ScreenDefinition } from '../../navigation/types.ts';
import { SettingsScreen } from './SettingsScreen.tsx';

export const profileScreens: ScreenDefinition[] = [
  { name: 'Settings', path: 'settings', component: SettingsScreen },
  {
    name: 'Profile',
    path: 'settings/profile',
    component: createLazyScreen('ProfileScreen'),
  },
  {
    name: 'ChangePassword',
    path: 'settings/password',
    component: createLazyScreen('ChangePasswordScreen'),
  },
  {
    name: 'Devices',
    path: 'settings/devices',
    component: createLazyScreen('DevicesScreen'),
  },
];
