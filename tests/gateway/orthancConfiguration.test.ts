import { execFileSync } from 'node:child_process';
import { writeFile } from 'node:fs/promises';
import path from 'node:path';
import { buildOrthancConfiguration } from '@sagitta/core/reception/orthancConfiguration.ts';
import { test as baseTest, describe, expect } from 'vitest';
import { buildTestStudy } from '../../dev/dicom/buildTestStudy.ts';
import { callOrthanc } from '../../dev/orthanc/orthancRequests.ts';
import {
  hasOrthanc,
  orthancPath,
  startOrthanc,
} from '../../dev/orthanc/startOrthanc.ts';
import {
  hasDcmtk,
  RECEIVER,
  runDcmtkClient,
  sendByStorescu,
} from './support/dcmtk.ts';

const configuration = buildOrthancConfiguration(RECEIVER);

const test = baseTest.extend({
  orthanc: [
    async ({}, use) => {
      await using orthanc = await startOrthanc({ configuration });
      await use(orthanc);
    },
    { scope: 'file' },
  ],
});

async function sendInstance(orthanc, aeTitles?) {
  const filePath = path.join(orthanc.storageDirectory, '../instance.dcm');
  await writeFile(filePath, buildTestStudy().files[0].bytes);
  await sendByStorescu(orthanc, [filePath], aeTitles);
}

const countInstances = async (orthanc) =>
  (await callOrthanc(orthanc, '/instances')).length;

describe.skipIf(!hasOrthanc() || !hasDcmtk)('the Orthanc configuration', () => {
  test("uses only options of Orthanc's default configuration", () => {
    const defaults = execFileSync(orthancPath, ['--config=-']).toString();
    const [modality] = Object.values(configuration.DicomModalities);
    const unknownNames = Object.keys({ ...configuration, ...modality }).filter(
      (name) => !new RegExp(`"${name}" *:`).test(defaults),
    );
    expect(unknownNames).toEqual([]);
    // startOrthanc overrides these.
    expect(configuration).toMatchObject({
      DicomPort: RECEIVER.port,
      RemoteAccessAllowed: false,
    });
  });

  test('lets a listed scanner echo and store', async ({ orthanc }) => {
    const instanceCount = await countInstances(orthanc);
    await runDcmtkClient('echoscu', orthanc);
    await sendInstance(orthanc);
    expect(await countInstances(orthanc)).toBe(instanceCount + 1);
  });

  test.for([
    ['an unlisted AE title', { callingAeTitle: 'UNLISTED' }],
    ['a listed AE title from another host', { callingAeTitle: 'MR_ELSEWHERE' }],
    ['a call to another AE title', { calledAeTitle: 'ARCHIVE' }],
  ])('refuses %s', async ([, aeTitles], { orthanc }) => {
    const instanceCount = await countInstances(orthanc);
    await expect(sendInstance(orthanc, aeTitles)).rejects.toThrow(
      'AE Title Not Recognized',
    );
    expect(await countInstances(orthanc)).toBe(instanceCount);
  });

  test.for(['findscu', 'getscu', 'movescu'])(
    'aborts %s from a listed scanner',
    async (program, { orthanc }) => {
      const parameters = [
        ...['--verbose', '--study', '--key', 'QueryRetrieveLevel=STUDY'],
        ...['--key', 'StudyInstanceUID=1.2.3'],
      ];
      const { stderr } = await runDcmtkClient(
        program,
        orthanc,
        parameters,
      ).catch((error) => error);
      expect(stderr).toContain('Association Accepted');
      expect(stderr).toMatch(/Peer aborted Association/i);
    },
  );
});
