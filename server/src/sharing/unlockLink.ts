import { MAX_FAILED_PIN_COUNT } from '@sagitta/core/sharing/rules.ts';
import { verifyPassword } from '../auth/passwords.ts';
import type { TenantContext } from '../infrastructure/database/contexts.ts';
import { ApiError } from '../infrastructure/http/ApiError.ts';
import type { Services } from '../services.ts';
import {
  buildUnlockedToken,
  createLinkError,
  getValidLink,
} from './linkAccess.ts';
import { recordSharingEvent } from './recordSharingEvent.ts';

/** Returns undefined, and changes nothing, if the count would pass the limit. */
function addFailedPinCount(
  { db, tenantId }: TenantContext,
  id: string,
  difference: number,
): Promise<{ failedPinCount: number } | undefined> {
  return db
    .updateTable('shareLinks')
    .set((eb) => ({ failedPinCount: eb('failedPinCount', '+', difference) }))
    .where((eb) => eb.and({ tenantId, id }))
    .where('failedPinCount', '<=', MAX_FAILED_PIN_COUNT - difference)
    .returning('failedPinCount')
    .executeTakeFirst();
}

/** Returns the bearer token. An attempt is counted first, so parallel calls gain nothing. */
export async function unlockLink(
  services: Services,
  token: string,
  pin: string,
): Promise<string> {
  const { database } = services;
  const { id, tenantId, caseId, pinHash } = await getValidLink(services, token);
  if (pinHash === null) return token;
  const attempt = await database.runInSystemTransaction(tenantId, (context) =>
    addFailedPinCount(context, id, 1),
  );
  if (!attempt) throw createLinkError('link_locked');

  if (await verifyPassword(pinHash, pin)) {
    await database.runInSystemTransaction(tenantId, (context) =>
      addFailedPinCount(context, id, -1),
    );
    return buildUnlockedToken(token, pinHash);
  }
  await database.runInSystemTransaction(tenantId, (context) =>
    recordSharingEvent(context, 'share_link_pin_refused', caseId, {
      shareLinkId: id,
    }),
  );
  throw new ApiError('link_pin_incorrect', 'pin does not match', {
    details: { count: MAX_FAILED_PIN_COUNT - attempt.failedPinCount },
  });
}
