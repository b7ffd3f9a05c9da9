import { z } from 'zod';
import { defineRoute } from '../api/defineRoute.ts';
import { idParamsSchema, idSchema } from '../api/fields.ts';
import { FRAME_CONTENT_TYPE } from './frameFormat.ts';
import { frameReferenceSchema } from './frameInfo.ts';
import { manifestSchema } from './manifest.ts';
import { instanceOverlaysSchema } from './overlayPlanes.ts';

export const MAX_BATCH_FRAMES = 512;

const FRAME_QUALITIES = ['full', 'preview'] as const;
export type FrameQuality = (typeof FRAME_QUALITIES)[number];

const qualitySchema = z.enum(FRAME_QUALITIES).default('full');
const integerSchema = z.coerce.number<number>().int();

/** `n` is zero-based, in display order. */
const frameParamsSchema = idParamsSchema.extend({ n: integerSchema.min(0) });

const renderQuerySchema = z.object({
  /** `center,width` in modality units. The frame's default if absent. */
  window: z
    .string()
    .transform((text) =>
      text.split(',').map((part) => (part.trim() ? Number(part) : NaN)),
    )
    .pipe(z.tuple([z.number(), z.number().positive()]))
    .transform(([center, width]) => ({ center, width }))
    .optional(),
  /** Limits the longer side, and makes the pixels square. */
  maxSize: integerSchema.min(1).max(16_384).optional(),
});

export const imagingRoutes = {
  getManifest: defineRoute({
    method: 'GET',
    path: '/cases/:id/manifest',
    summary: "Get the order, geometry and value scale of a case's frames",
    access: 'cases:read',
    params: idParamsSchema,
    /** Audited as `study_opened` or `study_prefetched`. */
    query: z.object({ purpose: z.enum(['view', 'prefetch']).default('view') }),
    response: manifestSchema,
  }),
  getFirstFrame: defineRoute({
    method: 'GET',
    path: '/cases/:id/first-frame',
    summary:
      'Get the frame that a viewer opens on: a preview for a radiograph, and an empty body without images',
    access: 'cases:read',
    rateClass: 'bulk',
    params: idParamsSchema,
    query: z.object({ seriesId: idSchema.optional() }),
    responseContentType: FRAME_CONTENT_TYPE,
  }),
  getFrame: defineRoute({
    method: 'GET',
    path: '/series/:id/frames/:n',
    summary: 'Get frame n of a series in the frame format',
    access: 'cases:read',
    rateClass: 'bulk',
    params: frameParamsSchema,
    query: z.object({ quality: qualitySchema }),
    responseContentType: FRAME_CONTENT_TYPE,
  }),
  getFrameBatch: defineRoute({
    method: 'POST',
    path: '/series/:id/frame-batch',
    summary:
      'Stream frames in the requested order, without those that cannot be displayed',
    access: 'cases:read',
    rateClass: 'bulk',
    params: idParamsSchema,
    body: z.object({
      quality: qualitySchema,
      frames: z.array(frameReferenceSchema).min(1).max(MAX_BATCH_FRAMES),
    }),
    responseContentType: FRAME_CONTENT_TYPE,
  }),
  getRenderedFrame: defineRoute({
    method: 'GET',
    path: '/series/:id/frames/:n/rendered',
    summary: 'Get frame n of a series as an 8-bit PNG',
    access: 'cases:read',
    params: frameParamsSchema,
    query: renderQuerySchema,
    responseContentType: 'image/png',
  }),
  getRenderedInstanceFrame: defineRoute({
    method: 'GET',
    path: '/instances/:instanceId/frames/:frameNumber/rendered',
    summary: 'Get a frame as an 8-bit PNG, by its lasting identity',
    access: 'cases:read',
    params: frameReferenceSchema.extend({ frameNumber: integerSchema.min(1) }),
    query: renderQuerySchema,
    responseContentType: 'image/png',
  }),
  getInstanceOverlays: defineRoute({
    method: 'GET',
    path: '/instances/:instanceId/overlays',
    summary: "Get an instance's overlay planes as runs of pixels",
    access: 'cases:read',
    rateClass: 'bulk',
    params: frameReferenceSchema.pick({ instanceId: true }),
    response: instanceOverlaysSchema,
  }),
  getSeriesThumbnail: defineRoute({
    method: 'GET',
    path: '/series/:id/thumbnail',
    summary: 'Get the middle frame of a series as a PNG of at most 256 pixels',
    access: 'cases:read',
    params: idParamsSchema,
    responseContentType: 'image/png',
  }),
};
