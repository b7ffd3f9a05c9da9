import type { ScreenDefinition } from '../../navigation/types.ts';
import { TemplateFormScreen } from '../templates/TemplateFormScreen.tsx';
import { TemplatesScreen } from '../templates/TemplatesScreen.tsx';
import { ReportScreen } from './ReportScreen.tsx';

export const reportScreens: ScreenDefinition[] = [
  { name: 'Report', path: 'cases/:caseId/report', component: ReportScreen },
  {
    name: 'Templates',
    path: 'admin/templates',
    component: TemplatesScreen,
    permission: 'templates:manage',
  },
  {
    name: 'TemplateForm',
    path: 'admin/templates/edit/:templateId?',
    component: TemplateFormScreen,
    permission: 'templates:manage',
  },
];
