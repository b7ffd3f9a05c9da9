import { buildRoutePath } from '@sagitta/core/api/buildRoutePath.ts';
import type {
  RouteDefinition,
  RouteInput,
} from '@sagitta/core/api/defineRoute.ts';
import { PDF_RENDER_TIMEOUT_MS } from '@sagitta/core/api/pdfLimits.ts';
import { ByteQueue } from '@sagitta/core/imaging/ByteQueue.ts';
import {
  FRAME_CONTENT_TYPE,
  VERSION_2_CONTENT_TYPE,
} from '@sagitta/core/imaging/frameFormat.ts';
import { fetchStream } from '../platform/fetchStream';
import { getServerUrl } from '../platform/serverUrl';
import { ApiError } from './ApiError.ts';
import {
  getSessionHeaders,
  handleErrorResponse,
  REQUEST_TIMEOUT_MS,
} from './client.ts';

type Bytes = Uint8Array<ArrayBuffer>;

/**
 * Passes a binary response to `onChunk` as it arrives. It times out on a stall,
 * not on the total duration. axios would move the bytes as base64 on a phone.
 */
export async function streamBinary<Route extends RouteDefinition>(
  route: Route,
  input: RouteInput<Route>,
  onChunk: (chunk: Bytes) => void,
  signal?: AbortSignal,
): Promise<void> {
  const { body, ...urlInput } = input as RouteInput<RouteDefinition>;
  const headers = getSessionHeaders();
  const controller = new AbortController();
  const abortRequest = (): void => controller.abort();
  if (signal?.aborted) abortRequest();
  signal?.addEventListener('abort', abortRequest);

  async function waitForNetwork<Result>(
    step: Promise<Result>,
    extraTimeoutMs = 0,
  ): Promise<Result> {
    const stallTimer = setTimeout(
      abortRequest,
      REQUEST_TIMEOUT_MS + extraTimeoutMs,
    );
    try {
      return await step;
    } catch (error) {
      if (signal?.aborted) throw error;
      throw new ApiError(
        controller.signal.aborted ? 'timeout' : 'network_error',
      );
    } finally {
      clearTimeout(stallTimer);
    }
  }

  try {
    const response = await waitForNetwork(
      fetchStream(getServerUrl() + buildRoutePath(route, urlInput), {
        method: route.method,
        headers: {
          ...headers,
          ...(body ? { 'Content-Type': 'application/json' } : {}),
          ...(route.responseContentType === FRAME_CONTENT_TYPE && {
            Accept: VERSION_2_CONTENT_TYPE,
          }),
        },
        body: body ? JSON.stringify(body) : undefined,
        signal: controller.signal,
      }),
      route.responseContentType === 'application/pdf'
        ? PDF_RENDER_TIMEOUT_MS
        : 0,
    );
    if (!response.ok || !response.body) {
      const errorBody: unknown = await waitForNetwork(response.json()).catch(
        () => null,
      );
      throw handleErrorResponse(errorBody, headers);
    }
    const reader = response.body.getReader();
    for (;;) {
      const { done, value } = await waitForNetwork(reader.read());
      if (done) return;
      onChunk(value);
    }
  } catch (error) {
    abortRequest();
    throw error;
  } finally {
    signal?.removeEventListener('abort', abortRequest);
  }
}

export async function fetchBinary<Route extends RouteDefinition>(
  route: Route,
  input: RouteInput<Route>,
  signal?: AbortSignal,
): Promise<Bytes> {
  const queue = new ByteQueue();
  await streamBinary(route, input, (chunk) => queue.pushBytes(chunk), signal);
  return queue.takeBytes(queue.length) as Bytes;
}
