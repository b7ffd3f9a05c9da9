import { promisify } from 'node:util';
import {
  DEFAULT_MAX_BODY_BYTES,
  MAX_STREAM_BODY_BYTES,
  type RouteDefinition,
} from '@sagitta/core/api/defineRoute.ts';
import { getValidationCode } from '@sagitta/core/api/getValidationCode.ts';
import express, { type RequestHandler } from 'express';
import { z } from 'zod';
import {
  describeOperation,
  recordHiddenRecordAccess,
} from '../../audit/refusals.ts';
import type { Services } from '../../services.ts';
import { ApiError } from './ApiError.ts';
import { authorizeRequest } from './authorizeRequest.ts';
import {
  checkContentLength,
  checkJsonDepth,
  setBodyTimeout,
} from './bodyLimits.ts';
import type { RouteHandler } from './implementRoute.ts';
import { sendJson } from './sendJson.ts';

export function createRequestHandler(
  services: Services,
  handler: RouteHandler,
): RequestHandler {
  const { route, handleCall } = handler;
  const { maxBodyBytes = DEFAULT_MAX_BODY_BYTES, rateClass = 'standard' } =
    route;
  const readJsonBody = promisify(
    express.json({ limit: maxBodyBytes, type: () => true }),
  );
  let responseSchema: z.ZodType | undefined;
  return async (request, response) => {
    response.locals.route = route;
    response.set('Cache-Control', 'no-store');
    if (route.bodyContentType) {
      // The handler limits each file as it reads.
      checkContentLength(request, MAX_STREAM_BODY_BYTES);
    } else {
      setBodyTimeout(request);
      checkContentLength(request, maxBodyBytes);
    }
    const caller = await services.requestLimiter.admitCaller(
      rateClass,
      request,
      route.access === 'public' ? undefined : request.headers.authorization,
      () => authorizeRequest(services, handler, request),
      getCallerId,
    );
    if (route.body) {
      await readJsonBody(request, response);
      checkJsonDepth(request.body);
    }
    const call = {
      ...caller,
      services,
      request,
      response,
      params: parseParams(route, request.params),
      query: route.query && parseInput(route.query, request.query),
      body: route.body && parseInput(route.body, request.body ?? {}),
    };
    if (route.responseContentType) response.type(route.responseContentType);

    let result: unknown;
    try {
      result = await handleCall(call as never);
    } catch (error) {
      const isNotFound =
        error instanceof ApiError && error.code === 'not_found';
      if (isNotFound && caller?.member) {
        await recordHiddenRecordAccess(
          services.database,
          caller.member,
          describeOperation(route),
          [call.params, call.query, call.body].flatMap(
            (part) => Object.values(part ?? {}) as unknown[],
          ),
        );
      }
      throw error;
    }
    if (route.response) {
      responseSchema ??= z.compile(route.response);
      // Parsing strips every column that the route doesn't declare.
      sendJson(response, responseSchema.parse(result));
    } else if (!route.responseContentType) {
      response.status(204).end();
    }
  };
}

function getCallerId(
  caller: Awaited<ReturnType<typeof authorizeRequest>>,
): string | undefined {
  if (!caller) return undefined;
  if ('session' in caller) return caller.session.sessionId;
  return 'link' in caller ? caller.link.shareLinkId : caller.apiKey.id;
}

function parseParams(route: RouteDefinition, params: unknown): unknown {
  const result = route.params?.safeParse(params);
  if (result?.error) {
    throw new ApiError('not_found', `path does not match ${route.path}`);
  }
  return result?.data;
}

function parseInput(schema: z.ZodType, input: unknown): unknown {
  const result = schema.safeParse(input, { error: getValidationCode });
  if (result.success) return result.data;
  const fields: Record<string, string> = {};
  for (const issue of result.error.issues) {
    fields[issue.path.join('.')] ??= issue.message;
  }
  const problems = Object.entries(fields).map(
    ([fieldPath, code]) => `${fieldPath || 'body'}: ${code}`,
  );
  throw new ApiError('validation_failed', problems.join('; '), { fields });
}
