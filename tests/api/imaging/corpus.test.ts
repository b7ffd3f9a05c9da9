import { readDicomHeader } from '@sagitta/core/dicom/readDicomHeader.ts';
import { uploadRoutes } from '@sagitta/core/uploads/routes.ts';
import { describe, expect } from 'vitest';
import { createTestCase } from '../../../dev/fixtures/cases.ts';
import { uploadFile, uploadTestStudy } from '../../../dev/fixtures/studies.ts';
import {
  corpusManifest,
  getCorpusFile,
  hasCorpus,
  listCorpusFiles,
} from '../../support/corpus.ts';
import { expectImage, expectStudy } from './corpusExpectations.ts';
import { uploadSeries } from './frameRequests.ts';
import { test } from './sharedTenantTest.ts';

const { instances, studies } = corpusManifest;

const listEntries = (outcome) =>
  instances
    .filter(({ expectedOutcome }) => expectedOutcome === outcome)
    .map((entry) => [entry.path, entry]);

const getCaseFiles = (api, id) =>
  api.callRoute(uploadRoutes.getCaseFiles, { params: { id } });

describe.skipIf(!hasCorpus)('the corpus', () => {
  test('gives the client the UIDs and the patient name of every file', async () => {
    for (const entry of instances.filter((file) => file.studyInstanceUid)) {
      const bytes = await getCorpusFile(entry).buildBytes();
      const { studyInstanceUid, sopInstanceUid, patientName } = entry;
      expect(
        readDicomHeader(bytes.subarray(0, 2 ** 20), bytes.length).header,
        entry.path,
      ).toMatchObject({
        studyInstanceUid,
        sopInstanceUid,
        patient: { name: patientName ?? '' },
      });
    }
  });

  test.for(listEntries('image'))(
    'decodes %s',
    async ([, entry], { tenant, api }) => {
      const series = await uploadSeries(tenant, [getCorpusFile(entry)]);
      expect(series.frames).toHaveLength(entry.frameCount);
      const { filePatient } = await getCaseFiles(api, series.caseId);
      expect(filePatient.name).toBe(entry.patientName ?? '');
      await expectImage(api, series, 0, entry);
    },
  );

  test.for(listEntries('non_image'))(
    'lists %s',
    async ([, entry], { tenant }) => {
      const { api } = tenant.staff;
      const params = await createTestCase(tenant);
      await uploadFile(api, params.id, getCorpusFile(entry));
      const { mismatches } = await api.callRoute(
        uploadRoutes.getPatientMismatches,
        { params },
      );
      for (const { mismatchId } of mismatches) {
        const body = { mismatchId, resolution: 'confirm' };
        await api.callRoute(uploadRoutes.resolvePatientMismatch, {
          params,
          body,
        });
      }
      expect(await getCaseFiles(api, params.id)).toMatchObject(
        entry.studyInstanceUid
          ? {
              documents: [{ fileName: entry.path }],
              filePatient: { name: entry.patientName ?? '' },
            }
          : { problems: [{ outcome: 'skipped', reason: 'media_directory' }] },
      );
    },
  );

  test.for(listEntries('skipped_no_preamble'))(
    'skips %s',
    async ([, entry], { tenant }) => {
      const { id } = await createTestCase(tenant);
      expect(
        await uploadFile(tenant.staff.api, id, getCorpusFile(entry)),
      ).toMatchObject({
        uploadStatus: 'skipped',
        reason: 'not_dicom',
      });
    },
  );

  test.for(listEntries('rejected_truncated'))(
    'refuses %s',
    async ([, entry], { tenant }) => {
      const { id } = await createTestCase(tenant);
      await expect(
        uploadFile(tenant.staff.api, id, getCorpusFile(entry)),
      ).rejects.toMatchObject({
        status: 422,
        code: 'dicom_truncated',
      });
    },
  );

  test.for(studies.map((study) => [study.path, study]))(
    'orders and decodes %s',
    async ([, study], { server, tenant, api }) => {
      const { id } = await uploadTestStudy(
        tenant,
        listCorpusFiles(study.series),
      );
      await expectStudy(server, api, id, study);
    },
  );
});
