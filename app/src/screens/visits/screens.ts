import { createLazyScreen } from '../../navigation/createLazyScreen.tsx';
import type { ScreenDefinition } from '../../navigation/types.ts';

export const visitScreens: ScreenDefinition[] = [
  {
    name: 'Visits',
    path: 'visits',
    component: createLazyScreen('VisitsScreen'),
  },
  {
    name: 'Visit',
    path: 'visits/:visitId',
    component: createLazyScreen('VisitScreen'),
  },
  {
    name: 'VisitForm',
    path: 'visits/form',
    component: createLazyScreen('VisitFormScreen'),
    permission: 'records:write',
  },
  {
    name: 'OrderForm',
    path: 'orders/form',
    component: createLazyScreen('OrderFormScreen'),
    permission: 'cases:write',
  },
];
