import { createLazyScreen } from '../../navigation/createLazyScreen.tsx';
import type { ScreenDefinition } from '../../navigation/types.ts';
import { ReportScreen } from './ReportScreen.tsx';

export const reportScreens: ScreenDefinition[] = [
  { name: 'Report', path: 'cases/:caseId/report', component: ReportScreen },
  {
    name: 'Templates',
    path: 'admin/templates',
    component: createLazyScreen('TemplatesScreen'),
    permission: 'templates:manage',
  },
  {
    name: 'TemplateForm',
    path: 'admin/templates/edit/:templateId?',
    component: createLazyScreen('TemplateFormScreen'),
    permission: 'templates:manage',
  },
];
