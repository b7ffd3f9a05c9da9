import { DAY_MS } from '@sagitta/core/time/durations.ts';
import { sql } from 'kysely';
import { CHALLENGE_LIFETIME_MS } from '../auth/issueChallenge.ts';
import { hasPushSubscription } from '../auth/sessions.ts';
import { addMilliseconds } from '../infrastructure/clock.ts';
import type { MaintenanceServices } from './MaintenanceServices.ts';

/** Until then, the team's page lists an expired invitation and offers to resend it. */
const EXPIRED_INVITATION_RETENTION_MS = 90 * DAY_MS;
const FAILED_JOB_RETENTION_DAYS = 30;

export async function deleteExpiredRecords({
  clock,
  ownerDb: db,
}: MaintenanceServices): Promise<void> {
  const now = clock.now().toISOString();
  const statements = [
    db
      .deleteFrom('challenges')
      .where('createdAt', '<', addMilliseconds(now, -CHALLENGE_LIFETIME_MS)),
    db.deleteFrom('reauthTokens').where('expiresAt', '<=', now),
    db
      .deleteFrom('sessions')
      .where('expiresAt', '<=', now)
      .where((eb) => eb.not(hasPushSubscription)),
    db.deleteFrom('unblockLinks').where('expiresAt', '<=', now),
    db.deleteFrom('studyExports').where('expiresAt', '<=', now),
    db
      .deleteFrom('invitations')
      .where(
        'expiresAt',
        '<',
        addMilliseconds(now, -EXPIRED_INVITATION_RETENTION_MS),
      ),
    // rate-limiter-flexible reads the system clock.
    db.deleteFrom('rateLimits').where('expire', '<', Date.now()),
    db.deleteFrom('masterKeyHolders').where(sql<boolean>`expires_at < now()`),
  ];
  for (const statement of statements) await statement.execute();
  await sql`SELECT graphile_worker.complete_jobs(ARRAY(
    SELECT id FROM graphile_worker.jobs
    WHERE attempts >= max_attempts
      AND updated_at < now() - make_interval(days => ${FAILED_JOB_RETENTION_DAYS})))`.execute(
    db,
  );
}
