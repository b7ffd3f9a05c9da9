import type { ScreenDefinition } from '../../navigation/types.ts';
import { OrderFormScreen } from './OrderFormScreen.tsx';
import { VisitFormScreen } from './VisitFormScreen.tsx';
import { VisitScreen } from './VisitScreen.tsx';
import { VisitsScreen } from './VisitsScreen.tsx';

export const visitScreens: ScreenDefinition[] = [
  { name: 'Visits', path: 'visits', component: VisitsScreen },
  { name: 'Visit', path: 'visits/:visitId', component: VisitScreen },
  {
    name: 'VisitForm',
    path: 'visits/form',
    component: VisitFormScreen,
    permission: 'records:write',
  },
  {
    name: 'OrderForm',
    path: 'orders/form',
    component: OrderFormScreen,
    permission: 'cases:write',
  },
];
