import { SESSION_LIFETIME_MS } from '@sagitta/core/auth/sessionLimits.ts';
import { LOGO_CONTENT_TYPES } from '@sagitta/core/logos/routes.ts';
import sharp from 'sharp';
import { addMilliseconds } from '../infrastructure/clock.ts';
import type { TenantContext } from '../infrastructure/database/contexts.ts';
import { ApiError, createFieldError } from '../infrastructure/http/ApiError.ts';
import { lockAdministrationAsAdmin } from '../tenants/administrationLock.ts';

/** The letterhead's box of 140 by 48 points at 360 dpi. */
const PRINT_SIZE = { width: 700, height: 240 };
const MAX_INPUT_PIXELS = 50_000_000;
/** No form stays open longer than a session. */
const UNUSED_LOGO_LIFETIME_MS = SESSION_LIFETIME_MS;

/** Returns an upright PNG on white, as it is printed, without the file's metadata. */
export async function convertLogo(bytes: Buffer): Promise<Buffer> {
  try {
    const image = sharp(bytes, {
      autoOrient: true,
      limitInputPixels: MAX_INPUT_PIXELS,
    });
    const { format } = await image.metadata();
    if (!LOGO_CONTENT_TYPES.includes(`image/${format}`))
      throw new Error(`format ${format} is not accepted`);
    return await image
      .resize({ ...PRINT_SIZE, fit: 'inside', withoutEnlargement: true })
      .flatten({ background: 'white' })
      .png()
      .toBuffer();
  } catch {
    throw new ApiError(
      'logo_unsupported',
      `body is not an intact PNG, JPEG or WebP image of at most ${MAX_INPUT_PIXELS} pixels`,
    );
  }
}

/** Returns the new id. Also deletes the older logos that no location uses. */
export async function storeLogo(
  context: TenantContext,
  png: Buffer,
): Promise<string> {
  const { db, tenantId, now } = context;
  await lockAdministrationAsAdmin(context);
  const usedIds = db
    .selectFrom('locations')
    .select('logoId')
    .where('tenantId', '=', tenantId)
    .where('logoId', 'is not', null);
  await db
    .deleteFrom('logos')
    .where('tenantId', '=', tenantId)
    .where('createdAt', '<', addMilliseconds(now, -UNUSED_LOGO_LIFETIME_MS))
    .where('id', 'not in', usedIds)
    .execute();
  const { id } = await db
    .insertInto('logos')
    .values({ tenantId, png, createdAt: now })
    .returning('id')
    .executeTakeFirstOrThrow();
  return id;
}

export async function findLogoPng(
  { db, tenantId }: TenantContext,
  id: string,
): Promise<Buffer | undefined> {
  const logo = await db
    .selectFrom('logos')
    .select('png')
    .where((eb) => eb.and({ tenantId, id }))
    .executeTakeFirst();
  return logo?.png;
}

export async function validateLogoId(
  context: TenantContext,
  logoId: string | null | undefined,
): Promise<void> {
  if (logoId && !(await findLogoPng(context, logoId)))
    throw createFieldError('logoId', 'invalid');
}
