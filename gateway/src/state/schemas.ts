import { PRIORITIES } from '@sagitta/core/cases/schemas.ts';
import { heartbeatSchema } from '@sagitta/core/reception/schemas.ts';
import { z } from 'zod';
import { orthancIdSchema } from '../orthanc/OrthancClient.ts';

export const installationSchema = z.object({ firstStartMs: z.number() });

/** Times are by Orthanc's clock and in its format, which sorts as text. */
export const cursorSchema = z.object({
  /** Of the last change that was read, as are `fingerprint` and `time`. */
  sequence: z.int(),
  fingerprint: z.string().optional(),
  time: z.string(),
  /** The first start, or the earliest `FORWARD_SINCE` so far. */
  earliestTime: z.string(),
  /** Of the changes up to `lastSequence`, those before `since` are skipped. */
  replay: z.object({ since: z.string(), lastSequence: z.int() }).optional(),
});
export type Cursor = z.infer<typeof cursorSchema>;

export const studyRecordSchema = z.object({
  id: orthancIdSchema,
  priority: z.enum(PRIORITIES),
  openedAtMs: z.number(),
  /** `stable`: Orthanc has announced it. `deleting`: the server has completed it. */
  stage: z.enum(['receiving', 'stable', 'deleting']),
});
export type StudyRecord = z.infer<typeof studyRecordSchema>;

export const refusalsSchema = heartbeatSchema.pick({
  refusedInstanceCount: true,
  recentRefusals: true,
});
export type Refusals = z.infer<typeof refusalsSchema>;
