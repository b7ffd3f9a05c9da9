import { z } from 'zod';
import { defineRoute } from '../api/defineRoute.ts';
import { userProfileSchema } from './schemas.ts';

export const authRoutes = {
  reauthenticate: defineRoute({
    method: 'POST',
    path: '/auth/reauth',
    summary: 'Exchange the password for a token that permits one signature',
    access: 'session',
    body: z.object({ password: z.string().min(1).max(1024) }),
    response: z.object({ reauthToken: z.string() }),
  }),
  getProfile: defineRoute({
    method: 'GET',
    path: '/me',
    summary: "Get the caller's profile",
    access: 'session',
    response: userProfileSchema,
  }),
};
