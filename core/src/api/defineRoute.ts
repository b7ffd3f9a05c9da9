import type { z } from 'zod';
import type { Permission } from '../tenants/permissions.ts';

/**
 * Who may call a route: anyone, the holder of a share link or an API key, any
 * signed-in user, or a member of the tenant in `X-Tenant-Id` who holds the permission.
 */
export type RouteAccess = 'public' | 'link' | 'apiKey' | 'session' | Permission;

/** `bulk` is for a route that is called once per file or frame. */
export type RateClass = 'standard' | 'bulk';

export interface RouteDefinition {
  method: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';
  /** Express syntax, such as `/cases/:id`. */
  path: string;
  summary: string;
  access: RouteAccess;
  /** Whether a locked session may call it. Its response must then carry no patient data. */
  allowsLockedSession?: boolean;
  /** `standard` if absent. */
  rateClass?: RateClass;
  params?: z.ZodObject;
  /** Never patient data or search text: URLs reach proxy logs. */
  query?: z.ZodObject;
  body?: z.ZodType;
  /** Limit of a JSON body; `DEFAULT_MAX_BODY_BYTES` if absent. */
  maxBodyBytes?: number;
  /** Set instead of `body` when the handler reads the request as a stream. */
  bodyContentType?: string;
  /** Without `response` and `responseContentType` the route answers 204. */
  response?: z.ZodType;
  /** Set instead of `response` when the response is not JSON. */
  responseContentType?: string;
}

export const DEFAULT_MAX_BODY_BYTES = 256 * 1024;
/** Of a declared `Content-Length`. It leaves room for several studies in one STOW-RS request. */
export const MAX_STREAM_BODY_BYTES = 16 * 1024 ** 3;
export const MAX_JSON_DEPTH = 32;
export const REQUEST_ID_HEADER = 'X-Request-Id';
export const CSV_CONTENT_TYPE = 'text/csv';
export const TENANT_HEADER = 'X-Tenant-Id';

export function defineRoute<const Route extends RouteDefinition>(
  route: Route,
): Route {
  return route;
}

type InputKey = 'params' | 'query' | 'body';

/** What a caller sends. */
export type RouteInput<Route extends RouteDefinition> = {
  [Key in InputKey & keyof Route]: z.input<Route[Key]>;
};

/** What a handler receives after validation. */
export type ParsedRouteInput<Route extends RouteDefinition> = {
  [Key in InputKey & keyof Route]: z.output<Route[Key]>;
};

export type RouteOutput<Route extends RouteDefinition> =
  Route['response'] extends z.ZodType ? z.output<Route['response']> : void;
