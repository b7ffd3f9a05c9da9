import { TENANT_HEADER } from '@sagitta/core/api/defineRoute.ts';
import { idSchema } from '@sagitta/core/api/fields.ts';
import { hasPermission } from '@sagitta/core/tenants/permissions.ts';
import type { Request } from 'express';
import {
  describeOperation,
  recordDeactivatedAccess,
  recordMissingPermission,
} from '../../audit/refusals.ts';
import {
  authenticateApiKey,
  type ApiKeyIdentity,
} from '../../reception/authenticateApiKey.ts';
import type { Services } from '../../services.ts';
import {
  authenticateLink,
  type LinkIdentity,
} from '../../sharing/linkAccess.ts';
import { ApiError } from './ApiError.ts';
import { authenticateCaller, type Caller } from './authenticate.ts';
import type { RouteHandler } from './implementRoute.ts';

/** Enforces `route.access` and the idle lock. Returns null for a public route. */
export async function authorizeRequest(
  services: Services,
  { route, isSeriesRoute }: RouteHandler,
  request: Request,
): Promise<
  | Caller
  | { link: LinkIdentity; member: null }
  | { apiKey: ApiKeyIdentity; member: null }
  | null
> {
  const { access } = route;
  if (access === 'public') return null;
  const token = /^Bearer +(\S+)$/i.exec(
    request.get('Authorization') ?? '',
  )?.[1];
  if (access === 'link') {
    return { link: await authenticateLink(services, token), member: null };
  }
  if (access === 'apiKey') {
    const apiKey = await authenticateApiKey(services, request, token);
    return { apiKey, member: null };
  }

  const caller = await authenticateCaller(
    services,
    token,
    request.get(TENANT_HEADER),
    isSeriesRoute ? idSchema.safeParse(request.params.id).data : undefined,
  );
  if (caller.session.isLocked && !route.allowsLockedSession) {
    throw new ApiError('session_locked', 'session is locked');
  }
  if (access === 'session') return caller;

  if (!caller.member) {
    await recordDeactivatedAccess(
      services.database,
      { userId: caller.session.userId, tenantId: request.get(TENANT_HEADER) },
      describeOperation(route),
    );
    throw new ApiError(
      'not_a_member',
      `caller has no active membership of the tenant in ${TENANT_HEADER}`,
    );
  }
  if (!hasPermission(caller.member, access)) {
    await recordMissingPermission(
      services.database,
      caller.member,
      describeOperation(route),
    );
    throw new ApiError('forbidden', `permission ${access} is required`);
  }
  return caller;
}
