import { MAX_OMITTED_FILES_PER_REQUEST } from '@sagitta/core/uploads/limits.ts';
import { uploadRoutes } from '@sagitta/core/uploads/routes.ts';
import { chooseTransportEncoding } from '@sagitta/core/uploads/transport.ts';
import createLimit from 'p-limit';
import { ApiError } from '../../services/api/ApiError.ts';
import { callApi } from '../../services/api/client.ts';
import { probeServer } from '../../services/api/probeServer.ts';
import { useSessionStore } from '../../store/sessionStore.ts';
import type { CaseTransport, UploadTarget } from '../queue/types.ts';
import { ConnectionScheduler } from './ConnectionScheduler.ts';
import { prepareBody } from './prepareBody';
import { sendBody } from './sendBody.ts';

/** A list of thousands of files takes longer than an ordinary call on a saturated link. */
const LIST_TIMEOUT_MS = 120_000;
/** Leaves room in the request's size limit for the longest names. */
const OMISSION_BATCH_SIZE = MAX_OMITTED_FILES_PER_REQUEST / 4;
/** A link that waits for the encoder gets files of up to this size uncompressed. A larger one could delay it more. */
const MAX_PLAIN_BYTES = 1024 * 1024;

/** A browser opens six HTTP/1.1 connections to a host. One stays free for the rest of the app. */
const scheduler = new ConnectionScheduler(5);
/** One is read while the other is encoded. More would share the thread, finish together and leave the link idle meanwhile. */
const limitPreparations = createLimit(2);

/** Every call names the tenant that the upload started in, whichever the user is in by then. */
export function createCaseTransport({
  tenantId,
  caseSummary,
}: UploadTarget): CaseTransport {
  const params = { id: caseSummary.id };
  const config = { tenantId, timeout: LIST_TIMEOUT_MS };
  return {
    async listStoredFiles() {
      return (await callApi(uploadRoutes.listStoredFiles, { params }, config))
        .files;
    },

    async sendFile(file, { storedHashes, ...options }) {
      const body = await limitPreparations(() => {
        // A file whose UID the case holds is almost always a duplicate, and only needs hashing.
        const isPlain =
          storedHashes.length > 0 ||
          (scheduler.isLinkUnderused && file.byteCount <= MAX_PLAIN_BYTES);
        const encoding = isPlain
          ? 'identity'
          : chooseTransportEncoding(file.header);
        return prepareBody(file, encoding, options.signal);
      });
      try {
        return storedHashes.includes(body.sha256)
          ? { uploadStatus: 'duplicate', reason: null, isWithheld: false }
          : await scheduler.runTransfer(
              (onProgress) =>
                sendBody(uploadRoutes.uploadFile, { params }, body, {
                  signal: options.signal,
                  onProgress,
                  tenantId,
                  fileName: file.name,
                }),
              options.onProgress,
            );
      } finally {
        body.releaseBody?.();
      }
    },

    async recordOmittedFiles(omittedFiles) {
      for (
        let start = 0;
        start < omittedFiles.length;
        start += OMISSION_BATCH_SIZE
      ) {
        const files = omittedFiles.slice(start, start + OMISSION_BATCH_SIZE);
        await callApi(
          uploadRoutes.recordOmittedFiles,
          { params, body: { files } },
          config,
        );
      }
    },

    async completeUpload(expectedFileCount) {
      const { id } = await callApi(
        uploadRoutes.completeUpload,
        { params, body: { expectedFileCount } },
        config,
      );
      // A captive portal answers 200 too.
      if (id !== params.id) throw new ApiError('service_unavailable');
    },

    isServerReady: async () =>
      !useSessionStore.getState().isExpired && probeServer('getHealth'),
  };
}
