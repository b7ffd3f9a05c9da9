import type { ScreenDefinition } from '../../navigation/types.ts';
import { ChatScreen } from './ChatScreen.tsx';

export const chatScreens: ScreenDefinition[] = [
  { name: 'Chat', path: 'cases/:caseId/chat', component: ChatScreen },
];
