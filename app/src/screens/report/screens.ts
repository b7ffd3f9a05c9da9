import type { ScreenDefinition } from '../../navigation/types.ts';
import { ReportScreen } from './ReportScreen.tsx';

export const reportScreens: ScreenDefinition[] = [
  { name: 'Report', path: 'cases/:caseId/report', component: ReportScreen },
];
