import { caseRoutes } from '@sagitta/core/cases/routes.ts';
import { imagingRoutes } from '@sagitta/core/imaging/routes.ts';
import { uploadRoutes } from '@sagitta/core/uploads/routes.ts';
import { createTestCase } from '../../../dev/fixtures/cases.ts';
import { uploadFile, uploadFiles } from '../../../dev/fixtures/studies.ts';
import { test as sharedTenantTest } from '../imaging/sharedTenantTest.ts';

const routes = { ...caseRoutes, ...imagingRoutes, ...uploadRoutes };

/** Creates a case, and calls its routes as the location's staff unless another member is given. */
export async function startUpload(tenant, caseFields) {
  const { id, patientId } = await createTestCase(tenant, caseFields);
  return {
    id,
    patientId,
    sendFile: (file) => uploadFile(tenant.staff.api, id, file),
    sendFiles: (files) => uploadFiles(tenant.staff.api, id, files),
    callRoute: (operationId, body, { api } = tenant.staff) =>
      api.callRoute(routes[operationId], { params: { id }, body }),
  };
}

export const test = sharedTenantTest.extend({
  upload: async ({ tenant }, use) => use(await startUpload(tenant)),
});

/** Stored objects to which no row refers. */
export async function listOrphanedObjects({ ownerDb, blobStore }) {
  const keys = new Set(blobStore.blobs.keys());
  for (const table of [
    'instances',
    'withheldFiles',
    'reviewFiles',
    'framePacks',
  ]) {
    const rows = await ownerDb.selectFrom(table).select('objectKey').execute();
    for (const { objectKey } of rows) keys.delete(objectKey);
  }
  return [...keys];
}
