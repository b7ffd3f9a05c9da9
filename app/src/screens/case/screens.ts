import type { ScreenDefinition } from '../../navigation/types.ts';
import { CaseScreen } from './CaseScreen.tsx';

export const caseScreens: ScreenDefinition[] = [
  { name: 'Case', path: 'cases/:caseId', component: CaseScreen },
];
