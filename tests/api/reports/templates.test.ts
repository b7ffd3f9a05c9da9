import { randomUUID } from 'node:crypto';
import { reportRoutes } from '@sagitta/core/reports/routes.ts';
import { findSigningWarnings } from '@sagitta/core/reports/signingWarnings.ts';
import {
  rankTemplates,
  renderTemplate,
} from '@sagitta/core/reports/templates.ts';
import { tenantRoutes } from '@sagitta/core/tenants/routes.ts';
import { createTestUser } from '../../../dev/fixtures/users.ts';
import { expect, test } from '../../support/apiTest.ts';

const listTemplates = async ({ api }) =>
  (await api.callRoute(reportRoutes.listTemplates)).items;

test.for([
  ['GB', 'Impression'],
  ['PL', 'Wnioski'],
])(
  'starts a tenant in %s with normal reports that need no typing',
  async ([country, expectedTitle], { server }) => {
    const { api } = await createTestUser(server);
    const location = { name: 'Centre', timezone: 'UTC', country };
    const { id } = await api.callRoute(tenantRoutes.createTenant, {
      body: { name: 'Provider', location },
    });
    api.tenantId = id;
    const templates = await listTemplates({ api });
    expect(templates.map(({ sections }) => sections.at(-1).title)).toEqual(
      Array(15).fill(expectedTitle),
    );
    for (const sex of ['F', 'M']) {
      const warnings = templates.flatMap(({ name, sections }) => {
        const bodyPart = /knee|Limb|kolan|kończyn/.test(name)
          ? 'Left knee'
          : name;
        const order = { bodyPart, history: 'Pain.', patient: { sex } };
        const templateBlocks = renderTemplate(sections, order);
        return findSigningWarnings(templateBlocks, order, { templateBlocks });
      });
      // Breast density has no normal value.
      expect(warnings).toEqual([
        { kind: 'unfilledFields', items: ['[a/b/c/d]'] },
      ]);
    }
  },
);

test('ranks the template of the modality and body part first', async ({
  tenant,
}) => {
  const templates = await listTemplates(tenant.radiologist);
  for (const [modality, bodyPart, expectedName] of [
    ['CT', 'CHEST', 'CT chest'],
    ['CT', 'Głowa', 'CT head'],
    ['CT', 'Abdomen/pelvis', 'CT abdomen and pelvis'],
    ['CT', 'Chest, abdomen & pelvis', 'CT chest, abdomen and pelvis'],
    ['CT', 'Chest (CTPA)', 'CT pulmonary angiogram'],
    ['CT', 'Klatka piersiowa, angio tętnic płucnych', 'CT pulmonary angiogram'],
    ['CR', 'Chest PA', 'Chest X-ray'],
    ['MR', 'Head', 'MR brain'],
    ['MR', 'L-spine', 'MR lumbar spine'],
    ['MR', 'Right knee', 'MR knee'],
    ['MR', 'Thoracic spine', false],
    ['PT', 'Chest', false],
  ]) {
    const [best] = rankTemplates(templates, { modality, bodyPart });
    expect(best.matchesBodyPart && best.template.name, bodyPart).toBe(
      expectedName,
    );
  }
});

test('translates the unedited default templates when reportLanguage changes', async ({
  tenant: { admin },
}) => {
  const [edited, deleted, ...unedited] = await listTemplates(admin);
  const sections = edited.sections.slice(1);
  await admin.api.callRoute(reportRoutes.updateTemplate, {
    params: edited,
    body: { ...edited, sections },
  });
  await admin.api.callRoute(reportRoutes.deleteTemplate, { params: deleted });
  const setLanguage = async (reportLanguage) => {
    await admin.api.callRoute(tenantRoutes.updateTenant, {
      body: { reportLanguage },
    });
    return listTemplates(admin);
  };

  const { Impression, Wnioski } = Object.groupBy(
    await setLanguage('pl'),
    (template) => template.sections.at(-1).title,
  );
  expect(Impression).toMatchObject([{ name: edited.name, sections }]);
  expect(Wnioski).toHaveLength(13);
  expect((await setLanguage('en')).slice(1)).toEqual(
    unedited.map((template) => ({ ...template, revision: 3 })),
  );
});

test('updates a template by revision, and deletes it', async ({
  tenant: { admin },
}) => {
  const [template] = await listTemplates(admin);
  const input = { params: template, body: { ...template, name: 'Renamed' } };
  expect(
    await admin.api.callRoute(reportRoutes.updateTemplate, input),
  ).toMatchObject({ name: 'Renamed', revision: 2 });
  await expect(
    admin.api.callRoute(reportRoutes.updateTemplate, input),
  ).rejects.toMatchObject({
    code: 'revision_conflict',
  });
  await admin.api.callRoute(reportRoutes.deleteTemplate, { params: template });
  expect((await listTemplates(admin)).map(({ id }) => id)).not.toContain(
    template.id,
  );
});

test('keeps macros personal, with one of each shortcut', async ({ tenant }) => {
  const saveMacro = ({ api }, shortcut) =>
    api.callRoute(reportRoutes.saveMacro, {
      params: { id: randomUUID() },
      body: { shortcut, text: 'Text' },
    });
  const macro = await saveMacro(tenant.radiologist, ' .Żółć1 ');
  expect(macro.shortcut).toBe('żółć1');
  await saveMacro(tenant.otherRadiologist, 'żółć1');
  for (const [shortcut, code] of [
    ['ŻÓŁĆ1', 'shortcut_taken'],
    ['5', 'invalid_shortcut'],
    ['two words', 'invalid_shortcut'],
  ]) {
    await expect(saveMacro(tenant.radiologist, shortcut)).rejects.toMatchObject(
      { fields: { shortcut: code } },
    );
  }
  expect(
    (await tenant.radiologist.api.callRoute(reportRoutes.listMacros)).items,
  ).toEqual([macro]);
});
