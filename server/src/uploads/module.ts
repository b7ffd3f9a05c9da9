import { uploadRoutes } from '@sagitta/core/uploads/routes.ts';
import { getCase } from '../cases/caseQueries.ts';
import { ApiError } from '../infrastructure/http/ApiError.ts';
import {
  implementRoute,
  implementTenantRoute,
} from '../infrastructure/http/implementRoute.ts';
import { sendStream } from '../infrastructure/http/sendStream.ts';
import type { DomainModule } from '../services.ts';
import { getCaseFiles, listStoredFiles } from './caseFiles.ts';
import { runWithLockedCase } from './caseRules.ts';
import { completeUpload } from './completeUpload.ts';
import { openPdf, streamPdf } from './encapsulatedPdf.ts';
import { findStudyMatches } from './findStudyMatches.ts';
import { ingestFile } from './ingestFile.ts';
import { acknowledgeImages } from './lateImages.ts';
import { moveCase } from './moveCase.ts';
import { recordOmittedFiles } from './omittedFiles.ts';
import {
  getPatientMismatches,
  resolvePatientMismatch,
} from './patientMismatches.ts';
import { discardBody, readUploadRequest } from './readUploadRequest.ts';

export const uploadModule: DomainModule = {
  routes: [
    implementTenantRoute(uploadRoutes.findStudyMatches, (context, { body }) =>
      findStudyMatches(context, body),
    ),
    implementRoute(uploadRoutes.uploadFile, (call) => {
      const { services, params, request } = call;
      const { tenantId, userId } = call.member;
      return ingestFile(
        services,
        { databaseRole: 'sagitta_member', tenantId, userId },
        params.id,
        readUploadRequest(request),
      ).finally(() => discardBody(request));
    }),
    implementTenantRoute(uploadRoutes.listStoredFiles, (context, { params }) =>
      listStoredFiles(context, params.id),
    ),
    implementTenantRoute(
      uploadRoutes.recordOmittedFiles,
      (context, { params, body }) =>
        recordOmittedFiles(context, params.id, body.files),
    ),
    implementTenantRoute(
      uploadRoutes.completeUpload,
      (context, { services, params, body, session }) => {
        if (session.isLocked && body.confirmPatientMismatch) {
          throw new ApiError(
            'session_locked',
            'a locked session cannot confirm a patient',
          );
        }
        return runWithLockedCase(
          context,
          params.id,
          (systemContext, lockedCase) =>
            completeUpload(systemContext, lockedCase, body, services),
        );
      },
    ),
    implementTenantRoute(uploadRoutes.getCaseFiles, (context, { params }) =>
      getCaseFiles(context, params.id),
    ),
    implementRoute(uploadRoutes.getInstancePdf, async (call) => {
      const { services, member, params, response } = call;
      const file = await services.database.runInTenantTransaction(
        member,
        (context) => openPdf(context, params.id),
      );
      response.attachment('document.pdf');
      await sendStream(
        response,
        streamPdf(services.encryptedStore, member.tenantId, file),
      );
    }),
    implementTenantRoute(
      uploadRoutes.getPatientMismatches,
      (context, { params }) =>
        runWithLockedCase(context, params.id, getPatientMismatches),
    ),
    implementTenantRoute(
      uploadRoutes.resolvePatientMismatch,
      (context, { params, body }) =>
        runWithLockedCase(context, params.id, (systemContext, lockedCase) =>
          resolvePatientMismatch(systemContext, lockedCase, body),
        ),
    ),
    implementTenantRoute(
      uploadRoutes.moveCase,
      async (context, { params, body }) => {
        await runWithLockedCase(
          context,
          params.id,
          (systemContext, lockedCase) =>
            moveCase(systemContext, lockedCase, body),
        );
        return getCase(context, params.id);
      },
    ),
    implementTenantRoute(
      uploadRoutes.acknowledgeImages,
      (context, { params, body }) =>
        acknowledgeImages(context, params.id, body.studyRevision),
    ),
  ],
};
