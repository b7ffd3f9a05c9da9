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
  handleCall: (call: never) => unknown;
  isSeriesRoute?: boolean;
}

/**
 * Binds a handler that opens its own transactions, so that it holds no
 * connection while it streams, hashes or sends mail. For a route with
 * `responseContentType`, the handler writes to `call.response`.
 */
export function implementRoute<Route extends RouteDefinition>(
  route: Route,
  handleCall: (
    call: RouteCall<Route>,
  ) => RouteOutput<Route> | Promise<RouteOutput<Route>>,
): RouteHandler {
  return { route, handleCall };
}

/** Binds a handler for the series in the path's `id`, once the member's row policies have shown it. */
export function implementSeriesRoute<
  Route extends RouteDefinition & { access: Permission },
>(
  route: Route,
  handleCall: (
    series: SeriesVersion,
    call: RouteCall<Route>,
  ) => Promise<RouteOutput<Route>>,
): RouteHandler {
  return {
    route,
    isSeriesRoute: true,
    handleCall: (call: RouteCall<Route> & Caller) =>
      handleCall(requireRow(call.series ?? undefined, 'series'), call),
  };
}

/** Binds a handler that runs in one tenant transaction, committed before the response. */
export function implementTenantRoute<
  Route extends RouteDefinition & { access: Permission },
>(
  route: Route,
  handleCall: (
    context: MemberContext,
    call: RouteCall<Route>,
  ) => Promise<RouteOutput<Route>>,
): RouteHandler {
  return {
    route,
    handleCall: (call: RouteCall<Route> & { member: Member }) =>
      call.services.database.runInTenantTransaction(call.member, (context) =>
        handleCall(context, call),
      ),
  };
}

/** Binds a handler that runs in one system transaction. It must keep to the key's location itself. */
export function implementApiKeyRoute<
  Route extends RouteDefinition & { access: 'apiKey' },
>(
  route: Route,
  handleCall: (
    context: TenantContext,
    call: RouteCall<Route>,
  ) => Promise<RouteOutput<Route>>,
): RouteHandler {
  return {
    route,
    handleCall: (call: RouteCall<Route> & { apiKey: ApiKeyIdentity }) =>
      call.services.database.runInSystemTransaction(
        call.apiKey.tenantId,
        (context) => handleCall(context, call),
      ),
  };
}

/** Binds a handler that runs in one account transaction, committed before the response. */
export function implementAccountRoute<
  Route extends RouteDefinition & { access: 'session' },
>(
  route: Route,
  handleCall: (
    context: AccountContext,
    call: RouteCall<Route>,
  ) => Promise<RouteOutput<Route>>,
): RouteHandler {
  return {
    route,
    handleCall: (call: RouteCall<Route> & { session: Session }) =>
      call.services.database.runInAccountTransaction(
        call.session.userId,
        (context) => handleCall(context, call),
      ),
  };
}
