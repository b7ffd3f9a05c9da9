import { z } from 'zod';

export const PUSH_PLATFORMS = ['ios', 'android', 'web'] as const;

const MAX_ADDRESS_LENGTH = 2048;

/**
 * The server posts to the endpoint, so it must belong to the push service of
 * Chrome, Chromium, Firefox, Edge or Safari.
 */
const WEB_PUSH_ENDPOINT =
  /^https:\/\/(fcm\.googleapis\.com|jmt17\.google\.com|updates\.push\.services\.mozilla\.com|[a-z\d-]+\.notify\.windows\.com|[a-z\d-]+\.push\.apple\.com)\/[!-~]+$/;

const addressSchema = z.string().max(MAX_ADDRESS_LENGTH);

export const pushDestinationSchema = z.discriminatedUnion('platform', [
  z.object({
    platform: z.literal('ios'),
    token: addressSchema.regex(/^[\da-f]{64,}$/i),
  }),
  z.object({
    platform: z.literal('android'),
    token: addressSchema.regex(/^[!-~]+$/),
  }),
  z.object({
    platform: z.literal('web'),
    endpoint: addressSchema.regex(WEB_PUSH_ENDPOINT),
    // A 65-byte P-256 point and a 16-byte secret, in base64url (RFC 8291).
    keys: z.object({
      p256dh: z.string().regex(/^[\w-]{87}=?$/),
      auth: z.string().regex(/^[\w-]{22}(==)?$/),
    }),
  }),
]);
export type PushDestination = z.infer<typeof pushDestinationSchema>;

export const pushSettingsSchema = z.object({
  /** The platforms for which the operator has supplied keys. */
  platforms: z.array(z.enum(PUSH_PLATFORMS)),
  vapidPublicKey: z.string().nullable(),
});
export type PushSettings = z.infer<typeof pushSettingsSchema>;
