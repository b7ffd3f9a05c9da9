import { z } from 'zod';

const overlayPlaneSchema = z.object({
  /** Null if it applies to every frame of the instance. */
  frameNumber: z.int().nullable(),
  /** The x, y and length of each horizontal run of set bits, in image pixels from 0. */
  runs: z.array(z.tuple([z.int(), z.int(), z.int()])),
});
export type OverlayPlane = z.infer<typeof overlayPlaneSchema>;

export const instanceOverlaysSchema = z.object({
  planes: z.array(overlayPlaneSchema),
  /** False if a plane was left out as unsupported, damaged or too large. */
  isComplete: z.boolean(),
});
export type InstanceOverlays = z.infer<typeof instanceOverlaysSchema>;
