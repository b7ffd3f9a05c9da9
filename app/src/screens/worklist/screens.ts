import { createLazyScreen } from '../../navigation/createLazyScreen.tsx';
import type { ScreenDefinition } from '../../navigation/types.ts';
import { DashboardScreen } from '../dashboard/DashboardScreen.tsx';
import { MoreScreen } from '../more/MoreScreen.tsx';
import { NotificationsScreen } from '../notifications/NotificationsScreen.tsx';
import { WorklistScreen } from './WorklistScreen.tsx';

export const worklistScreens: ScreenDefinition[] = [
  { name: 'Dashboard', path: '', component: DashboardScreen },
  { name: 'Worklist', path: 'worklist', component: WorklistScreen },
  {
    name: 'Notifications',
    path: 'notifications',
    component: NotificationsScreen,
  },
  {
    name: 'Readers',
    path: 'admin/duty',
    component: createLazyScreen('ReadersScreen'),
    permission: 'cases:manage',
  },
  { name: 'More', path: 'more', component: MoreScreen },
];
