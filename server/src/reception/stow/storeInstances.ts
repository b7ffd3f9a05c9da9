import type { Request, Response } from 'express';
import { ApiError } from '../../infrastructure/http/ApiError.ts';
import type { Transfer } from '../receivedStudies.ts';
import { negotiateResponseType, readMultipartType } from './mediaTypes.ts';
import { readMultipart } from './readMultipart.ts';
import { MALFORMED_BODY_REASON, storeParts } from './storeParts.ts';
import {
  buildStoreResponse,
  formatNativeXml,
  type InstanceOutcome,
} from './storeResponse.ts';

/** PS3.18 Table 10.5.3-1. */
function getStatusCode(outcomes: InstanceOutcome[]): number {
  const reasons = outcomes.flatMap(({ failureReason }) => failureReason ?? []);
  if (reasons.length === 0) return 200;
  if (reasons.length < outcomes.length) return 202;
  return reasons.every((reason) => reason === MALFORMED_BODY_REASON)
    ? 400
    : 409;
}

/** The Store transaction of PS3.18 10.5. */
export async function storeInstances(
  transfer: Transfer,
  { request, response }: { request: Request; response: Response },
  studyInstanceUid: string | null,
): Promise<void> {
  const contentType = readMultipartType(request);
  const responseType = negotiateResponseType(request);
  const outcomes = await storeParts(
    transfer,
    readMultipart(request.iterator({ destroyOnReturn: false }), contentType),
    studyInstanceUid,
  );
  if (outcomes.length === 0) {
    throw new ApiError('malformed_request', 'multipart body has no part');
  }
  const dataSet = buildStoreResponse(outcomes);
  const body = responseType.endsWith('xml')
    ? formatNativeXml(dataSet)
    : JSON.stringify(dataSet);
  response
    .status(getStatusCode(outcomes))
    .setHeader('Content-Type', responseType)
    .end(body);
}
