import type { ErrorCode } from '@sagitta/core/api/errors.ts';
import { MAX_CASE_FILES } from '@sagitta/core/uploads/limits.ts';
import PQueue from 'p-queue';
import { ApiError } from '../../infrastructure/http/ApiError.ts';
import { checkSameStudy } from '../../uploads/caseRules.ts';
import { TransferLease } from '../completion/TransferLease.ts';
import type { Transfer } from '../receivedStudies.ts';
import { receiveInstance } from '../receiveInstance.ts';
import type { InstanceOutcome } from './storeResponse.ts';

/** Parts are read one at a time, while earlier ones are made durable. */
const MAX_PARTS_IN_FLIGHT = 12;
const MAX_PARTS_PER_REQUEST = 2 * MAX_CASE_FILES;

export const MALFORMED_BODY_REASON = 0xc003;

/** PS3.18 Table I.2-2, and docs/dicom-conformance.md. Any other error fails the whole request. */
const FAILURE_REASONS: Partial<Record<ErrorCode, number>> = {
  study_mismatch: 0x0110,
  instance_conflict: 0x0111,
  case_too_large: 0xa700,
  dicom_dimensions_mismatch: 0xa900,
  dicom_invalid: 0xc000,
  dicom_truncated: 0xc001,
  malformed_request: MALFORMED_BODY_REASON,
};

function getFailureReason(error: unknown): number | undefined {
  return error instanceof ApiError ? FAILURE_REASONS[error.code] : undefined;
}

/** Returns an outcome for each part, in order. `studyInstanceUid` is that of the URL, if it has one. */
export async function storeParts(
  transfer: Transfer,
  parts: AsyncIterable<AsyncIterable<Uint8Array>>,
  studyInstanceUid: string | null,
): Promise<InstanceOutcome[]> {
  const lease = new TransferLease(transfer);
  const queue = new PQueue({ concurrency: MAX_PARTS_IN_FLIGHT });
  const outcomes: InstanceOutcome[] = [];
  const fatalErrors: unknown[] = [];

  function addOutcome(): InstanceOutcome {
    const outcome = { sopClassUid: '', sopInstanceUid: '' };
    outcomes.push(outcome);
    return outcome;
  }

  function recordFailure(outcome: InstanceOutcome, error: unknown): void {
    outcome.failureReason = getFailureReason(error);
    if (!outcome.failureReason) fatalErrors.push(error);
  }

  /** Resolves once the part is read or refused, which is before it is durable. */
  function startPart(content: AsyncIterable<Uint8Array>): Promise<unknown> {
    const outcome = addOutcome();
    const contentEnd = Promise.withResolvers<void>();
    async function* readChunks(): AsyncGenerator<Uint8Array> {
      for await (const chunk of content) {
        yield chunk;
        await lease.renewLease();
      }
      contentEnd.resolve();
    }
    function identifyPart(uids: InstanceOutcome): void {
      outcome.sopClassUid = uids.sopClassUid;
      outcome.sopInstanceUid = uids.sopInstanceUid;
    }
    async function storePart(): Promise<void> {
      await receiveInstance(
        transfer,
        { fileName: '', chunks: readChunks() },
        {
          visitMeta: identifyPart,
          visitHeader(header) {
            identifyPart(header);
            checkSameStudy(studyInstanceUid, header.studyInstanceUid);
            lease.addStudy(header.studyInstanceUid);
          },
        },
      );
      // A small file's header is parsed after its last chunk.
      await lease.renewLease();
    }
    return Promise.race([
      contentEnd.promise,
      queue.add(() =>
        storePart().catch((error: unknown) => recordFailure(outcome, error)),
      ),
    ]);
  }

  try {
    for await (const content of parts) {
      if (outcomes.length >= MAX_PARTS_PER_REQUEST) {
        throw new ApiError(
          'body_too_large',
          `body has more than ${MAX_PARTS_PER_REQUEST} parts`,
        );
      }
      await startPart(content);
      if (fatalErrors.length > 0) break;
    }
  } catch (error) {
    recordFailure(addOutcome(), error);
  }
  await queue.onIdle();
  await lease.releaseLease();
  if (fatalErrors.length > 0) throw fatalErrors[0];
  return outcomes;
}
