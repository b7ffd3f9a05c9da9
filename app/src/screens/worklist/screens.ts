import type { ScreenDefinition } from '../../navigation/types.ts';
import { DashboardScreen } from '../dashboard/DashboardScreen.tsx';
import { MoreScreen } from '../more/MoreScreen.tsx';
import { NotificationsScreen } from '../notifications/NotificationsScreen.tsx';
import { ReadersScreen } from './readers/ReadersScreen.tsx';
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
    component: ReadersScreen,
    permission: 'cases:manage',
  },
  { name: 'More', path: 'more', component: MoreScreen },
];
