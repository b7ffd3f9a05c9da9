import type { ScreenDefinition } from '../../navigation/types.ts';
import { ChangePasswordScreen } from './ChangePasswordScreen.tsx';
import { DevicesScreen } from './DevicesScreen.tsx';
import { ProfileScreen } from './ProfileScreen.tsx';
import { SettingsScreen } from './SettingsScreen.tsx';

export const profileScreens: ScreenDefinition[] = [
  { name: 'Settings', path: 'settings', component: SettingsScreen },
  { name: 'Profile', path: 'settings/profile', component: ProfileScreen },
  {
    name: 'ChangePassword',
    path: 'settings/password',
    component: ChangePasswordScreen,
  },
  { name: 'Devices', path: 'settings/devices', component: DevicesScreen },
];
