import { buildRoutePath } from '@sagitta/core/api/buildRoutePath.ts';
import type {
  RouteDefinition,
  RouteInput,
  RouteOutput,
} from '@sagitta/core/api/defineRoute.ts';
import { MAX_FILE_NAME_LENGTH } from '@sagitta/core/uploads/limits.ts';
import {
  DELTA_TRANSFORM,
  UPLOAD_HEADERS,
} from '@sagitta/core/uploads/transport.ts';
import { ApiError } from '../../services/api/ApiError.ts';
import {
  getSessionHeaders,
  handleErrorResponse,
} from '../../services/api/client.ts';
import { getServerUrl } from '../../services/platform/serverUrl';
import type { PreparedBody } from './PreparedBody.ts';
import {
  runWithStallTimeout,
  type TransferOptions,
} from './runWithStallTimeout.ts';

interface SendBodyOptions extends Partial<TransferOptions> {
  fileName: string;
  tenantId: string;
}

function buildFileHeaders(
  { encoding, sha256 }: PreparedBody,
  fileName: string,
): Record<string, string> {
  // encodeURIComponent throws on an unpaired surrogate.
  const name = fileName
    .slice(-MAX_FILE_NAME_LENGTH)
    .replace(/\p{Cs}/gu, '\ufffd');
  return {
    [UPLOAD_HEADERS.fileName]: encodeURIComponent(name),
    [UPLOAD_HEADERS.sha256]: sha256,
    ...(encoding !== 'identity' && { 'Content-Encoding': 'gzip' }),
    ...(encoding === DELTA_TRANSFORM && {
      [UPLOAD_HEADERS.transform]: encoding,
    }),
  };
}

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return null;
  }
}

/** Posts a file to a route with `bodyContentType`. Rejects with ApiError. */
export async function sendBody<
  Route extends RouteDefinition & { method: 'POST'; bodyContentType: string },
>(
  route: Route,
  input: RouteInput<Route>,
  body: PreparedBody,
  { fileName, tenantId, ...options }: SendBodyOptions,
): Promise<RouteOutput<Route>> {
  const url = getServerUrl() + buildRoutePath(route, input);
  const sessionHeaders = getSessionHeaders(tenantId);
  const headers = {
    ...sessionHeaders,
    ...buildFileHeaders(body, fileName),
    'Content-Type': route.bodyContentType,
  };
  const response = await runWithStallTimeout(
    (transferOptions) => body.postBody({ url, headers, ...transferOptions }),
    options,
  );
  const json = parseJson(response.body);
  if (response.status >= 300) throw handleErrorResponse(json, sessionHeaders);
  // A captive portal answers 200 too, and must not pass for a receipt.
  const result = route.response?.safeParse(json);
  if (!result?.success) throw new ApiError('service_unavailable');
  return result.data as RouteOutput<Route>;
}
