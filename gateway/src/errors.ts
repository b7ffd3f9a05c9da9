/** A failure that the technician fixes. The entry point prints only its message. */
export class StartupError extends Error {}

/** An unexpected HTTP status. It keeps no text of the response, which may quote a file. */
export class HttpStatusError extends Error {
  readonly service: 'Orthanc' | 'Sagitta';
  readonly status: number;
  /** Sagitta's error code. */
  readonly code: string | undefined;
  readonly retryAfterMs: number;

  constructor(
    service: HttpStatusError['service'],
    status: number,
    { code, retryAfterMs = 0 }: { code?: string; retryAfterMs?: number } = {},
  ) {
    super(`${service} answered with status ${status}`);
    this.service = service;
    this.status = status;
    this.code = code;
    this.retryAfterMs = retryAfterMs;
  }
}

export function isOrthancStatusError(error: unknown): error is HttpStatusError {
  return error instanceof HttpStatusError && error.service === 'Orthanc';
}
