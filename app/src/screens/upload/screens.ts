import { createLazyScreen } from '../../navigation/createLazyScreen.tsx';
import type { ScreenDefinition } from '../../navigation/types.ts';

export const uploadScreens: ScreenDefinition[] = [
  {
    name: 'Upload',
    path: 'upload',
    component: createLazyScreen('UploadScreen'),
    permission: 'cases:write',
  },
  {
    name: 'UploadQueue',
    path: 'uploads',
    component: createLazyScreen('UploadQueueScreen'),
    permission: 'cases:write',
  },
];
