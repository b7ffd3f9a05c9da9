import { z } from 'zod';
import { defineRoute } from '../api/defineRoute.ts';
import { LANGUAGES } from '../auth/schemas.ts';
import { pushDestinationSchema, pushSettingsSchema } from './schemas.ts';

export const pushRoutes = {
  getPushSettings: defineRoute({
    method: 'GET',
    path: '/push/settings',
    summary: 'List the platforms that this server can push to',
    access: 'session',
    response: pushSettingsSchema,
  }),
  savePushSubscription: defineRoute({
    method: 'PUT',
    path: '/push/subscription',
    summary:
      "Push the caller's notifications to this device until it signs out",
    access: 'session',
    body: z.object({
      destination: pushDestinationSchema,
      language: z.enum(LANGUAGES),
    }),
  }),
};
