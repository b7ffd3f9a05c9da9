import { MAX_JSON_DEPTH } from '@sagitta/core/api/defineRoute.ts';
import type { Request } from 'express';
import { ApiError } from './ApiError.ts';

/** Node's default for a whole request, which the server turns off for the sake of uploads. */
const BODY_TIMEOUT_MS = 300_000;

/** body-parser would read an oversized body to its end before refusing it. */
export function checkContentLength(request: Request, maxBytes: number): void {
  if (Number(request.headers['content-length']) > maxBytes) {
    throw new ApiError('body_too_large', `body exceeds ${maxBytes} bytes`);
  }
}

/** Closes the connection if the body doesn't end in time, whether it is being parsed or discarded. */
export function setBodyTimeout(request: Request): void {
  const { headers, socket } = request;
  if (!headers['content-length'] && !headers['transfer-encoding']) return;
  const timer = setTimeout(() => {
    if (!request.complete) socket.destroy();
  }, BODY_TIMEOUT_MS).unref();
  request.once('close', () => clearTimeout(timer));
}

function isContainer(value: unknown): value is Record<string, unknown> {
  return typeof value === 'object' && value !== null;
}

/** Walks level by level. Like `JSON.parse`, it doesn't recurse. */
export function checkJsonDepth(body: unknown): void {
  let containers = [body].filter(isContainer);
  for (let depth = 1; containers.length > 0; depth++) {
    if (depth > MAX_JSON_DEPTH) {
      throw new ApiError(
        'body_too_deep',
        `body nests more than ${MAX_JSON_DEPTH} arrays or objects`,
      );
    }
    containers = containers.flatMap((container) =>
      Object.values(container).filter(isContainer),
    );
  }
}
