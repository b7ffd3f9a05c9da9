import { z } from 'zod';
import { idSchema } from '../api/fields.ts';

export const MAX_FRAMES_PER_INSTANCE = 50_000;

/** A frame's lasting identity. Its index in a series changes when a late slice arrives. */
export const frameReferenceSchema = z.object({
  instanceId: idSchema,
  /** One-based, in the file's stored order, as in DICOM. */
  frameNumber: z.int().min(1).max(MAX_FRAMES_PER_INSTANCE),
});
export type FrameReference = z.infer<typeof frameReferenceSchema>;

export const VOI_FUNCTIONS = ['LINEAR', 'LINEAR_EXACT', 'SIGMOID'] as const;

/** In modality units. */
const voiWindowSchema = z.object({
  center: z.number(),
  width: z.number(),
  function: z.enum(VOI_FUNCTIONS),
  /** The file's own name for it. */
  label: z.string().optional(),
});
export type VoiWindow = z.infer<typeof voiWindowSchema>;

const lutSchema = z.object({
  /** The input that maps to `values[0]`. */
  firstValue: z.number(),
  bitsPerEntry: z.number(),
  values: z.array(z.number()),
  label: z.string().optional(),
});
export type Lut = z.infer<typeof lutSchema>;

/** In mm. `row` is the distance between rows, so it scales y (PS3.3 10.7.1.3). */
const spacingShape = { row: z.number(), column: z.number() };

const pixelSpacingSchema = z.object({
  ...spacingShape,
  /**
   * `patient`: a cross-section. `calibrated`: a projection, corrected for
   * magnification. `detector`: a projection, uncorrected. `ultrasound`: the first
   * of `ultrasoundRegions`, each of which is valid only inside its bounds.
   */
  source: z.enum(['patient', 'calibrated', 'detector', 'ultrasound']),
});
export type PixelSpacing = z.infer<typeof pixelSpacingSchema>;

/** A region with distance on both axes. The bounds are inclusive pixel indexes. */
const ultrasoundRegionSchema = z.object({
  ...spacingShape,
  minX: z.number(),
  minY: z.number(),
  maxX: z.number(),
  maxY: z.number(),
});
export type UltrasoundRegion = z.infer<typeof ultrasoundRegionSchema>;

/** In DICOM's patient coordinates: x to the left, y to posterior, z to the head. */
const vectorSchema = z.tuple([z.number(), z.number(), z.number()]);
export type Vector3 = z.infer<typeof vectorSchema>;

const imagePointSchema = z.tuple([z.number(), z.number()]);

/** The opening of a display shutter, in image pixels. `radius` counts columns. */
const shutterSchema = z.union([
  z.object({ points: z.array(imagePointSchema) }),
  z.object({ center: imagePointSchema, radius: z.number() }),
]);
export type Shutter = z.infer<typeof shutterSchema>;

export const frameInfoSchema = frameReferenceSchema.extend({
  instanceNumber: z.number().nullable(),
  rows: z.int(),
  columns: z.int(),
  /** Delivered as `rgb8`, whatever the file's photometric interpretation. */
  isColor: z.boolean(),
  /** MONOCHROME1, or PresentationLUTShape INVERSE. The lookup table applies it. */
  isMinimumWhite: z.boolean(),
  rescale: z.object({ slope: z.number(), intercept: z.number() }),
  /** Overrides `rescale`. */
  modalityLut: lutSchema.nullable(),
  /** The unit of modality values as the file codes it, such as `HU` or `BQML`. */
  valueUnit: z.string().nullable(),
  windows: z.array(voiWindowSchema),
  voiLuts: z.array(lutSchema),
  spacing: pixelSpacingSchema.nullable(),
  ultrasoundRegions: z.array(ultrasoundRegionSchema),
  /** A pixel's height over its width, from the spacing or else PixelAspectRatio. */
  pixelAspectRatio: z.number(),
  /** The centre of the first pixel, in mm. */
  position: vectorSchema.nullable(),
  /** Unit vectors of increasing x (along a row) and of increasing y. */
  orientation: z.tuple([vectorSchema, vectorSchema]).nullable(),
  /** Letters for the right and the bottom edge, such as `['L', 'F']`. */
  patientOrientation: z.tuple([z.string(), z.string()]).nullable(),
  frameOfReferenceUid: z.string().nullable(),
  sliceThickness: z.number().nullable(),
  laterality: z.string().nullable(),
  /** Such as `PA` or `MLO`. */
  view: z.string().nullable(),
  isLossy: z.boolean(),
  /** `getInstanceOverlays` has its content. */
  hasOverlayPlane: z.boolean(),
  hasDisplayShutter: z.boolean(),
  /** Empty if the shutter is a bitmap or is invalid. Absent in what version 0.2 stored. */
  shutters: z.array(shutterSchema).optional(),
  frameTimeMs: z.number().nullable(),
});
export type FrameInfo = z.infer<typeof frameInfoSchema>;
