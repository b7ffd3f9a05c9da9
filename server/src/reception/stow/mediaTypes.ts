import { MIMEType } from 'node:util';
import type { Request } from 'express';
import { ApiError } from '../../infrastructure/http/ApiError.ts';

/** The last two are those of PS3.18 before 2016, which deployed clients still ask for. */
const RESPONSE_TYPES = [
  'application/dicom+json',
  'application/dicom+xml',
  'application/json',
  'application/xml',
];

export function negotiateResponseType(request: Request): string {
  // With the parameter, an offer matches an Accept value that has it and one that hasn't.
  const offers = RESPONSE_TYPES.map((type) => `${type};charset=utf-8`);
  const offer = request.accepts(offers);
  if (offer) return new MIMEType(offer).essence;
  throw new ApiError(
    'not_acceptable',
    'Accept must permit application/dicom+json or application/dicom+xml',
  );
}

/** Returns the request's Content-Type in canonical form. Clients often leave its parameters unquoted. */
export function readMultipartType(request: Request): string {
  const contentType = request.get('Content-Type') ?? '';
  const mediaType = /^multipart\/related\s*(;|$)/i.test(contentType)
    ? new MIMEType(contentType)
    : null;
  const partType = mediaType?.params.get('type') ?? 'application/dicom';
  if (!mediaType || partType.toLowerCase() !== 'application/dicom') {
    throw new ApiError(
      'unsupported_media_type',
      'Content-Type must be multipart/related; type="application/dicom"',
    );
  }
  if (!/^(identity)?$/i.test(request.get('Content-Encoding') ?? '')) {
    throw new ApiError(
      'unsupported_media_type',
      'Content-Encoding must be absent',
    );
  }
  if (!mediaType.params.get('boundary')) {
    throw new ApiError('malformed_request', 'Content-Type has no boundary');
  }
  return mediaType.toString();
}
