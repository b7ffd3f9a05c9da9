import { z } from 'zod';
import { dateSchema, idSchema } from '../api/fields.ts';
import { frameInfoSchema } from './frameInfo.ts';
import { seriesSchema } from './series.ts';

const manifestSeriesSchema = seriesSchema.extend({
  /** In display order. Read them with `expandFrames`. */
  frames: z.array(frameInfoSchema.partial()),
});

/** What a viewer needs besides pixels. It doesn't name the patient. */
export const manifestSchema = z.object({
  caseId: idSchema,
  /** Every image of this revision is listed. */
  studyRevision: z.int(),
  /** As the scanner recorded them, in its local time. The time is `HH:mm:ss`. */
  studyDate: dateSchema.nullable(),
  studyTime: z.string().nullable(),
  studyDescription: z.string(),
  /** Files that were refused or dropped, or can't be displayed. `getCaseFiles` lists them. */
  missingFileCount: z.int(),
  /** Files that wait for a confirmation of the patient. */
  withheldFileCount: z.int(),
  series: z.array(manifestSeriesSchema),
});
export type Manifest = z.infer<typeof manifestSchema>;
