import { randomUUID } from 'node:crypto';
import { reportRoutes } from '@sagitta/core/reports/routes.ts';
import { findSigningWarnings } from '@sagitta/core/reports/signingWarnings.ts';
import {
  rankTemplates,
  renderTemplate,
} from '@sagitta/core/reports/templates.ts';
import { expect, test } from '../../support/apiTest.ts';

const listTemplates = async ({ api }) =>
  (await api.callRoute(reportRoutes.listTemplates)).items;

test('starts a tenant with normal reports that need no typing', async ({
  tenant,
}) => {
  const templates = await listTemplates(tenant.radiologist);
  expect(templates.length).toBeGreaterThanOrEqual(12);
  for (const sex of ['F', 'M']) {
    const warnings = templates.flatMap(({ name, sections }) => {
      const bodyPart = /knee|Limb/.test(name) ? 'Left knee' : name;
      const order = { bodyPart, history: 'Pain.', patient: { sex } };
      return findSigningWarnings(renderTemplate(sections, order), order, []);
    });
    // Breast density has no normal value.
    expect(warnings).toEqual([
      { kind: 'unfilledFields', items: ['[a/b/c/d]'] },
    ]);
  }
});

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
