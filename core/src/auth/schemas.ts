import { z } from 'zod';
import { idSchema } from '../api/fields.ts';

export const userProfileSchema = z.object({
  userId: idSchema,
  email: z.string(),
  displayName: z.string(),
  signatureName: z.string().nullable(),
});
export type UserProfile = z.infer<typeof userProfileSchema>;
