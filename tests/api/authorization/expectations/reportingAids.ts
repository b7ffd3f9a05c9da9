import { buildTestStudy } from '../../../../dev/dicom/buildTestStudy.ts';
import { buildTestLogo, setTestLogo } from '../../../../dev/fixtures/logos.ts';
import {
  createAssignedCase,
  signTestReport,
} from '../../../../dev/fixtures/reports.ts';
import { uploadTestStudy } from '../../../../dev/fixtures/studies.ts';
import { TEST_RECORDING } from '../../../support/modelServer.ts';
import {
  ANY_MEMBER,
  LOCATION_MEMBERS,
  NOT_STAFF,
  ONLY_ADMINS,
  ONLY_SIGNERS,
} from '../outcomes.ts';

export default {
  requestAnalysis: {
    expected: { ...LOCATION_MEMBERS, ...NOT_STAFF },
    buildInput: async ({ tenant }) => ({
      params: await uploadTestStudy(
        tenant,
        buildTestStudy({ series: [{ sliceCount: 1 }] }).files,
      ),
    }),
  },
  getDictationStatus: { expected: { ...ANY_MEMBER, ...ONLY_SIGNERS } },
  transcribeRecording: {
    expected: { ...ANY_MEMBER, ...ONLY_SIGNERS },
    buildInput: () => ({ rawBody: TEST_RECORDING }),
  },
  exportReportPdf: {
    expected: LOCATION_MEMBERS,
    async buildInput({ server, tenant }) {
      const { id } = await createAssignedCase(server, tenant);
      await signTestReport(tenant.radiologist, id);
      return { params: { id } };
    },
  },
  createLogo: {
    expected: { ...ANY_MEMBER, ...ONLY_ADMINS },
    buildInput: async () => ({ rawBody: await buildTestLogo() }),
  },
  getLogo: {
    expected: { ...LOCATION_MEMBERS, ...ONLY_ADMINS },
    buildInput: async ({ tenant }) => ({
      params: { id: await setTestLogo(tenant) },
    }),
  },
};
