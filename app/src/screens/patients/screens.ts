import type { ScreenDefinition } from '../../navigation/types.ts';

export const patientScreens: ScreenDefinition[] = [];
