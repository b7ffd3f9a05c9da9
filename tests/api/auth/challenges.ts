import { randomUUID } from 'node:crypto';
import { authRoutes } from '@sagitta/core/auth/routes.ts';
import { ApiClient } from '../../../dev/ApiClient.ts';
import { findMailedCode } from '../../../dev/fixtures/findMailedCode.ts';
import { TEST_PASSWORD } from '../../../dev/fixtures/users.ts';

export const NEW_PASSWORD = 'coronal reformat 42';

export function createEmail(domain = 'sagitta.test') {
  return `${randomUUID()}@${domain}`;
}

export function callAnonymously(server, operationId, body, headers) {
  const api = new ApiClient(server.url);
  return api.callRoute(authRoutes[operationId], { body, headers });
}

/** Calls `signIn`, `register` or `requestPasswordReset`, and returns `{challengeId, code}`. */
export async function startChallenge(
  server,
  operationId,
  email,
  fields,
  headers,
) {
  const challenge = await callAnonymously(
    server,
    operationId,
    {
      email,
      password: TEST_PASSWORD,
      displayName: 'Nora Quinn',
      ...fields,
    },
    headers,
  );
  return { ...challenge, code: findMailedCode(server.mailer, email) };
}

export function replaceWithWrongCode({ challengeId, code }) {
  return { challengeId, code: code === '000000' ? '000001' : '000000' };
}

/** Returns 'ok' or the error code. */
export function getOutcome(call) {
  return call.then(
    () => 'ok',
    (error) => error.code,
  );
}

/** Starts `callCount` calls at once, and counts each outcome. */
export async function countOutcomes(callCount, startCall) {
  const counts = {};
  await Promise.all(
    Array.from({ length: callCount }, async (_, index) => {
      const outcome = await getOutcome(startCall(index));
      counts[outcome] = (counts[outcome] ?? 0) + 1;
    }),
  );
  return counts;
}
