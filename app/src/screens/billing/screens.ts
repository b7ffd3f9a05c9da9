import type { ScreenDefinition } from '../../navigation/types.ts';
import { BillingScreen } from './BillingScreen.tsx';
import { InvoiceFormScreen } from './InvoiceFormScreen.tsx';
import { InvoiceScreen } from './InvoiceScreen.tsx';

const permission = 'billing:manage';

export const billingScreens: ScreenDefinition[] = [
  { name: 'Billing', path: 'billing', component: BillingScreen, permission },
  {
    name: 'InvoiceForm',
    path: 'invoices/form',
    component: InvoiceFormScreen,
    permission,
  },
  {
    name: 'Invoice',
    path: 'invoices/:invoiceId',
    component: InvoiceScreen,
    permission,
  },
];
