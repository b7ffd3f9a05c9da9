import type pg from 'pg';
import { Gauge, Registry } from 'prom-client';

const JOB_STATES = [
  'due',
  'running',
  'scheduled',
  'retrying',
  'failed',
] as const;

interface JobGroup {
  task: string;
  state: (typeof JOB_STATES)[number];
  count: number;
  ageSeconds: number;
}

/** A job's row is deleted when it succeeds. */
const JOB_QUERY = `
  SELECT task_identifier AS task,
    CASE WHEN locked_at IS NOT NULL THEN 'running'
      WHEN attempts >= max_attempts THEN 'failed'
      WHEN run_at > now() AND flags ? 'retry' THEN 'retrying'
      WHEN run_at > now() THEN 'scheduled'
      ELSE 'due' END AS state,
    count(*), extract(epoch FROM now() - min(run_at))::float8 AS "ageSeconds"
  FROM graphile_worker.jobs GROUP BY 1, 2`;

/** Its condition is that of the index `cases_unread_stat`. */
export const UNREAD_STAT_QUERY = `
  SELECT count(*), min(queued_at) AS "queuedAt" FROM cases
  WHERE priority = 'stat' AND status IN ('unassigned', 'assigned', 'in_progress')`;

/** Reads the work that waits in the whole installation. `ownerPool` sees every tenant. */
export async function collectBacklogMetrics(
  ownerPool: pg.Pool,
  taskNames: string[],
  now: Date,
): Promise<Registry> {
  const registry = new Registry();
  const createGauge = (
    name: string,
    help: string,
    labelNames: string[] = [],
  ): Gauge =>
    new Gauge({
      name: `sagitta_${name}`,
      help,
      labelNames,
      registers: [registry],
    });

  const jobCounts = createGauge('jobs', 'Jobs in the queue', ['task', 'state']);
  const jobAges = createGauge(
    'oldest_due_job_age_seconds',
    'How long the oldest due job has waited for a worker',
    ['task'],
  );
  for (const task of taskNames) {
    jobAges.set({ task }, 0);
    for (const state of JOB_STATES) jobCounts.set({ task, state }, 0);
  }
  const jobs = await ownerPool.query<JobGroup>(JOB_QUERY);
  for (const { task, state, count, ageSeconds } of jobs.rows) {
    jobCounts.set({ task, state }, count);
    if (state === 'due') jobAges.set({ task }, ageSeconds);
  }

  const cases = await ownerPool.query<{
    count: number;
    queuedAt: string | null;
  }>(UNREAD_STAT_QUERY);
  const { count = 0, queuedAt } = cases.rows[0] ?? {};
  createGauge(
    'unread_stat_cases',
    'Uploaded STAT cases without a signed report',
  ).set(count);
  createGauge(
    'oldest_unread_stat_case_age_seconds',
    'Time since the upload of the oldest STAT case without a signed report',
  ).set(queuedAt ? (now.getTime() - Date.parse(queuedAt)) / 1000 : 0);
  return registry;
}
