import { readFile } from 'node:fs/promises';
import { describe, expect } from 'vitest';
import { registerFilePatient } from '../../dev/fixtures/reception.ts';
import {
  buildStowConfiguration,
  callOrthanc,
  sendStudyByStow,
} from '../../dev/orthanc/orthancRequests.ts';
import { hasOrthanc } from '../../dev/orthanc/startOrthanc.ts';
import { startProductionServer } from '../../dev/production/startProductionServer.ts';
import { expectStudy } from '../api/imaging/corpusExpectations.ts';
import {
  corpusManifest,
  getCorpusPath,
  getCorpusStudy,
  hasCorpus,
  listCorpusFiles,
} from '../support/corpus.ts';
import { hasDcmtk, sendByStorescu } from './support/dcmtk.ts';
import {
  test as gatewayTest,
  listCases,
  listCaseStatuses,
  listStoredHashes,
  startGateway,
  startReceiver,
} from './support/gatewayTest.ts';

const test = gatewayTest.extend({
  server: [
    async ({}, use) => {
      await using server = await startProductionServer({
        STOW_INACTIVITY_SECONDS: '2',
      });
      await use(server);
    },
    { scope: 'file' },
  ],
});

async function scanStudy(tenant, orthanc, study) {
  const paths = listCorpusFiles(study.series).map(({ name }) =>
    getCorpusPath(name),
  );
  // De-identified files lack the birth date that a new patient needs.
  await registerFilePatient(tenant, await readFile(paths[0]));
  await sendByStorescu(orthanc, paths);
}

async function expectOnWorklist(server, tenant, study) {
  await expect
    .poll(() => listStoredHashes(server, tenant), { timeout: 90_000 })
    .toHaveLength(study.fileCount);
  await expect.poll(() => listCaseStatuses(tenant)).toEqual(['unassigned']);
  const [{ id }] = await listCases(tenant);
  await expectStudy(server, tenant.radiologist.api, id, study);
}

const canRun = hasCorpus && hasDcmtk && hasOrthanc(['DicomWeb']);

describe.skipIf(!canRun)('the corpus, sent to Orthanc by storescu', () => {
  test.for(corpusManifest.studies.map((study) => [study.path, study]))(
    '%s reaches the worklist through the gateway',
    async ([, study], { server, tenant, orthanc, gateway }) => {
      await startGateway(gateway, {
        SAGITTA_URL: server.url,
        CA_FILE: server.environment.NODE_EXTRA_CA_CERTS,
      });
      await scanStudy(tenant, orthanc, study);
      await expectOnWorklist(server, tenant, study);
    },
  );

  test("a study reaches the worklist through Orthanc's STOW-RS client", async ({
    server,
    tenant,
    apiKey,
  }) => {
    await using orthanc = await startReceiver(
      {
        ...buildStowConfiguration(server.url, apiKey.secret),
        HttpsCACertificates: server.environment.NODE_EXTRA_CA_CERTS,
      },
      ['DicomWeb'],
    );
    const study = getCorpusStudy('ct-chest-current');
    await scanStudy(tenant, orthanc, study);
    const [studyId] = await callOrthanc(orthanc, '/studies');
    await sendStudyByStow(orthanc, studyId);
    await expectOnWorklist(server, tenant, study);
  });
});
