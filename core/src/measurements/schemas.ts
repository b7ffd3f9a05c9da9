import { z } from 'zod';
import { createTextSchema, idSchema } from '../api/fields.ts';
import { frameReferenceSchema, VOI_FUNCTIONS } from '../imaging/frameInfo.ts';
import { MEASUREMENT_KINDS, POINT_COUNTS } from './kinds.ts';

export const MAX_MEASUREMENTS_PER_CASE = 500;

/** [x, y] in pixels from the image's top left corner; the first pixel's centre is [0.5, 0.5]. */
const pointSchema = z.tuple([z.number().min(0), z.number().min(0)]);
export type ImagePoint = z.infer<typeof pointSchema>;

/** What a probe or an ellipse read from the lossless frame: modality values, or a colour. */
const pixelValuesSchema = z.union([
  z.object({ mean: z.number(), standardDeviation: z.number().min(0) }),
  z.object({ rgb: z.array(z.int().min(0).max(255)).length(3) }),
]);
export type PixelValues = z.infer<typeof pixelValuesSchema>;

export const measurementLabelSchema = z.object({
  label: createTextSchema(120),
});

/** Lengths, angles and areas are not stored: they follow from `points` and the frame's spacing. */
const measurementFieldsSchema = frameReferenceSchema.extend({
  ...measurementLabelSchema.shape,
  kind: z.enum(MEASUREMENT_KINDS),
  points: z.array(pointSchema).max(3),
  pixelValues: pixelValuesSchema.nullable(),
  /** The window that it was made under; null for the frame's default. */
  window: z
    .object({
      center: z.number(),
      width: z.number().positive(),
      function: z.enum(VOI_FUNCTIONS),
    })
    .nullable(),
});

export const measurementInputSchema = measurementFieldsSchema.refine(
  ({ kind, points }) => points.length === POINT_COUNTS[kind],
  { path: ['points'], error: 'invalid' },
);
export type MeasurementInput = z.infer<typeof measurementInputSchema>;

export const measurementSchema = measurementFieldsSchema.extend({
  id: idSchema,
  caseId: idSchema,
  /** Whether the caller may change or delete it. */
  isEditable: z.boolean(),
});
export type Measurement = z.infer<typeof measurementSchema>;

/** `frameCount` is what the series had when it was opened, so late images make it unopened again. */
export const openedSeriesSchema = z.object({
  seriesId: idSchema,
  frameCount: z.int32().min(1),
});
export type OpenedSeries = z.infer<typeof openedSeriesSchema>;
