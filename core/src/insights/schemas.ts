import { z } from 'zod';
import { idSchema, timestampSchema } from '../api/fields.ts';
import { frameReferenceSchema } from '../imaging/frameInfo.ts';

const INSIGHT_STATUSES = ['pending', 'done', 'failed'] as const;
export type InsightStatus = (typeof INSIGHT_STATUSES)[number];

const fractionSchema = z.number().min(0).max(1);

const storedFindingSchema = frameReferenceSchema.extend({
  text: z.string(),
  /** [x, y, width, height] as fractions of the frame's columns and rows. */
  box: z.tuple([
    fractionSchema,
    fractionSchema,
    fractionSchema,
    fractionSchema,
  ]),
  confidence: fractionSchema,
});
export type StoredFinding = z.infer<typeof storedFindingSchema>;

const findingSchema = storedFindingSchema.extend({
  seriesUid: z.string(),
  /** Zero-based, in the series' present display order. */
  frame: z.int(),
});
export type Finding = z.infer<typeof findingSchema>;

export const insightSchema = z.object({
  id: idSchema,
  caseId: idSchema,
  status: z.enum(INSIGHT_STATUSES),
  findings: z.array(findingSchema),
  draftText: z.string(),
  model: z.string(),
  /** How many of the study's `imageCount` images, at `studyRevision`, the model was given. */
  analyzedImageCount: z.int(),
  imageCount: z.int(),
  studyRevision: z.int(),
  createdAt: timestampSchema,
});
export type AiInsight = z.infer<typeof insightSchema>;
