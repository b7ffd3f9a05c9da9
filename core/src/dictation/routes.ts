import { z } from 'zod';
import { defineRoute } from '../api/defineRoute.ts';

export const dictationRoutes = {
  getDictationStatus: defineRoute({
    method: 'GET',
    path: '/transcribe/status',
    summary: 'Tell whether this server has a transcriber',
    access: 'reports:write',
    response: z.object({ isConfigured: z.boolean() }),
  }),
  transcribeRecording: defineRoute({
    method: 'POST',
    path: '/transcribe',
    summary: 'Transcribe an M4A, WebM, Ogg or WAV recording. Nothing is stored',
    access: 'reports:write',
    bodyContentType: 'application/octet-stream',
    response: z.object({ text: z.string() }),
  }),
};
