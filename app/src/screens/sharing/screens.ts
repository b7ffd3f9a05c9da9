import type { ScreenDefinition } from '../../navigation/types.ts';
import { ActiveLinksScreen } from './ActiveLinksScreen.tsx';
import { SharedCasesScreen } from './SharedCasesScreen.tsx';
import { ShareScreen } from './ShareScreen.tsx';

export const sharingScreens: ScreenDefinition[] = [
  {
    name: 'Share',
    path: 'cases/:caseId/share',
    component: ShareScreen,
    permission: 'cases:share',
  },
  { name: 'SharedCases', path: 'shared', component: SharedCasesScreen },
  {
    name: 'ActiveLinks',
    path: 'admin/share-links',
    component: ActiveLinksScreen,
    permission: 'tenant:manage',
  },
];
