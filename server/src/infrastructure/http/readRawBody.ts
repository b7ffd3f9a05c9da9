import { promisify } from 'node:util';
import express, { type Request, type Response } from 'express';
import { checkContentLength } from './bodyLimits.ts';

/** Buffers the body of a route with `bodyContentType`. Past `maxBytes`, the answer is `body_too_large`. */
export async function readRawBody(
  { request, response }: { request: Request; response: Response },
  maxBytes: number,
): Promise<Buffer<ArrayBuffer>> {
  checkContentLength(request, maxBytes);
  await promisify(express.raw({ limit: maxBytes, type: () => true }))(
    request,
    response,
  );
  return (request.body as Buffer<ArrayBuffer> | undefined) ?? Buffer.alloc(0);
}
