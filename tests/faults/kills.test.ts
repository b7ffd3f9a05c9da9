import { setTimeout } from 'node:timers/promises';
import { sql } from 'kysely';
import { expect, test, vi } from 'vitest';
import { createRandom } from '../../dev/phantoms/createRandom.ts';
import {
  expectNoPendingWork,
  routeRequests,
  selectRows,
  startDeployment,
} from './support/deployment.ts';
import { assertNoLeaks } from './support/leaks.ts';
import { TrackedCase } from './support/TrackedCase.ts';
import {
  blockFramePacks,
  blockWrites,
  installWriteBarriers,
} from './support/writeBarrier.ts';

const SEED = process.env.FAULT_SEED ?? '1';
const CASE_COUNT = 10;
const SLICE_COUNT = 16;
const SIGNATURE_TABLES = [
  'report_versions',
  'reports',
  'cases',
  'audit_events',
];

const random = createRandom(SEED);
const drawInteger = (limit) => Math.floor(random() * limit);
const drawItem = (items) => items[drawInteger(items.length)];

/** Kills processes in the middle of their work and starts them again, as a supervisor would. */
class ProcessKiller {
  killCount = 0;
  #deployment;
  #apiProcesses;
  #restarts = new Map();

  constructor(deployment) {
    this.#deployment = deployment;
    this.#apiProcesses = deployment.processes.filter(
      ({ environment }) => environment.PROCESS_ROLE === 'api',
    );
  }

  /** Kills the API process once `waitForMoment` resolves. The request must then be unanswered. */
  async interruptRequest(request, waitForMoment) {
    const outcome = request.then(
      () => 'acknowledged',
      (error) => error.message,
    );
    await Promise.race([waitForMoment(), outcome]);
    await this.#killProcess(this.#apiProcesses[0]);
    expect(await outcome).toBe('fetch failed');
    const [nextProcess] = this.#apiProcesses.reverse();
    await this.#restarts.get(nextProcess);
    routeRequests(this.#deployment, nextProcess);
  }

  /** Interrupts `sendRequest` at its write to one of `tableNames`, or at its commit, then repeats it. */
  async interruptTransaction(tableNames, sendRequest) {
    {
      const stage = drawItem(['write', 'commit']);
      await using barrier = await blockWrites(
        this.#deployment,
        drawItem(tableNames),
        stage,
      );
      await this.interruptRequest(sendRequest(), barrier.waitForWriter);
    }
    await sendRequest();
  }

  /** Kills a worker while it decodes what `startDecoding` gave it, or once it has stored the pack. */
  async interruptDecoding(startDecoding) {
    const delayMs = drawItem([drawInteger(100), null]);
    await using barrier = await blockFramePacks(this.#deployment);
    await startDecoding();
    const name = await (delayMs === null
      ? barrier.waitForWriter()
      : setTimeout(delayMs, await this.#findDecodingWorker()));
    await this.#killProcess(
      this.#deployment.processes.find(
        ({ environment }) => environment.PGAPPNAME === name,
      ),
    );
  }

  async [Symbol.asyncDispose]() {
    await Promise.all(this.#restarts.values());
  }

  /** A worker pool holds an advisory lock on the hash of its id, of which `objid` is the low half. */
  #findDecodingWorker() {
    const query = sql`
      SELECT application_name AS name FROM graphile_worker.jobs
      JOIN pg_locks ON objid::bigint = hashtextextended(locked_by, 0) & 4294967295
      JOIN pg_stat_activity USING (pid)
      WHERE task_identifier = 'transcode_series' AND query LIKE '%worker_heartbeats%'
      ORDER BY locked_at DESC`;
    return vi.waitUntil(
      async () => (await selectRows(this.#deployment, query))[0]?.name,
      { timeout: 120_000, interval: 20 },
    );
  }

  async #killProcess(serverProcess) {
    // A worker takes its first job just before it logs its start.
    await this.#restarts.get(serverProcess);
    expect(serverProcess.isRunning).toBe(true);
    await serverProcess.stopProcess('SIGKILL');
    this.killCount++;
    this.#restarts.set(serverProcess, serverProcess.startProcess());
  }
}

/** One file stops at a random byte, and others are in flight behind an acknowledged one. */
async function interruptFileTransfer(killer, trackedCase) {
  const [stalledFile, ...otherFiles] = trackedCase.unsentFiles.slice(0, 6);
  const sentBytes = stalledFile.bytes.subarray(
    0,
    1 + drawInteger(stalledFile.bytes.length),
  );
  const body = new ReadableStream({
    start: (controller) => controller.enqueue(sentBytes),
  });
  const stalledUpload = trackedCase.uploadFile(stalledFile, body);
  const uploads = otherFiles.map((file) => trackedCase.uploadFile(file));
  const uploadsEnded = Promise.allSettled(uploads);
  await killer.interruptRequest(stalledUpload, () => Promise.race(uploads));
  await uploadsEnded;
}

test(`keeps every acknowledged file, draft and signature through 50 SIGKILLs (FAULT_SEED=${SEED})`, async () => {
  await using deployment = await startDeployment({ PROCESS_ROLE: 'api' });
  await installWriteBarriers(deployment);
  await Promise.all([
    deployment.startProcess(),
    deployment.startProcess({ PROCESS_ROLE: 'worker', PGAPPNAME: 'worker1' }),
    deployment.startProcess({ PROCESS_ROLE: 'worker', PGAPPNAME: 'worker2' }),
  ]);
  const cases = [];
  {
    await using killer = new ProcessKiller(deployment);
    for (let index = 0; index < CASE_COUNT; index++) {
      const trackedCase = await TrackedCase.createCase(deployment, SLICE_COUNT);
      cases.push(trackedCase);
      await interruptFileTransfer(killer, trackedCase);
      if (index % 3 === 2) {
        await trackedCase.uploadFiles();
        await killer.interruptDecoding(() =>
          killer.interruptTransaction(['cases', 'audit_events'], () =>
            trackedCase.completeUpload(),
          ),
        );
      } else {
        const files = trackedCase.unsentFiles.slice(0, 3);
        await killer.interruptTransaction(['instances'], () =>
          trackedCase.uploadFiles(files),
        );
        await killer.interruptDecoding(() => trackedCase.completeUpload());
      }

      await trackedCase.openDraft();
      await trackedCase.saveDraft();
      // Some cases end with a draft, which then has to outlast the later kills.
      const steps = drawItem([
        ['draft', 'final'],
        ['preliminary', 'final'],
        ['preliminary', 'draft'],
      ]);
      for (const step of steps) {
        if (step === 'draft') {
          await killer.interruptTransaction(['reports'], () =>
            trackedCase.saveDraft(),
          );
        } else {
          await trackedCase.prepareSignature(step);
          await killer.interruptTransaction(SIGNATURE_TABLES, () =>
            trackedCase.sendSignature(),
          );
        }
      }
    }
    expect(killer.killCount).toBe(50);
  }

  await expectNoPendingWork(deployment);
  for (const trackedCase of cases) await trackedCase.expectIntact(deployment);
  await assertNoLeaks(deployment);
});
