import type { ScreenDefinition } from '../../navigation/types.ts';
import { ViewerScreen } from './ViewerScreen.tsx';
import { ViewerWindowScreen } from './ViewerWindowScreen.tsx';

export const viewerScreens: ScreenDefinition[] = [
  { name: 'Viewer', path: 'cases/:caseId/viewer', component: ViewerScreen },
  { name: 'ViewerWindow', path: 'images', component: ViewerWindowScreen },
];
