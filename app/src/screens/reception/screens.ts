import { createLazyScreen } from '../../navigation/createLazyScreen.tsx';
import type { ScreenDefinition } from '../../navigation/types.ts';

export const receptionScreens: ScreenDefinition[] = [
  {
    name: 'Reception',
    path: 'admin/scanners',
    component: createLazyScreen('ReceptionScreen'),
    permission: 'tenant:manage',
  },
  {
    name: 'LocationReception',
    path: 'admin/scanners/:locationId',
    component: createLazyScreen('LocationReceptionScreen'),
    permission: 'tenant:manage',
  },
  {
    name: 'StudyReviews',
    path: 'worklist/review',
    component: createLazyScreen('StudyReviewsScreen'),
    permission: 'cases:write',
  },
  {
    name: 'StudyReview',
    path: 'worklist/review/:studyReviewId',
    component: createLazyScreen('StudyReviewScreen'),
    permission: 'cases:write',
  },
];
