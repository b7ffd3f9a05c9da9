import { randomUUID } from 'node:crypto';
import { reportRoutes } from '@sagitta/core/reports/routes.ts';
import { hashToken } from '@sagitta/server/infrastructure/tokens.ts';
import {
  createAssignedCase,
  openTestDraft,
  signTestReport,
  TEST_REPORT_HTML,
} from '../../../../dev/fixtures/reports.ts';
import {
  ANY_MEMBER,
  LOCATION_MEMBERS,
  NOT_STAFF,
  ONLY_ADMINS,
  ONLY_SIGNERS,
} from '../outcomes.ts';

const LOCATION_SIGNERS = { ...LOCATION_MEMBERS, ...ONLY_SIGNERS };
const SIGNATURE_FIELDS = { studyRevision: 1, reauthToken: randomUUID() };
const DRAFT = { bodyHtml: TEST_REPORT_HTML, draftRevision: 0 };
const TEMPLATE = {
  name: 'CT sinuses',
  modality: 'CT',
  sections: [{ title: 'Findings', defaultText: 'Clear.' }],
};
const buildMacro = () => ({
  shortcut: `nad${randomUUID().slice(0, 8)}`,
  text: 'No abnormality.',
});

/** Every caller gets a valid reauthToken, so that only the access rules can refuse a signature. */
async function grantReauthToken({ ownerDb }, api) {
  const session = await ownerDb
    .selectFrom('sessions')
    .select(['id as sessionId', 'expiresAt'])
    .where('tokenHash', '=', hashToken(api.token))
    .executeTakeFirstOrThrow();
  await ownerDb
    .insertInto('reauthTokens')
    .values({ ...session, tokenHash: hashToken(SIGNATURE_FIELDS.reauthToken) })
    .onConflict((conflict) => conflict.column('tokenHash').doUpdateSet(session))
    .execute();
}

const buildDraftInput =
  (body) =>
  async ({ server, tenant }) => {
    const { id } = await createAssignedCase(server, tenant);
    await openTestDraft(tenant.radiologist, id);
    return { params: { id }, body };
  };

const buildSignedInput =
  (body) =>
  async ({ server, tenant }) => {
    const { id } = await createAssignedCase(server, tenant);
    await signTestReport(tenant.radiologist, id);
    return { params: { id }, body };
  };

const buildTemplateInput =
  (body) =>
  async ({ tenant }) => ({
    params: await tenant.admin.api.callRoute(reportRoutes.createTemplate, {
      body: TEMPLATE,
    }),
    body,
  });

export default {
  getSignedReport: {
    expected: LOCATION_MEMBERS,
    buildInput: buildSignedInput(),
  },
  openDraft: { expected: LOCATION_SIGNERS, buildInput: buildDraftInput() },
  getDraft: { expected: LOCATION_SIGNERS, buildInput: buildDraftInput() },
  saveDraft: {
    expected: { ...LOCATION_SIGNERS, locked: 200 },
    buildInput: buildDraftInput({ ...DRAFT, editorId: randomUUID() }),
  },
  signReport: {
    expected: LOCATION_SIGNERS,
    prepareSession: grantReauthToken,
    buildInput: buildDraftInput({
      ...DRAFT,
      ...SIGNATURE_FIELDS,
      status: 'final',
    }),
  },
  signAddendum: {
    expected: LOCATION_SIGNERS,
    prepareSession: grantReauthToken,
    buildInput: buildSignedInput({ ...SIGNATURE_FIELDS, text: 'No change.' }),
  },
  listTemplates: { expected: { ...ANY_MEMBER, ...NOT_STAFF } },
  getTemplate: {
    expected: { ...ANY_MEMBER, ...NOT_STAFF, foreignAdmin: 404 },
    buildInput: buildTemplateInput(),
  },
  createTemplate: {
    expected: { ...ANY_MEMBER, ...ONLY_ADMINS },
    buildInput: () => ({ body: TEMPLATE }),
  },
  updateTemplate: {
    expected: { ...LOCATION_MEMBERS, ...ONLY_ADMINS },
    buildInput: buildTemplateInput({ ...TEMPLATE, revision: 1 }),
  },
  deleteTemplate: {
    expected: { ...LOCATION_MEMBERS, ...ONLY_ADMINS },
    buildInput: buildTemplateInput(),
  },
  listMacros: { expected: { ...ANY_MEMBER, ...ONLY_SIGNERS } },
  saveMacro: {
    expected: { ...ANY_MEMBER, ...ONLY_SIGNERS },
    buildInput: () => ({ params: { id: randomUUID() }, body: buildMacro() }),
  },
  deleteMacro: {
    expected: LOCATION_SIGNERS,
    buildInput: async ({ tenant }) => ({
      params: await tenant.radiologist.api.callRoute(reportRoutes.saveMacro, {
        params: { id: randomUUID() },
        body: buildMacro(),
      }),
    }),
  },
};
