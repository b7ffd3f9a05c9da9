import type { Request } from 'express';
import { sql } from 'kysely';
import { ApiError } from '../infrastructure/http/ApiError.ts';
import { hashToken } from '../infrastructure/tokens.ts';
import type { Services } from '../services.ts';

export interface ApiKeyIdentity {
  tenantId: string;
  id: string;
  locationId: string;
  name: string;
}

/** RFC 7617. The user name is ignored. */
function readBasicPassword(request: Request): string | undefined {
  const [, credentials = ''] =
    /^Basic +(\S+)$/i.exec(request.get('Authorization') ?? '') ?? [];
  return Buffer.from(credentials, 'base64').toString().split(':')[1]?.trim();
}

export function createApiKeyError(): ApiError {
  return new ApiError('unauthenticated', 'API key is unknown or revoked');
}

export async function authenticateApiKey(
  { database, clock }: Services,
  request: Request,
  bearerToken: string | undefined,
): Promise<ApiKeyIdentity> {
  const secret = bearerToken ?? readBasicPassword(request) ?? '';
  const { rows } = await database.batcher.shareCall(`apiKey:${secret}`, () =>
    sql<ApiKeyIdentity>`
      SELECT * FROM authenticate_api_key(${hashToken(secret)}, ${clock.now()})
    `.execute(database.db),
  );
  if (rows[0]) return rows[0];
  // Some clients send their password only after this challenge.
  request.res?.set('WWW-Authenticate', [
    'Basic realm="Sagitta"',
    'Bearer realm="Sagitta"',
  ]);
  throw createApiKeyError();
}
