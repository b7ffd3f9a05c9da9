import {
  addTestAttachment,
  buildTextPdf,
} from '../../../../dev/fixtures/attachments.ts';
import { createTestCase } from '../../../../dev/fixtures/cases.ts';
import { LOCATION_MEMBERS, NOT_RADIOLOGISTS } from '../outcomes.ts';

const SENDERS = { ...LOCATION_MEMBERS, ...NOT_RADIOLOGISTS };

async function buildAttachmentInput({ tenant }) {
  const { id } = await createTestCase(tenant);
  return { params: await addTestAttachment(tenant.admin.api, id) };
}

export default {
  listAttachments: {
    expected: LOCATION_MEMBERS,
    buildInput: async ({ tenant }) => ({
      params: await createTestCase(tenant),
    }),
  },
  addAttachment: {
    expected: SENDERS,
    buildInput: async ({ tenant }) => ({
      params: await createTestCase(tenant),
      rawBody: buildTextPdf(),
    }),
  },
  getAttachmentContent: {
    expected: LOCATION_MEMBERS,
    buildInput: buildAttachmentInput,
  },
  removeAttachment: { expected: SENDERS, buildInput: buildAttachmentInput },
};
