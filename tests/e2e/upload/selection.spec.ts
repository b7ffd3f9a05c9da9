import { hash } from 'node:crypto';
import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { uploadRoutes } from '@sagitta/core/uploads/routes.ts';
import { buildDicomFile } from '../../../dev/dicom/buildDicomFile.ts';
import { buildTestStudy } from '../../../dev/dicom/buildTestStudy.ts';
import { createUid } from '../../../dev/dicom/uids.ts';
import { createTestCase } from '../../../dev/fixtures/cases.ts';
import { createTestPatient } from '../../../dev/fixtures/patients.ts';
import { buildZip, encodeDeflate64 } from '../../support/archives.ts';
import { expect, openApp, test } from '../../support/browserTest.ts';
import {
  chooseFiles,
  startUpload,
  uploadStudy,
  waitForUploadCompletion,
} from '../../support/uploadSteps.ts';
import { openSeries } from '../../support/viewer.ts';
import { clickButton, getCase, getCaseFiles } from './support.ts';

const OTHER_PATIENT = {
  firstName: 'Łucja',
  lastName: 'Żółkiewska',
  birthDate: '1975-11-02',
  patientId: 'RIS-77',
};

/** Equal names without extensions in a directory per series, beside an index and a viewer. */
function buildCdLayout(study) {
  const directoryAttributes = {
    SOPClassUID: '1.2.840.10008.1.3.10',
    SOPInstanceUID: createUid(),
  };
  return [
    {
      name: 'DICOMDIR',
      bytes: buildDicomFile({ attributes: directoryAttributes }),
    },
    { name: 'VIEWER/viewer.exe', bytes: Buffer.from('MZ'.padEnd(4000, '.')) },
    ...study.series.flatMap(({ files }, seriesIndex) =>
      files.map(({ bytes }, index) => ({
        name: `DICOM/ST0/SE${seriesIndex}/IM${index}`,
        bytes,
      })),
    ),
  ];
}

async function writeFiles(directory, files) {
  for (const { name, bytes } of files) {
    await mkdir(path.dirname(path.join(directory, name)), { recursive: true });
    await writeFile(path.join(directory, name), bytes);
  }
  return directory;
}

test('a 3-series CT becomes unassigned and opens in the Viewer', async ({
  page,
  tenant,
}) => {
  const patient = await createTestPatient(tenant);
  const { files, series } = buildTestStudy({
    attributes: {
      AccessionNumber: 'A-1042',
      ReferringPhysicianName: 'Rao^Priya',
    },
  });
  const lastFile = Promise.withResolvers();
  await page.route('**/cases/*/files', async (route) => {
    if (
      route.request().headers()['x-file-name'] ===
      encodeURIComponent(files.at(-1).name)
    )
      await lastFile.promise;
    await route.continue();
  });
  await openApp(page, tenant.staff, 'worklist');
  await page.getByRole('button', { name: 'Upload study' }).first().click();
  await chooseFiles(page, files);
  await expect(page.getByText('3 series · 12 files')).toBeVisible();
  await expect(page.getByRole('radio', { name: patient.mrn })).toBeChecked();
  await page.getByRole('radio', { name: 'Urgent' }).click();
  const caseId = await startUpload(page);

  await expect(page.getByText('11 of 12 files')).toBeVisible();
  await expect(
    page.getByRole('article', { name: files[0].name }),
  ).toContainText('Uploaded');
  await expect(
    page
      .getByRole('article', { name: files.at(-1).name })
      .getByRole('progressbar'),
  ).toBeVisible();
  expect((await getCase(tenant.staff, caseId)).status).toBe('uploading');

  lastFile.resolve();
  await waitForUploadCompletion(page);
  expect(await getCase(tenant.staff, caseId)).toMatchObject({
    status: 'unassigned',
    patientId: patient.id,
    modality: 'CT',
    bodyPart: 'Chest',
    priority: 'urgent',
    accessionNumber: 'A-1042',
    referrerName: 'Priya Rao',
    series: [{ frameCount: 5 }, { frameCount: 4 }, { frameCount: 3 }],
  });

  await openApp(page, tenant.radiologist, `cases/${caseId}/viewer`);
  for (const { description } of series) await openSeries(page, description);
});

test('takes a zipped CD byte for byte, registers its patient and lists what it left out @desktop', async ({
  page,
  tenant,
}) => {
  const study = buildTestStudy({
    patient: OTHER_PATIENT,
    // The first spans two transport blocks, and the second suits encodeDeflate64.
    series: [
      { sliceCount: 2, rows: 801, columns: 700 },
      { getPixelValue: () => 0 },
    ],
  });
  const entries = buildCdLayout(study).map((file) =>
    file.name.includes('/SE1/') ? encodeDeflate64(file) : file,
  );
  entries.push({
    name: 'DICOM/ST0/SE1/IM9',
    bytes: study.files[0].bytes.subarray(0, 400),
  });
  await openApp(page, tenant.staff, 'upload');

  const zip = { name: 'disc', bytes: await buildZip(entries, { zip64: true }) };
  const caseId = await uploadStudy(page, [zip], async () => {
    await expect(page.getByRole('alert')).toContainText(
      /The file is incomplete\s*disc\/DICOM\/ST0\/SE1\/IM9/,
    );
    await page.getByRole('button', { name: '2 files skipped' }).click();
    await expect(page.getByText('Disc index (DICOMDIR)')).toBeVisible();
    await expect(page.getByText('disc/VIEWER/viewer.exe')).toBeVisible();
    await expect(
      page.getByRole('radio', { name: 'New patient' }),
    ).toBeChecked();
  });

  expect((await getCase(tenant.staff, caseId)).patient).toMatchObject({
    firstName: 'Łucja',
    lastName: 'Żółkiewska',
    birthDate: '1975-11-02',
  });
  const stored = await tenant.staff.api.callRoute(
    uploadRoutes.listStoredFiles,
    { params: { id: caseId } },
  );
  expect(new Set(stored.files.map(({ sha256 }) => sha256))).toEqual(
    new Set(study.files.map(({ bytes }) => hash('sha256', bytes))),
  );
  expect((await getCaseFiles(tenant.radiologist, caseId)).problems).toEqual([
    {
      fileName: 'disc/DICOM/ST0/SE1/IM9',
      outcome: 'dropped',
      reason: 'dicom_truncated',
    },
    {
      fileName: 'disc/DICOMDIR',
      outcome: 'skipped',
      reason: 'media_directory',
    },
    {
      fileName: 'disc/VIEWER/viewer.exe',
      outcome: 'skipped',
      reason: 'not_dicom',
    },
  ]);
});

test('keeps the studies of a picked and a dropped directory apart @desktop', async ({
  page,
  server,
  tenant,
}, testInfo) => {
  const order = await createTestCase(tenant, { accessionNumber: 'A-7' });
  const orderedStudy = buildTestStudy({
    attributes: { AccessionNumber: 'A-7' },
  });
  // More than one batch of a directory reader.
  const otherStudy = buildTestStudy({
    patient: OTHER_PATIENT,
    series: [{ sliceCount: 101, rows: 4, columns: 4 }],
  });
  await openApp(page, tenant.staff, 'upload');
  await chooseFiles(
    page,
    [
      await writeFiles(
        testInfo.outputPath('first'),
        buildCdLayout(orderedStudy),
      ),
    ],
    'Choose a folder',
  );
  await expect(
    page.getByRole('radio', { name: 'Awaiting images' }),
  ).toBeChecked();

  const session = await page.context().newCDPSession(page);
  const files = [
    await writeFiles(testInfo.outputPath('second'), buildCdLayout(otherStudy)),
  ];
  for (const type of ['dragEnter', 'dragOver', 'drop']) {
    await session.send('Input.dispatchDragEvent', {
      type,
      x: 500,
      y: 700,
      data: { items: [], files, dragOperationsMask: 1 },
    });
  }
  await expect(page.getByText('2 studies found')).toBeVisible();
  await clickButton(page, 'Upload 12 files');
  await expect(page.getByRole('textbox', { name: 'Last name' })).toHaveValue(
    'Żółkiewska',
  );
  const otherCaseId = await startUpload(page);

  await expect(page.getByText('Upload complete')).toHaveCount(2, {
    timeout: 60_000,
  });
  for (const [caseId, storedFileCount, directory] of [
    [order.id, 12, 'first'],
    [otherCaseId, 101, 'second'],
  ]) {
    expect(await getCaseFiles(tenant.staff, caseId)).toMatchObject({
      storedFileCount,
      problems: [
        { fileName: `${directory}/DICOMDIR` },
        { fileName: `${directory}/VIEWER/viewer.exe` },
      ],
    });
  }
  expect(
    await server.ownerDb
      .selectFrom('cases')
      .select('id')
      .where('tenantId', '=', tenant.tenantId)
      .execute(),
  ).toHaveLength(2);
});

test('creates one patient and case, with the later edits, when a response is lost @desktop', async ({
  page,
  server,
  tenant,
}) => {
  await page.route(
    '**/cases',
    async (route) => {
      await route.fetch();
      await route.abort();
    },
    { times: 1 },
  );
  await openApp(page, tenant.staff, 'upload');
  const caseId = await uploadStudy(
    page,
    buildTestStudy({ series: [{}] }).files,
    async () => {
      await clickButton(page, 'Upload 3 files');
      await expect(page.getByText('can’t reach the server')).toBeVisible();
      await page.getByRole('textbox', { name: 'MRN' }).fill('NG-77');
      await page.getByRole('radio', { name: 'STAT' }).click();
    },
  );

  expect(await getCase(tenant.staff, caseId)).toMatchObject({
    priority: 'stat',
    patient: { mrn: 'NG-77' },
  });
  for (const table of ['patients', 'cases']) {
    expect(
      await server.ownerDb
        .selectFrom(table)
        .select('id')
        .where('tenantId', '=', tenant.tenantId)
        .execute(),
    ).toHaveLength(1);
  }
});
