import { createLazyScreen } from '../../navigation/createLazyScreen.tsx';
import type { ScreenDefinition } from '../../navigation/types.ts';

export const sharingScreens: ScreenDefinition[] = [
  {
    name: 'Share',
    path: 'cases/:caseId/share',
    component: createLazyScreen('ShareScreen'),
    permission: 'cases:share',
  },
  {
    name: 'SharedCases',
    path: 'shared',
    component: createLazyScreen('SharedCasesScreen'),
  },
  {
    name: 'ActiveLinks',
    path: 'admin/share-links',
    component: createLazyScreen('ActiveLinksScreen'),
    permission: 'tenant:manage',
  },
];
