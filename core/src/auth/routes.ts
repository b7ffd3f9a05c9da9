import { z } from 'zod';
import { defineRoute } from '../api/defineRoute.ts';
import {
  createTextSchema,
  emailSchema,
  idParamsSchema,
} from '../api/fields.ts';
import { createPageSchema } from '../api/pagination.ts';
import {
  challengeResponseSchema,
  challengeSchema,
  credentialsSchema,
  LANGUAGES,
  newSessionSchema,
  passwordChangeSchema,
  passwordResetSchema,
  passwordSchema,
  profileNamesSchema,
  registrationSchema,
  sessionSummarySchema,
  unlockedSessionSchema,
  unlockProofSchema,
  userProfileSchema,
  textOrNumberCodeSchema,
} from './schemas.ts';
import { IDLE_LOCK_TIMEOUT_MS } from './sessionLimits.ts';

/** The language of the e-mail that a route sends. */
const language = z.enum(LANGUAGES).default('en');

export const authRoutes = {
  register: defineRoute({
    method: 'POST',
    path: '/auth/register',
    summary: 'Send a code whose verification creates the account',
    access: 'public',
    body: registrationSchema.extend({ language }),
    response: challengeSchema,
  }),
  signIn: defineRoute({
    method: 'POST',
    path: '/auth/login',
    summary: 'Check the password and send a code',
    access: 'public',
    body: credentialsSchema.extend({ language }),
    response: challengeSchema,
  }),
  verifyCode: defineRoute({
    method: 'POST',
    path: '/auth/verify',
    summary: 'Exchange the code of a sign-in or registration for a session',
    access: 'public',
    body: challengeResponseSchema.extend({
      code: textOrNumberCodeSchema,
      /** Sent by the phone app, which gets an `unlockSecret` for its secure storage. */
      phone: z.object({ name: createTextSchema(255) }).optional(),
    }),
    response: newSessionSchema,
  }),
  resendCode: defineRoute({
    method: 'POST',
    path: '/auth/resend',
    summary: "Replace a challenge's code and send the new one",
    access: 'public',
    body: challengeSchema.extend({ language }),
  }),
  getUnblockPage: defineRoute({
    method: 'GET',
    path: '/auth/unblock/:token',
    summary: 'Get the page of an e-mailed unblock link',
    access: 'public',
    params: z.object({ token: z.string() }),
    responseContentType: 'text/html',
  }),
  confirmUnblockLink: defineRoute({
    method: 'POST',
    path: '/auth/unblock/:token',
    summary: "Exempt the caller's network from an account's public rate limits",
    access: 'public',
    params: z.object({ token: z.string() }),
    responseContentType: 'text/html',
  }),
  requestPasswordReset: defineRoute({
    method: 'POST',
    path: '/auth/reset',
    summary: 'Send a code that permits setting a new password',
    access: 'public',
    body: z.object({ email: emailSchema, language }),
    response: challengeSchema,
  }),
  resetPassword: defineRoute({
    method: 'POST',
    path: '/auth/reset/confirm',
    summary: 'Set a new password and end every session',
    access: 'public',
    body: passwordResetSchema,
  }),
  getSession: defineRoute({
    method: 'GET',
    path: '/auth/session',
    summary: 'Get the profile and the storage key of an unlocked session',
    access: 'session',
    response: unlockedSessionSchema,
  }),
  reportActivity: defineRoute({
    method: 'POST',
    path: '/auth/activity',
    summary: 'Postpone the idle lock for user input that was `idleMs` ago',
    access: 'session',
    body: z.object({
      idleMs: z.int().min(0).max(IDLE_LOCK_TIMEOUT_MS).default(0),
    }),
  }),
  lockSession: defineRoute({
    method: 'POST',
    path: '/auth/lock',
    summary: 'Lock the session now',
    access: 'session',
  }),
  unlockSession: defineRoute({
    method: 'POST',
    path: '/auth/unlock',
    summary: "Unlock the session with the password or the phone's secret",
    access: 'session',
    allowsLockedSession: true,
    body: unlockProofSchema,
    response: unlockedSessionSchema,
  }),
  signOut: defineRoute({
    method: 'POST',
    path: '/auth/logout',
    summary: 'End the session',
    access: 'session',
    allowsLockedSession: true,
  }),
  reauthenticate: defineRoute({
    method: 'POST',
    path: '/auth/reauth',
    summary: 'Exchange the password for a token that permits one signature',
    access: 'session',
    body: z.object({ password: passwordSchema }),
    response: z.object({ reauthToken: z.string() }),
  }),
  getProfile: defineRoute({
    method: 'GET',
    path: '/me',
    summary: "Get the caller's profile",
    access: 'session',
    response: userProfileSchema,
  }),
  updateProfile: defineRoute({
    method: 'PUT',
    path: '/me',
    summary: "Change the caller's display name and signature name",
    access: 'session',
    body: profileNamesSchema,
    response: userProfileSchema,
  }),
  acceptDisclaimer: defineRoute({
    method: 'POST',
    path: '/me/disclaimer',
    summary: 'Record that the caller accepted the disclaimer',
    access: 'session',
    response: userProfileSchema,
  }),
  changePassword: defineRoute({
    method: 'POST',
    path: '/me/password',
    summary: "Change the password and end the caller's other sessions",
    access: 'session',
    body: passwordChangeSchema,
  }),
  listSessions: defineRoute({
    method: 'GET',
    path: '/me/sessions',
    summary: "List the caller's signed-in devices",
    access: 'session',
    response: createPageSchema(sessionSummarySchema),
  }),
  revokeSession: defineRoute({
    method: 'DELETE',
    path: '/me/sessions/:id',
    summary: "Sign out one of the caller's devices",
    access: 'session',
    params: idParamsSchema,
  }),
};
