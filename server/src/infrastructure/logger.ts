import { AsyncLocalStorage } from 'node:async_hooks';
import { listStackFrames } from '@sagitta/core/system/listStackFrames.ts';
import { pino, type DestinationStream, type Logger } from 'pino';

/** Every line that is logged on behalf of a request carries its id. */
export const requestIdStorage = new AsyncLocalStorage<string>();

/**
 * Keeps an error's type, codes and stack frames. The message is dropped,
 * because errors of pg, zod and parsers quote their input.
 */
export function serializeError(error: unknown): Record<string, unknown> {
  if (!(error instanceof Error)) return { type: typeof error };
  const { code, constraint, table, column, routine, syscall } = error as Error &
    Record<string, unknown>;
  return {
    type: error.constructor.name,
    code,
    constraint,
    table,
    column,
    routine,
    syscall,
    frames: listStackFrames(error),
    cause: error.cause === undefined ? undefined : serializeError(error.cause),
  };
}

export function createLogger(
  level: string,
  destination?: DestinationStream,
): Logger {
  return pino(
    {
      level,
      serializers: { error: serializeError },
      mixin: () => ({ requestId: requestIdStorage.getStore() }),
    },
    destination,
  );
}
