import { uploadRoutes } from '@sagitta/core/uploads/routes.ts';
import { createTestCase } from '../../../../dev/fixtures/cases.ts';
import { createTestPatient } from '../../../../dev/fixtures/patients.ts';
import {
  uploadFiles,
  uploadTestStudy,
} from '../../../../dev/fixtures/studies.ts';
import {
  buildPdfObject,
  buildSlices,
  STUDY_UID,
} from '../../uploads/testFiles.ts';
import {
  LOCATION_MEMBERS,
  NOT_RADIOLOGISTS,
  ONLY_ADMINS,
  ONLY_SIGNERS,
} from '../outcomes.ts';

const SENDERS = { ...LOCATION_MEMBERS, ...NOT_RADIOLOGISTS };
/** An upload outlasts the idle lock. */
const SENDERS_EVEN_IF_LOCKED = { ...SENDERS, locked: 200 };

/** Returns the params of a case that is still `uploading`. */
async function startUpload(tenant, files = buildSlices(1)) {
  const { id } = await createTestCase(tenant);
  await uploadFiles(tenant.staff.api, id, files);
  return { id };
}

const startMismatchedUpload = (tenant) =>
  startUpload(tenant, buildSlices(1, { patient: { sex: 'M' } }));

const buildCaseInput = async ({ tenant }) => ({
  params: await startUpload(tenant),
});

export default {
  findStudyMatches: {
    expected: SENDERS,
    async buildInput({ tenant }) {
      await startUpload(tenant);
      return {
        body: {
          locationId: tenant.location.id,
          studyInstanceUid: STUDY_UID,
          patient: {
            name: 'Lindqvist^Ada',
            externalId: '',
            birthDate: null,
            sex: null,
          },
        },
      };
    },
  },
  uploadFile: {
    expected: SENDERS_EVEN_IF_LOCKED,
    buildInput: async ({ tenant }) => ({
      params: await createTestCase(tenant),
      rawBody: buildSlices(1)[0].bytes,
    }),
  },
  listStoredFiles: { expected: SENDERS, buildInput: buildCaseInput },
  recordOmittedFiles: {
    expected: SENDERS_EVEN_IF_LOCKED,
    buildInput: async ({ tenant }) => ({
      params: await createTestCase(tenant),
      body: { files: [{ fileName: 'autorun.inf', reason: 'not_dicom' }] },
    }),
  },
  completeUpload: {
    expected: SENDERS_EVEN_IF_LOCKED,
    buildInput: buildCaseInput,
  },
  getCaseFiles: { expected: LOCATION_MEMBERS, buildInput: buildCaseInput },
  getInstancePdf: {
    expected: LOCATION_MEMBERS,
    async buildInput({ tenant }) {
      const params = await startUpload(tenant, [buildPdfObject()]);
      const { documents } = await tenant.staff.api.callRoute(
        uploadRoutes.getCaseFiles,
        { params },
      );
      return { params: { id: documents[0].instanceId } };
    },
  },
  getPatientMismatches: {
    expected: SENDERS,
    buildInput: async ({ tenant }) => ({
      params: await startMismatchedUpload(tenant),
    }),
  },
  resolvePatientMismatch: {
    expected: SENDERS,
    async buildInput({ tenant }) {
      const params = await startMismatchedUpload(tenant);
      const { mismatches } = await tenant.staff.api.callRoute(
        uploadRoutes.getPatientMismatches,
        { params },
      );
      return { params, body: { ...mismatches[0], resolution: 'confirm' } };
    },
  },
  moveCase: {
    expected: { ...LOCATION_MEMBERS, ...ONLY_ADMINS },
    buildInput: async ({ tenant }) => ({
      params: await startUpload(tenant),
      body: { patientId: (await createTestPatient(tenant)).id },
    }),
  },
  acknowledgeImages: {
    expected: { ...LOCATION_MEMBERS, ...ONLY_SIGNERS },
    async buildInput({ tenant }) {
      const { id } = await uploadTestStudy(tenant, buildSlices(1));
      await uploadFiles(tenant.staff.api, id, buildSlices(1));
      return { params: { id }, body: { studyRevision: 2 } };
    },
  },
};
