import { pino, type Logger } from 'pino';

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
    frames: error.stack?.replace(error.message, '').match(/(?<=^ {4}at ).+/gm),
    cause: error.cause === undefined ? undefined : serializeError(error.cause),
  };
}

export function createLogger(level: string): Logger {
  return pino({ level, serializers: { error: serializeError } });
}
