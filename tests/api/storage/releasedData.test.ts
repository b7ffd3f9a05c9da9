import { receptionRoutes } from '@sagitta/core/reception/routes.ts';
import { linkRoutes } from '@sagitta/core/sharing/linkRoutes.ts';
import { imagingRoutes } from '@sagitta/core/imaging/routes.ts';
import { uploadRoutes } from '@sagitta/core/uploads/routes.ts';
import { verifyCommand } from '@sagitta/server/commands/verifyCommand.ts';
import { expect, test } from 'vitest';
import { ApiClient } from '../../../dev/ApiClient.ts';
import { TEST_PATIENT } from '../../../dev/fixtures/patients.ts';
import { openTestDraft } from '../../../dev/fixtures/reports.ts';
import { renewSession } from '../../../dev/fixtures/users.ts';
import { readCaseContent } from '../../support/caseContent.ts';
import { runCommand } from './maintenanceTest.ts';
import { restoreRelease } from './restoreRelease.ts';

/** A server with the wrong key migrates, and stops before it changes anything else. */
async function migrateRelease(release) {
  await expect(release.startServer(btoa('x'.repeat(32)))).rejects.toThrow(
    'STORAGE_ENCRYPTION_KEY is not the key',
  );
  return release.selectRows();
}

async function signIn(server, { tenantId }, userId) {
  const user = { userId, api: new ApiClient(server.url, undefined, tenantId) };
  await renewSession(server, user);
  return user;
}

async function expectIntactContent(server, release, { api }) {
  const { content, objectCount } = release;
  expect(await readCaseContent(api, content.case.id)).toMatchObject(content);
  const { lines } = await runCommand(server, verifyCommand);
  expect(lines.at(-1)).toBe(
    `Total: ${objectCount} intact, 0 to restore, 0 queued for rebuilding`,
  );
}

test('opens the data of version 0.1.0 whole, and only with its key', async () => {
  await using release = await restoreRelease('0.1.0');
  await release.client.query(`UPDATE patients SET notes = 'Has a pacemaker',
    location_ids = ARRAY(SELECT id FROM locations WHERE tenant_id = patients.tenant_id ORDER BY id)`);
  const { migrations, patients, ...releasedRows } = await release.selectRows();
  expect(migrations).toHaveLength(37);
  expect(await migrateRelease(release)).toMatchObject({
    ...releasedRows,
    patients: patients.map(({ notes, ...columns }) => columns),
    patient_notes: patients.flatMap(({ id, location_ids, notes }) =>
      location_ids.map((location_id) => ({
        patient_id: id,
        location_id,
        text: notes,
      })),
    ),
  });

  await using server = await release.startServer();
  const admin = await signIn(server, release, release.userId);
  await expectIntactContent(server, release, admin);
});

test('opens the data of version 0.2.0 whole, and continues its unfinished work', async () => {
  await using release = await restoreRelease('0.2.0');
  const { migrations, ...releasedRows } = await release.selectRows();
  expect(migrations).toHaveLength(53);
  expect(await migrateRelease(release)).toMatchObject(releasedRows);

  await using server = await release.startServer();
  const { api } = await signIn(server, release, release.userId);
  await expectIntactContent(server, release, { api });

  // That version showed the ultrasound series through this link.
  const linkHolder = new ApiClient(server.url, release.linkToken);
  expect(await linkHolder.callRoute(linkRoutes.openLinkedCase)).toMatchObject({
    series: [{ modality: 'CT' }],
    withheldSeries: [{ modality: 'US' }],
  });

  const params = { id: release.draftCaseId };
  const reader = await signIn(server, release, release.readerId);
  expect(await openTestDraft(reader, params.id)).toMatchObject({
    bodyHtml: '<p>Unfinished.</p>',
  });

  const { mismatches } = await api.callRoute(
    uploadRoutes.getPatientMismatches,
    { params },
  );
  await api.callRoute(uploadRoutes.resolvePatientMismatch, {
    params,
    body: { mismatchId: mismatches[0].mismatchId, resolution: 'confirm' },
  });
  const { items } = await api.callRoute(receptionRoutes.listStudyReviews);
  const { caseId } = await api.callRoute(receptionRoutes.resolveStudyReview, {
    params: items[0],
    body: { resolution: 'new_patient', patient: TEST_PATIENT },
  });
  const frameStatuses = await Array.fromAsync(
    [params.id, caseId],
    async (id) => {
      const { series } = await api.callRoute(imagingRoutes.getManifest, {
        params: { id },
      });
      return Array.fromAsync(
        series,
        async ({ id }) =>
          (
            await api.fetchRoute(imagingRoutes.getFrame, {
              params: { id, n: 0 },
            })
          ).status,
      );
    },
  );
  expect(frameStatuses).toEqual([[200, 200], [200]]);
});
