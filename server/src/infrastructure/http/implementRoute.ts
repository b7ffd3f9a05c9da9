import type {
  ParsedRouteInput,
  RouteDefinition,
  RouteOutput,
} from '@sagitta/core/api/defineRoute.ts';
import type { Permission } from '@sagitta/core/tenants/permissions.ts';
import type { Request, Response } from 'express';
import type { SeriesVersion } from '../../imaging/seriesVersions.ts';
import type { ApiKeyIdentity } from '../../reception/authenticateApiKey.ts';
import type { Services } from '../../services.ts';
import type { LinkIdentity } from '../../sharing/linkAccess.ts';
import type {
  AccountContext,
  Member,
  MemberContext,
  TenantContext,
} from '../database/contexts.ts';
import { requireRow } from './ApiError.ts';
import type { Caller, Session } from './authenticate.ts';

type RouteCaller<Route extends RouteDefinition> =
  Route['access'] extends 'public'
    ? unknown
    : Route['access'] extends 'link'
      ? { link: LinkIdentity }
      : Route['access'] extends 'apiKey'
        ? { apiKey: ApiKeyIdentity }
        : Route['access'] extends 'session'
          ? { session: Session }
          : { session: Session; member: Member };

/** An authorized request with validated input. */
export type RouteCall<Route extends RouteDefinition> = ParsedRouteInput<Route> &
  RouteCaller<Route> & {
    services: Services;
    request: Request;
    response: Response;
  };

export interface RouteHandler {
  route: RouteDefinition;
  handle: (call: never) => unknown;
  isSeriesRoute?: boolean;
}

/**
 * Binds a handler that opens its own transactions, so that it holds no
 * connection while it streams, hashes or sends mail. For a route with
 * `responseContentType`, the handler writes to `call.response`.
 */
export function implementRoute<Route extends RouteDefinition>(
  route: Route,
  handle: (
    call: RouteCall<Route>,
  ) => RouteOutput<Route> | Promise<RouteOutput<Route>>,
): RouteHandler {
  return { route, handle };
}

/** Binds a handler for the series in the path's `id`, once the member's row policies have shown it. */
export function implementSeriesRoute<
  Route extends RouteDefinition & { access: Permission },
>(
  route: Route,
  handle: (
    series: SeriesVersion,
    call: RouteCall<Route>,
  ) => Promise<RouteOutput<Route>>,
): RouteHandler {
  return {
    route,
    isSeriesRoute: true,
    handle: (call: RouteCall<Route> & Caller) =>
      handle(requireRow(call.series ?? undefined, 'series'), call),
  };
}

/** Binds a handler that runs in one tenant transaction, committed before the response. */
export function implementTenantRoute<
  Route extends RouteDefinition & { access: Permission },
>(
  route: Route,
  handle: (
    context: MemberContext,
    call: RouteCall<Route>,
  ) => Promise<RouteOutput<Route>>,
): RouteHandler {
  return {
    route,
    handle: (call: RouteCall<Route> & { member: Member }) =>
      call.services.database.runInTenantTransaction(call.member, (context) =>
        handle(context, call),
      ),
  };
}

/** Binds a handler that runs in one system transaction. It must keep to the key's location itself. */
export function implementApiKeyRoute<
  Route extends RouteDefinition & { access: 'apiKey' },
>(
  route: Route,
  handle: (
    context: TenantContext,
    call: RouteCall<Route>,
  ) => Promise<RouteOutput<Route>>,
): RouteHandler {
  return {
    route,
    handle: (call: RouteCall<Route> & { apiKey: ApiKeyIdentity }) =>
      call.services.database.runInSystemTransaction(
        call.apiKey.tenantId,
        (context) => handle(context, call),
      ),
  };
}

/** Binds a handler that runs in one account transaction, committed before the response. */
export function implementAccountRoute<
  Route extends RouteDefinition & { access: 'session' },
>(
  route: Route,
  handle: (
    context: AccountContext,
    call: RouteCall<Route>,
  ) => Promise<RouteOutput<Route>>,
): RouteHandler {
  return {
    route,
    handle: (call: RouteCall<Route> & { session: Session }) =>
      call.services.database.runInAccountTransaction(
        call.session.userId,
        (context) => handle(context, call),
      ),
  };
}
