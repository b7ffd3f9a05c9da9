import { sql } from 'kysely';
import { expect, onTestFailed } from 'vitest';
import { createTestPatient } from '../../../dev/fixtures/patients.ts';
import { createTestTenant } from '../../../dev/fixtures/tenants.ts';
import { startProductionServer } from '../../../dev/production/startProductionServer.ts';
import { PATIENT } from './leaks.ts';

const PRINTED_LINE_COUNT = 15;

/** A production server at log level debug, with a `tenant` and its `patient`. */
export async function startDeployment(settings?, options?) {
  const problemLines = [];
  onTestFailed(() =>
    console.error(problemLines.slice(-PRINTED_LINE_COUNT).join('\n')),
  );
  await using resources = new AsyncDisposableStack();
  const server = resources.use(
    await startProductionServer(
      { LOG_LEVEL: 'debug', DATABASE_POOL_SIZE: '6', ...settings },
      {
        ...options,
        onLogLine(line) {
          if (!/^\{"level":[123]0/.test(line)) problemLines.push(line);
        },
      },
    ),
  );
  const tenant = await createTestTenant(server);
  const patient = await createTestPatient(tenant, PATIENT);
  resources.move();
  return Object.assign(server, { tenant, patient });
}

/** Sends the requests of the tenant's users to this process, as a load balancer would. */
export function routeRequests({ tenant }, { url }) {
  for (const user of [tenant.admin, tenant.staff, tenant.radiologist])
    user.api.url = url;
}

export async function selectRows({ ownerDb }, query) {
  return (await query.execute(ownerDb)).rows;
}

/** Waits until the background work of every case is done, and no job is locked, failing or given up. */
export async function expectNoPendingWork(deployment) {
  const query = sql`
    SELECT task_identifier AS pending FROM graphile_worker.jobs
    WHERE run_at < now() + interval '1 minute' OR attempts >= max_attempts OR flags ? 'retry'
    UNION ALL SELECT 'series' FROM series WHERE packed_instance_revision < instance_revision
    UNION ALL SELECT 'insight' FROM ai_insights WHERE status = 'pending'
    UNION ALL SELECT 'upload' FROM cases WHERE status = 'uploading'`;
  await expect.poll(() => selectRows(deployment, query)).toEqual([]);
}

export async function waitForJobFailure({ processes }, jobName) {
  const isFailure = (line) =>
    line.includes('"job failed"') && line.includes(jobName);
  await expect
    .poll(() => processes.some(({ logLines }) => logLines.some(isFailure)))
    .toBe(true);
}

/** Also starts a new period of the scheduler, so that its next poll finds the case. */
export async function makeCaseOverdue(deployment, caseId) {
  await selectRows(
    deployment,
    sql`WITH runs AS (DELETE FROM scheduled_check_runs WHERE check_name = 'overdue')
      UPDATE cases SET due_at = now() WHERE id = ${caseId}`,
  );
}

export async function waitForAlertMail({ mailReceiver, tenant }, caseId) {
  await expect
    .poll(() => mailReceiver.messages)
    .toContainEqual(
      expect.objectContaining({
        to: tenant.admin.email,
        text: expect.stringContaining(caseId),
      }),
    );
}

export function expectOutage(request, code) {
  return expect(request).rejects.toMatchObject({ status: 503, code });
}
