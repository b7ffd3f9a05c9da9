import type { ScreenDefinition } from '../../navigation/types.ts';
import { AdminScreen } from './AdminScreen.tsx';

export const adminScreens: ScreenDefinition[] = [
  {
    name: 'Admin',
    path: 'admin',
    component: AdminScreen,
    permission: 'tenant:manage',
  },
];
