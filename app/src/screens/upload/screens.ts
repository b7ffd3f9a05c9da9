import type { ScreenDefinition } from '../../navigation/types.ts';
import { UploadQueueScreen } from './queue/UploadQueueScreen.tsx';
import { UploadScreen } from './selection/UploadScreen.tsx';

export const uploadScreens: ScreenDefinition[] = [
  {
    name: 'Upload',
    path: 'upload',
    component: UploadScreen,
    permission: 'cases:write',
  },
  {
    name: 'UploadQueue',
    path: 'uploads',
    component: UploadQueueScreen,
    permission: 'cases:write',
  },
];
