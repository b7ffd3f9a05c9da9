import {
  logoRoutes,
  MAX_LOGO_BYTES,
  type Logo,
} from '@sagitta/core/logos/routes.ts';
import { requireRow } from '../infrastructure/http/ApiError.ts';
import {
  implementRoute,
  implementTenantRoute,
} from '../infrastructure/http/implementRoute.ts';
import { consumeAttempt } from '../infrastructure/http/rateLimits.ts';
import { readRawBody } from '../infrastructure/http/readRawBody.ts';
import type { DomainModule } from '../services.ts';
import { convertLogo, findLogoPng, storeLogo } from './logos.ts';

const UPLOAD_LIMIT = {
  name: 'logo_uploads',
  maxAttempts: 200,
  windowSeconds: 3600,
};

function describeLogo(id: string, png: Buffer): Logo {
  return { id, dataUri: `data:image/png;base64,${png.toString('base64')}` };
}

export const logoModule: DomainModule = {
  routes: [
    implementRoute(logoRoutes.createLogo, async (call) => {
      const {
        services: { database },
        member,
      } = call;
      await consumeAttempt(database, [[UPLOAD_LIMIT, member.tenantId]]);
      const png = await convertLogo(await readRawBody(call, MAX_LOGO_BYTES));
      const id = await database.runInTenantTransaction(member, (context) =>
        storeLogo(context, png),
      );
      return describeLogo(id, png);
    }),
    implementTenantRoute(
      logoRoutes.getLogo,
      async (context, { params: { id } }) =>
        describeLogo(id, requireRow(await findLogoPng(context, id), 'logo')),
    ),
  ],
};
