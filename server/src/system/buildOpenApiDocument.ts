import {
  TENANT_HEADER,
  type RouteAccess,
  type RouteDefinition,
} from '@sagitta/core/api/defineRoute.ts';
import { errorResponseSchema } from '@sagitta/core/api/errors.ts';
import { allRoutes } from '@sagitta/core/api/routes.ts';
import { z } from 'zod';
import {
  createDocument,
  type ZodOpenApiContentObject,
  type ZodOpenApiOperationObject,
  type ZodOpenApiPathsObject,
} from 'zod-openapi';
import packageJson from '../../package.json' with { type: 'json' };

/** Alternatives. A route that names a permission takes a session. */
const SECURITY_SCHEMES: Partial<Record<RouteAccess, string[]>> = {
  public: [],
  link: ['link'],
  apiKey: ['apiKey', 'apiKeyPassword'],
  session: ['session'],
};

export default function buildOpenApiDocument(): { openapi: string } {
  const paths: ZodOpenApiPathsObject = {};
  for (const [operationId, route] of Object.entries(allRoutes)) {
    const path = route.path.replace(/:(\w+)/g, '{$1}');
    paths[path] = {
      ...paths[path],
      [route.method.toLowerCase()]: { operationId, ...buildOperation(route) },
    };
  }
  return createDocument(
    {
      openapi: '3.1.0',
      info: { title: 'Sagitta', version: packageJson.version },
      components: {
        schemas: { Error: errorResponseSchema },
        securitySchemes: {
          session: { type: 'http', scheme: 'bearer' },
          link: { type: 'http', scheme: 'bearer' },
          apiKey: { type: 'http', scheme: 'bearer' },
          apiKeyPassword: { type: 'http', scheme: 'basic' },
        },
      },
      paths,
    },
    { allowEmptySchema: { custom: true } },
  );
}

function buildOperation(route: RouteDefinition): ZodOpenApiOperationObject {
  const schemes = SECURITY_SCHEMES[route.access];
  const needsTenant = !schemes;
  const request = buildContent(route.body, route.bodyContentType);
  const response = buildContent(route.response, route.responseContentType);
  return {
    summary: route.summary,
    description: needsTenant ? `Permission: \`${route.access}\`` : undefined,
    security: (schemes ?? ['session']).map((name) => ({ [name]: [] })),
    requestParams: {
      ...(route.params && { path: route.params }),
      ...(route.query && { query: route.query }),
      ...(needsTenant && { header: z.object({ [TENANT_HEADER]: z.uuid() }) }),
    },
    requestBody: request && { content: request },
    responses: {
      [response ? '200' : '204']: { description: 'Success', content: response },
      default: {
        description: 'Error',
        content: buildContent(errorResponseSchema),
      },
    },
  };
}

function buildContent(
  schema?: z.ZodType,
  contentType?: string,
): ZodOpenApiContentObject | undefined {
  if (schema) return { 'application/json': { schema } };
  return contentType ? { [contentType]: {} } : undefined;
}
