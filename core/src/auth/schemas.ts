import { z } from 'zod';
import {
  createRequiredTextSchema,
  createTextSchema,
  emailSchema,
  idSchema,
  timestampSchema,
} from '../api/fields.ts';
import { CODE_LENGTH } from './codeLimits.ts';

export const MIN_PASSWORD_LENGTH = 8;

export const LANGUAGES = ['en', 'pl'] as const;
export type Language = (typeof LANGUAGES)[number];
export const languageSchema = z.enum(LANGUAGES).default('en');

/** Never trimmed: spaces are part of a password. */
export const passwordSchema = z.string().min(1).max(1024);
/** The server also refuses common passwords, from a list too large for the app. */
const newPasswordSchema = passwordSchema.min(MIN_PASSWORD_LENGTH);

/** Keeps the digits of typed or pasted text, such as "123 456". */
export function extractCodeDigits(text: string): string {
  return text.normalize('NFKC').replace(/\D/g, '');
}

const codeSchema = z
  .string()
  .max(200)
  .overwrite(extractCodeDigits)
  .length(CODE_LENGTH, 'incomplete_code');

/** A code that is sent as a JSON number has lost its leading zeros. */
export const textOrNumberCodeSchema = z
  .union([
    z.string(),
    z
      .int()
      .min(0)
      .transform((code) => `${code}`.padStart(CODE_LENGTH, '0')),
  ])
  .pipe(codeSchema);

const displayNameSchema = createRequiredTextSchema(120);

export const credentialsSchema = z.object({
  email: emailSchema,
  password: passwordSchema,
});
export type Credentials = z.infer<typeof credentialsSchema>;

export const registrationSchema = z.object({
  displayName: displayNameSchema,
  email: emailSchema,
  password: newPasswordSchema,
});
export type Registration = z.infer<typeof registrationSchema>;

export const challengeSchema = z.object({ challengeId: idSchema });
export type Challenge = z.infer<typeof challengeSchema>;

export const challengeResponseSchema = challengeSchema.extend({
  code: codeSchema,
});
export type ChallengeResponse = z.infer<typeof challengeResponseSchema>;

export const passwordResetSchema = challengeResponseSchema.extend({
  password: newPasswordSchema,
});
export type PasswordReset = z.infer<typeof passwordResetSchema>;

export const passwordChangeSchema = z.object({
  currentPassword: passwordSchema,
  newPassword: newPasswordSchema,
});
export type PasswordChange = z.infer<typeof passwordChangeSchema>;

export const unlockProofSchema = z.union([
  z.object({ password: passwordSchema }),
  z.object({ unlockSecret: z.string().min(1).max(200) }),
]);
export type UnlockProof = z.infer<typeof unlockProofSchema>;

export const userProfileSchema = z.object({
  userId: idSchema,
  email: z.string(),
  displayName: z.string(),
  signatureName: z.string().nullable(),
  disclaimerAcceptedAt: timestampSchema.nullable(),
});
export type UserProfile = z.infer<typeof userProfileSchema>;

export const profileNamesSchema = z.object({
  displayName: displayNameSchema,
  /** Empty or null means that reports are signed with `displayName`. */
  signatureName: createTextSchema(120)
    .nullable()
    .transform((name) => name || null),
});
export type ProfileNames = z.infer<typeof profileNamesSchema>;

export const unlockedSessionSchema = z.object({
  profile: userProfileSchema,
  /** The user's key for data stored on a device: 32 bytes in base64. */
  storageKey: z.string(),
});
export type UnlockedSession = z.infer<typeof unlockedSessionSchema>;

export const newSessionSchema = unlockedSessionSchema.extend({
  token: z.string(),
  /** Unlocks this session in place of the password. Null unless requested. */
  unlockSecret: z.string().nullable(),
});
export type NewSession = z.infer<typeof newSessionSchema>;

export const sessionSummarySchema = z.object({
  id: idSchema,
  /** Empty if the client is unknown. */
  deviceName: z.string(),
  isMobile: z.boolean(),
  isCurrent: z.boolean(),
  receivesPush: z.boolean(),
  createdAt: timestampSchema,
  lastActiveAt: timestampSchema,
});
export type SessionSummary = z.infer<typeof sessionSummarySchema>;
