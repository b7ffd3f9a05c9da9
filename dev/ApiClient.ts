import { buildRoutePath } from '@sagitta/core/api/buildRoutePath.ts';
import {
  TENANT_HEADER,
  type RouteDefinition,
  type RouteInput,
  type RouteOutput,
} from '@sagitta/core/api/defineRoute.ts';
import {
  errorResponseSchema,
  type ErrorResponse,
} from '@sagitta/core/api/errors.ts';

type CallInput<Route extends RouteDefinition> = RouteInput<Route> & {
  /** For a route with `bodyContentType`. */
  rawBody?: Uint8Array | ReadableStream<Uint8Array>;
  headers?: Record<string, string>;
};

class ApiCallError extends Error {
  readonly status: number;
  readonly code: string;
  readonly fields?: Record<string, string>;
  readonly details?: Record<string, unknown>;

  constructor(route: RouteDefinition, status: number, body: ErrorResponse) {
    const { code, message, fields, details } = body.error;
    super(`${route.method} ${route.path} gave ${status} ${code}: ${message}`);
    this.status = status;
    this.code = code;
    this.fields = fields;
    this.details = details;
  }
}

/** Calls the API as one user in one tenant. For the demo, tests and benchmarks. */
export class ApiClient {
  readonly url: string;
  token: string | undefined;
  tenantId: string | undefined;

  constructor(url: string, token?: string, tenantId?: string) {
    this.url = url;
    this.token = token;
    this.tenantId = tenantId;
  }

  /** Returns the response whatever its status. */
  fetchRoute<Route extends RouteDefinition>(
    route: Route,
    input?: CallInput<Route>,
  ): Promise<Response> {
    const { body, rawBody, headers, ...urlInput } = (input ??
      {}) as CallInput<RouteDefinition>;
    return fetch(this.url + buildRoutePath(route, urlInput), {
      method: route.method,
      headers: {
        'Content-Type': route.bodyContentType ?? 'application/json',
        ...(this.token && { Authorization: `Bearer ${this.token}` }),
        ...(this.tenantId && { [TENANT_HEADER]: this.tenantId }),
        ...headers,
      },
      body: rawBody ?? JSON.stringify(body),
      duplex: 'half',
    } as RequestInit);
  }

  /** Returns the JSON result, or throws ApiCallError. */
  async callRoute<Route extends RouteDefinition>(
    route: Route,
    input?: CallInput<Route>,
  ): Promise<RouteOutput<Route>> {
    const response = await this.fetchRoute(route, input);
    const body: unknown =
      response.status === 204 ? undefined : await response.json();
    if (response.ok) return body as RouteOutput<Route>;
    const errorBody = errorResponseSchema.parse(body);
    throw new ApiCallError(route, response.status, errorBody);
  }
}
