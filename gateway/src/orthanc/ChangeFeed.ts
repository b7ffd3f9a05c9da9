import type { Priority } from '@sagitta/core/cases/schemas.ts';
import { DAY_MS } from '@sagitta/core/time/durations.ts';
import { getRequestedPriority } from '@sagitta/core/uploads/prefill.ts';
import { LRUCache } from 'lru-cache';
import { isOrthancStatusError } from '../errors.ts';
import type { Services } from '../Services.ts';
import type { Cursor } from '../state/schemas.ts';
import type { Change, ChangePage, OrthancInstance } from './OrthancClient.ts';

interface Series {
  studyId: string;
  priority: Priority;
}

/** Orthanc states times in whole seconds. */
const TIME_TOLERANCE_MS = 2000;

function formatOrthancTime(timeMs: number): string {
  return new Date(timeMs).toISOString().replace(/[-:]|\..*/g, '');
}

function parseOrthancTime(time: string): number {
  return Date.parse(
    time.replace(/(....)(..)(..)T(..)(..)(..).*/, '$1-$2-$3T$4:$5:$6Z'),
  );
}

function getFingerprint({ ID, Date }: Change): string {
  return `${Date} ${ID}`;
}

/** Whether `page`, which starts at the cursor's own change, comes from another database. */
function isDatabaseReplaced(cursor: Cursor, page: ChangePage): boolean {
  const [firstChange] = page.Changes;
  if (!firstChange) return page.Last < cursor.sequence;
  // Orthanc deletes a resource's changes with it, so an absent change proves nothing.
  return (
    firstChange.Seq === cursor.sequence &&
    getFingerprint(firstChange) !== cursor.fingerprint
  );
}

/** Moves Orthanc's changes into the backlog. A study's record is saved before the cursor passes it. */
export class ChangeFeed {
  readonly #services: Services;
  readonly #seriesById = new LRUCache<string, Series>({ max: 1000 });

  constructor(services: Services) {
    this.#services = services;
  }

  /** Returns whether more changes are waiting. */
  async readPage(): Promise<boolean> {
    const { orthanc, state, backlog, logger } = this.#services;
    const cursor = await this.#getCursor();
    const page = await orthanc.listChanges(Math.max(cursor.sequence - 1, 0));
    if (isDatabaseReplaced(cursor, page)) {
      logger.warn("Orthanc's database was replaced; reading its changes again");
      state.saveCursor(await this.#rewindCursor(cursor));
      return true;
    }

    const changes = page.Changes.filter(({ Seq }) => Seq > cursor.sequence);
    const { replay } = cursor;
    for (const { Seq, ChangeType, ID, Date } of changes) {
      if (replay && Seq <= replay.lastSequence && Date < replay.since) continue;
      if (ChangeType === 'NewInstance') await this.#addInstance(ID);
      if (ChangeType === 'StableStudy') backlog.markStable(ID);
    }
    const lastChange = changes.at(-1);
    if (lastChange) {
      state.saveCursor({
        ...cursor,
        sequence: lastChange.Seq,
        fingerprint: getFingerprint(lastChange),
        time: lastChange.Date,
      });
    }
    return !page.Done;
  }

  async #getCursor(): Promise<Cursor> {
    const { state, config } = this.#services;
    let cursor = state.cursor ?? (await this.#createFirstCursor());
    if (config.FORWARD_SINCE) {
      const sinceMs = Date.parse(`${config.FORWARD_SINCE}T00:00`);
      if (sinceMs < parseOrthancTime(cursor.earliestTime)) {
        cursor = await this.#createReplayCursor(sinceMs);
      }
    }
    if (cursor !== state.cursor) state.saveCursor(cursor);
    return cursor;
  }

  async #createFirstCursor(): Promise<Cursor> {
    const { orthanc, state } = this.#services;
    const time = await orthanc.getTime();
    // Orthanc may have been receiving while the gateway could not reach it.
    const missedMs = Date.now() - state.firstStartMs - TIME_TOLERANCE_MS;
    if (missedMs > 0)
      return this.#createReplayCursor(parseOrthancTime(time) - missedMs);

    const sequence = await orthanc.getLastSequence();
    const { Changes } = await orthanc.listChanges(Math.max(sequence - 1, 0));
    const lastChange = Changes.find(({ Seq }) => Seq === sequence);
    const fingerprint = lastChange && getFingerprint(lastChange);
    return { sequence, fingerprint, time, earliestTime: time };
  }

  async #createReplayCursor(sinceMs: number): Promise<Cursor> {
    const since = formatOrthancTime(sinceMs);
    const lastSequence = await this.#services.orthanc.getLastSequence();
    const replay = { since, lastSequence };
    return { sequence: 0, time: since, earliestTime: since, replay };
  }

  /** A restored database holds studies that were forwarded long ago. One day allows for another clock. */
  async #rewindCursor({ time, earliestTime }: Cursor): Promise<Cursor> {
    const cursor = await this.#createReplayCursor(
      Math.max(parseOrthancTime(time) - DAY_MS, parseOrthancTime(earliestTime)),
    );
    return { ...cursor, earliestTime };
  }

  async #addInstance(instanceId: string): Promise<void> {
    const { orthanc, backlog } = this.#services;
    const instance = await orthanc.findInstance(instanceId);
    if (!instance) return;
    const series =
      this.#seriesById.get(instance.seriesId) ??
      (await this.#findSeries(instance));
    if (series) backlog.addInstance(series.studyId, series.priority, instance);
  }

  async #findSeries({ id, seriesId }: OrthancInstance): Promise<Series | null> {
    const { orthanc } = this.#services;
    const studyId = await orthanc.findParentStudyId(seriesId);
    if (!studyId) return null;
    const code = await orthanc.findRequestedPriority(id).catch((error) => {
      // An unreadable file must not stop the feed. Its upload reports it.
      if (isOrthancStatusError(error)) return null;
      throw error;
    });
    const priority = getRequestedPriority({ requestedPriority: code ?? '' });
    const series = { studyId, priority };
    if (code !== null) this.#seriesById.set(seriesId, series);
    return series;
  }
}
