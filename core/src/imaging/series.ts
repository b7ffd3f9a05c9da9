import { z } from 'zod';
import { idSchema } from '../api/fields.ts';

/** A viewer opens on the first `diagnostic` series. */
const SERIES_KINDS = ['diagnostic', 'localizer', 'dose_screen'] as const;
export type SeriesKind = (typeof SERIES_KINDS)[number];

/** Spacing and window are the first stored frame's; the manifest has every frame's. */
export const seriesSchema = z.object({
  id: idSchema,
  seriesUid: z.string(),
  seriesNumber: z.int().nullable(),
  description: z.string(),
  /** DICOM Modality (0008,0060), which may differ from the case's. */
  modality: z.string(),
  kind: z.enum(SERIES_KINDS),
  /** Its pixels may show the patient's name or ID. */
  mayShowIdentifiers: z.boolean(),
  frameCount: z.int(),
  /** [row, column]: index 0 scales y (PS3.3 10.7.1.3). */
  pixelSpacingMm: z.array(z.number()).length(2).nullable(),
  defaultWindow: z.number().nullable(),
  defaultLevel: z.number().nullable(),
});
export type Series = z.infer<typeof seriesSchema>;
