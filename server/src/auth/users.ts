import type {
  ProfileNames,
  UnlockedSession,
  UserProfile,
} from '@sagitta/core/auth/schemas.ts';
import type { AccountContext } from '../infrastructure/database/contexts.ts';
import { publishEvent } from '../infrastructure/realtime/publish.ts';
import { rooms } from '../infrastructure/realtime/rooms.ts';
import { recordAccountEvent } from './accountEvents.ts';

type UserScope = Pick<AccountContext, 'db' | 'userId'>;

const PROFILE_COLUMNS = [
  'id as userId',
  'email',
  'displayName',
  'signatureName',
  'disclaimerAcceptedAt',
] as const;

export function getProfile({ db, userId }: UserScope): Promise<UserProfile> {
  return db
    .selectFrom('users')
    .select(PROFILE_COLUMNS)
    .where('id', '=', userId)
    .executeTakeFirstOrThrow();
}

export async function getUnlockedSession({
  db,
  userId,
}: UserScope): Promise<UnlockedSession> {
  const { storageKey, ...profile } = await db
    .selectFrom('users')
    .select([...PROFILE_COLUMNS, 'storageKey'])
    .where('id', '=', userId)
    .executeTakeFirstOrThrow();
  return { profile, storageKey: storageKey.toString('base64') };
}

export function publishAccountUpdate(scope: UserScope): Promise<void> {
  const roomName = rooms.forAccount(scope.userId);
  return publishEvent(scope, [roomName], 'account:updated', {});
}

export async function updateProfile(
  context: AccountContext,
  names: ProfileNames,
): Promise<UserProfile> {
  await context.db
    .updateTable('users')
    .set(names)
    .where('id', '=', context.userId)
    .execute();
  await recordAccountEvent(context, 'profile_updated');
  await publishAccountUpdate(context);
  return getProfile(context);
}

/** A repeated call keeps the time of the first. */
export async function acceptDisclaimer(
  context: AccountContext,
): Promise<UserProfile> {
  const { numUpdatedRows } = await context.db
    .updateTable('users')
    .set({ disclaimerAcceptedAt: context.now })
    .where('id', '=', context.userId)
    .where('disclaimerAcceptedAt', 'is', null)
    .executeTakeFirstOrThrow();
  if (numUpdatedRows > 0) {
    await recordAccountEvent(context, 'disclaimer_accepted');
    await publishAccountUpdate(context);
  }
  return getProfile(context);
}
