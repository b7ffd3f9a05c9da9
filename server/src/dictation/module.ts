import { dictationRoutes } from '@sagitta/core/dictation/routes.ts';
import { implementRoute } from '../infrastructure/http/implementRoute.ts';
import type { DomainModule } from '../services.ts';
import { transcribeRecording } from './transcribeRecording.ts';

export const dictationModule: DomainModule = {
  routes: [
    implementRoute(dictationRoutes.getDictationStatus, ({ services }) => ({
      isConfigured: services.transcriber !== null,
    })),
    implementRoute(dictationRoutes.transcribeRecording, transcribeRecording),
  ],
};
