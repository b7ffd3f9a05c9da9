import { Piscina } from 'piscina';

type PoolOptions = ConstructorParameters<typeof Piscina>[0];

/** Runs the default export of `workerUrl` on threads that start on demand and end when idle. */
export function createWorkerPool<Task, Result>(
  workerUrl: URL,
  options: PoolOptions,
): Piscina<Task, Result> {
  const pool = new Piscina<Task, Result>({
    filename: workerUrl.href,
    minThreads: 0,
    idleTimeout: 300_000,
    ...options,
  });
  // Emitted when an idle thread fails. The pool replaces it.
  pool.on('error', () => undefined);
  return pool;
}
