import { z } from 'zod';
import { defineRoute } from '../api/defineRoute.ts';
import { idParamsSchema, idSchema } from '../api/fields.ts';

export const MAX_LOGO_BYTES = 5 * 1024 * 1024;
export const LOGO_CONTENT_TYPES = ['image/png', 'image/jpeg', 'image/webp'];

const logoSchema = z.object({ id: idSchema, dataUri: z.string() });
export type Logo = z.infer<typeof logoSchema>;

export const logoRoutes = {
  createLogo: defineRoute({
    method: 'POST',
    path: '/logos',
    summary: "Upload a PNG, JPEG or WebP image for a location's logoId",
    access: 'tenant:manage',
    bodyContentType: 'application/octet-stream',
    response: logoSchema,
  }),
  getLogo: defineRoute({
    method: 'GET',
    path: '/logos/:id',
    summary: 'Get a logo as it is printed',
    access: 'tenant:manage',
    params: idParamsSchema,
    response: logoSchema,
  }),
};
