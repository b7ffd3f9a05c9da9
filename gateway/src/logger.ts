import { listStackFrames } from '@sagitta/core/system/listStackFrames.ts';
import { destination, pino, stdTimeFunctions, type Logger } from 'pino';
import { HttpStatusError } from './errors.ts';

const HINTS_BY_RESPONSE: Record<string, string> = {
  'Sagitta 401': 'SAGITTA_API_KEY is wrong or revoked',
  'Sagitta 404': 'SAGITTA_URL is not the address of Sagitta',
  'Sagitta 413': 'a proxy in front of Sagitta limits the request size',
  'Orthanc 401':
    'check ORTHANC_USERNAME and ORTHANC_PASSWORD, and that Orthanc allows this host',
  'Orthanc 404': 'ORTHANC_URL is not the address of Orthanc',
};

/** Drops the message, because those of parsers quote their input. */
function serializeError(error: NodeJS.ErrnoException): Record<string, unknown> {
  if (error instanceof HttpStatusError) {
    const { service, status, code } = error;
    const hint = HINTS_BY_RESPONSE[`${service} ${status}`];
    return { service, status, code, hint };
  }
  const { name, code, syscall } = error;
  return code
    ? { code, syscall }
    : { type: name, frames: listStackFrames(error) };
}

export function createLogger(level: string): Logger {
  return pino(
    {
      level,
      base: undefined,
      timestamp: stdTimeFunctions.isoTime,
      formatters: { level: (label) => ({ level: label }) },
      serializers: { error: serializeError },
    },
    destination({ sync: true }),
  );
}
