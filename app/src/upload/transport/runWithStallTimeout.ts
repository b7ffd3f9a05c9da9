import { ApiError } from '../../services/api/ApiError.ts';
import type { BodyRequest } from './PreparedBody.ts';

export type TransferOptions = Pick<BodyRequest, 'onProgress' | 'signal'>;

const STALL_TIMEOUT_MS = 30_000;
/** After the last byte, the system's send buffer still drains and the server syncs the file. */
const RESPONSE_TIMEOUT_MS = 60_000;

/** Aborts a transfer that makes no progress, however long it takes in total. Rejects with ApiError. */
export async function runWithStallTimeout<Result>(
  runTransfer: (options: TransferOptions) => Promise<Result>,
  { onProgress, signal }: Partial<TransferOptions>,
): Promise<Result> {
  if (signal?.aborted) throw new ApiError('timeout');
  const controller = new AbortController();
  const abortTransfer = (): void => controller.abort();
  let timer = setTimeout(abortTransfer, STALL_TIMEOUT_MS);
  let isSettled = false;
  signal?.addEventListener('abort', abortTransfer);
  try {
    return await runTransfer({
      signal: controller.signal,
      onProgress(fraction) {
        if (isSettled) return;
        clearTimeout(timer);
        timer = setTimeout(
          abortTransfer,
          fraction < 1 ? STALL_TIMEOUT_MS : RESPONSE_TIMEOUT_MS,
        );
        onProgress?.(fraction);
      },
    });
  } catch {
    throw new ApiError(controller.signal.aborted ? 'timeout' : 'network_error');
  } finally {
    isSettled = true;
    clearTimeout(timer);
    signal?.removeEventListener('abort', abortTransfer);
  }
}
