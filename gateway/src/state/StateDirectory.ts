import {
  appendFileSync,
  existsSync,
  mkdirSync,
  readdirSync,
  readFileSync,
  rmSync,
} from 'node:fs';
import path from 'node:path';
import { MAX_REPORTED_REFUSALS } from '@sagitta/core/reception/limits.ts';
import type { InstanceRefusalReason } from '@sagitta/core/reception/schemas.ts';
import writeFileAtomic from 'write-file-atomic';
import type { z } from 'zod';
import { StartupError } from '../errors.ts';
import {
  cursorSchema,
  installationSchema,
  refusalsSchema,
  studyRecordSchema,
  type Cursor,
  type Refusals,
  type StudyRecord,
} from './schemas.ts';

/**
 * What survives a restart: the cursor, the refusals, and a record and a journal
 * per open study, so that no write grows with the backlog. Writes are
 * synchronous to keep them in order.
 */
export class StateDirectory {
  readonly firstStartMs: number;
  readonly #directory: string;
  #cursor: Cursor | undefined;
  #refusals: Refusals;

  constructor(directory: string) {
    this.#directory = directory;
    mkdirSync(path.join(directory, 'studies'), { recursive: true });
    const installation = this.#readOptionalFile(
      'installation.json',
      installationSchema,
    ) ?? { firstStartMs: Date.now() };
    this.#writeFile('installation.json', installation);
    this.firstStartMs = installation.firstStartMs;
    this.#cursor = this.#readOptionalFile('cursor.json', cursorSchema);
    this.#refusals = this.#readOptionalFile(
      'refusals.json',
      refusalsSchema,
    ) ?? { refusedInstanceCount: 0, recentRefusals: [] };
  }

  #readFile<Content>(name: string, schema: z.ZodType<Content>): Content {
    const filePath = path.join(this.#directory, name);
    try {
      return schema.parse(JSON.parse(readFileSync(filePath, 'utf8')));
    } catch {
      // Starting afresh would silently drop the backlog.
      throw new StartupError(
        `Cannot read ${filePath}. Check its permissions; if it is damaged, empty STATE_DIRECTORY and set FORWARD_SINCE to the last day on which the backlog was empty.`,
      );
    }
  }

  #readOptionalFile<Content>(
    name: string,
    schema: z.ZodType<Content>,
  ): Content | undefined {
    return existsSync(path.join(this.#directory, name))
      ? this.#readFile(name, schema)
      : undefined;
  }

  #writeFile(name: string, content: unknown): void {
    writeFileAtomic.sync(
      path.join(this.#directory, name),
      JSON.stringify(content),
    );
  }

  get cursor(): Cursor | undefined {
    return this.#cursor;
  }

  saveCursor(cursor: Cursor): void {
    this.#writeFile('cursor.json', cursor);
    this.#cursor = cursor;
  }

  /** Oldest first. */
  listStudies(): StudyRecord[] {
    return readdirSync(path.join(this.#directory, 'studies'))
      .filter((name) => name.endsWith('.json'))
      .map((name) => this.#readFile(`studies/${name}`, studyRecordSchema))
      .sort((a, b) => a.openedAtMs - b.openedAtMs);
  }

  saveStudy({ id, priority, openedAtMs, stage }: StudyRecord): void {
    this.#writeFile(`studies/${id}.json`, { id, priority, openedAtMs, stage });
  }

  #getJournalPath(studyId: string): string {
    return path.join(this.#directory, `studies/${studyId}.log`);
  }

  /** Not flushed to disk: after a power cut, the server still knows which instances it lacks. */
  appendToJournal(
    studyId: string,
    event: 'queued' | 'sent',
    instanceId: string,
  ): void {
    appendFileSync(this.#getJournalPath(studyId), `${event} ${instanceId}\n`);
  }

  listUnsentInstanceIds(studyId: string): Set<string> {
    const journal = readFileSync(this.#getJournalPath(studyId), {
      encoding: 'utf8',
      flag: 'a+',
    });
    const instanceIds = new Set<string>();
    for (const [, event, id] of journal.matchAll(/(queued|sent) (\S{44})\n/g)) {
      if (event === 'queued') instanceIds.add(id!);
      else instanceIds.delete(id!);
    }
    return instanceIds;
  }

  deleteStudy(studyId: string): void {
    rmSync(this.#getJournalPath(studyId), { force: true });
    rmSync(path.join(this.#directory, `studies/${studyId}.json`), {
      force: true,
    });
  }

  get refusals(): Refusals {
    return this.#refusals;
  }

  /** A repeated refusal of a recent instance is counted once. */
  addRefusal(orthancId: string, reason: InstanceRefusalReason): void {
    const { refusedInstanceCount, recentRefusals } = this.#refusals;
    const entries = [
      { at: new Date().toISOString(), reason, orthancId },
      ...recentRefusals.filter((entry) => entry.orthancId !== orthancId),
    ];
    const refusals = {
      refusedInstanceCount:
        refusedInstanceCount + entries.length - recentRefusals.length,
      recentRefusals: entries.slice(0, MAX_REPORTED_REFUSALS),
    };
    this.#writeFile('refusals.json', refusals);
    this.#refusals = refusals;
  }
}
