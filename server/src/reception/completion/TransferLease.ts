import { randomUUID } from 'node:crypto';
import { addMilliseconds } from '../../infrastructure/clock.ts';
import type { TenantContext } from '../../infrastructure/database/contexts.ts';
import { REQUEST_INACTIVITY_TIMEOUT_MS } from '../../infrastructure/http/startApiServer.ts';
import {
  getInactivityTimeoutMs,
  openReceivedStudy,
  type Transfer,
} from '../receivedStudies.ts';
import { enqueueInactivityJob } from './inactivityTimeout.ts';

const RENEWAL_INTERVAL_MS = 30_000;
/** Outlasts the longest silence of a request that is still open. */
const LEASE_DURATION_MS =
  REQUEST_INACTIVITY_TIMEOUT_MS + 2 * RENEWAL_INTERVAL_MS;
/** Jobs are scheduled by the database's clock, and the timeout ends by the server's. */
const CLOCK_SKEW_MS = 250;

/** Suspends the inactivity timeout of the studies in one request, until it ends. */
export class TransferLease {
  readonly #transfer: Transfer;
  readonly #requestId = randomUUID();
  readonly #seenUids = new Set<string>();
  readonly #pendingUids: string[] = [];
  readonly #studyIds: string[] = [];
  #renewalTimeMs: number;

  constructor(transfer: Transfer) {
    this.#transfer = transfer;
    this.#renewalTimeMs = this.#getTimeMs() + RENEWAL_INTERVAL_MS;
  }

  /** Takes effect with the next `renewLease`. */
  addStudy(studyInstanceUid: string): void {
    if (this.#seenUids.has(studyInstanceUid)) return;
    this.#seenUids.add(studyInstanceUid);
    this.#pendingUids.push(studyInstanceUid);
  }

  /** Called for each chunk of the request. Most calls do nothing. */
  async renewLease(): Promise<void> {
    const requestId = this.#requestId;
    for (const uid of this.#pendingUids.splice(0)) {
      await this.#runInTransaction(async (context) => {
        const { db, tenantId, now } = context;
        const { id } = await openReceivedStudy(context, this.#transfer, uid);
        const expiresAt = addMilliseconds(now, LEASE_DURATION_MS);
        await db
          .insertInto('transferLeases')
          .values({ tenantId, receivedStudyId: id, requestId, expiresAt })
          .execute();
        this.#studyIds.push(id);
      });
    }
    if (this.#getTimeMs() < this.#renewalTimeMs) return;
    this.#renewalTimeMs = this.#getTimeMs() + RENEWAL_INTERVAL_MS;
    await this.#runInTransaction(({ db, tenantId, now }) =>
      db
        .updateTable('transferLeases')
        .set({ expiresAt: addMilliseconds(now, LEASE_DURATION_MS) })
        .where((eb) => eb.and({ tenantId, requestId }))
        .execute(),
    );
  }

  /** Starts each study's timeout. */
  async releaseLease(): Promise<void> {
    await this.renewLease();
    const requestId = this.#requestId;
    const timeoutMs = getInactivityTimeoutMs(this.#transfer.services);
    for (const receivedStudyId of this.#studyIds) {
      await this.#runInTransaction(async (context) => {
        const { db, tenantId, now } = context;
        await db
          .updateTable('receivedStudies')
          .set({ timeoutAt: addMilliseconds(now, timeoutMs) })
          .where((eb) => eb.and({ tenantId, id: receivedStudyId }))
          .execute();
        await db
          .deleteFrom('transferLeases')
          .where((eb) => eb.and({ tenantId, receivedStudyId, requestId }))
          .execute();
        await enqueueInactivityJob(
          context,
          receivedStudyId,
          timeoutMs + CLOCK_SKEW_MS,
        );
      });
    }
  }

  #getTimeMs(): number {
    return this.#transfer.services.clock.now().getTime();
  }

  #runInTransaction(
    runQueries: (context: TenantContext) => Promise<unknown>,
  ): Promise<unknown> {
    const { services, apiKey } = this.#transfer;
    return services.database.runInSystemTransaction(
      apiKey.tenantId,
      runQueries,
    );
  }
}
