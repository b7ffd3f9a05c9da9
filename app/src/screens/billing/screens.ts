import { createLazyScreen } from '../../navigation/createLazyScreen.tsx';
import type { ScreenDefinition } from '../../navigation/types.ts';

const permission = 'billing:manage';

export const billingScreens: ScreenDefinition[] = [
  {
    name: 'Billing',
    path: 'billing',
    component: createLazyScreen('BillingScreen'),
    permission,
  },
  {
    name: 'InvoiceForm',
    path: 'invoices/form',
    component: createLazyScreen('InvoiceFormScreen'),
    permission,
  },
  {
    name: 'Invoice',
    path: 'invoices/:invoiceId',
    component: createLazyScreen('InvoiceScreen'),
    permission,
  },
];
