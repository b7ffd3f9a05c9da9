import { DAY_MS } from '@sagitta/core/time/durations.ts';
import type { Task } from 'graphile-worker';
import { z } from 'zod';
import type { Services } from '../../services.ts';
import type { JobHandler } from './defineJob.ts';

const MIN_RETRY_DELAY_MS = 3000;
/** Covers an outage that lasts a long weekend, in about 100 runs. */
const RETRY_PERIOD_MS = 4 * DAY_MS;

const envelopeSchema = z.object({
  tenantId: z.uuid(),
  payload: z.unknown(),
  firstFailedAtMs: z.number().optional(),
});

/**
 * Enqueues a failed job anew, after a tenth of the time that it has been failing.
 * graphile-worker's delay of e^n seconds can be almost twice as long as the outage.
 */
export function createTask(services: Services, handler: JobHandler): Task {
  return async (storedEnvelope, { job, abortSignal, addJob }) => {
    const envelope = envelopeSchema.parse(storedEnvelope);
    try {
      await handler.runJob({
        ...envelope,
        services,
        signal: abortSignal,
        isLastAttempt: job.attempts >= job.max_attempts,
      });
    } catch (error) {
      services.logger.error({ error, job: handler.name }, 'job failed');
      const { firstFailedAtMs = Date.now() } = envelope;
      const failingMs = Date.now() - firstFailedAtMs;
      if (failingMs > RETRY_PERIOD_MS) {
        // The queue stores this message; the original one may quote patient data.
        throw new Error(`job ${handler.name} failed`, { cause: error });
      }
      const delayMs = Math.max(MIN_RETRY_DELAY_MS, failingMs / 10);
      // Without the job's key, which would replace a newer job's payload.
      await addJob(
        handler.name,
        { ...envelope, firstFailedAtMs },
        {
          runAt: new Date(Date.now() + delayMs),
          priority: job.priority,
          maxAttempts: job.max_attempts,
          flags: ['retry'],
        },
      );
    }
  };
}
