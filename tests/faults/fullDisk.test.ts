import { rm, statfs, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { expect, test } from 'vitest';
import { addTestAttachment } from '../../dev/fixtures/attachments.ts';
import { createSmallDisk } from './support/createSmallDisk.ts';
import {
  expectNoPendingWork,
  expectOutage,
  startDeployment,
  waitForJobFailure,
} from './support/deployment.ts';
import { assertNoLeaks, readDirectoryFiles } from './support/leaks.ts';
import { TrackedCase } from './support/TrackedCase.ts';

async function fillDisk(filePath, freeByteCount) {
  const { bavail, bsize } = await statfs(path.dirname(filePath));
  await writeFile(filePath, Buffer.alloc(bavail * bsize - freeByteCount), {
    flag: 'a',
  });
}

test('refuses files while the disk is full, keeps reading and signing, and recovers', async ({
  skip,
}) => {
  await using disk = await createSmallDisk(16 * 1024 * 1024);
  skip(!disk, 'unshare cannot mount a tmpfs in a user namespace');
  const storageDirectory = path.join(disk.directory, 'storage');
  const fillerPath = path.join(disk.directory, 'filler');
  await using deployment = await startDeployment({
    STORAGE_DIRECTORY: storageDirectory,
    PROCESS_ROLE: 'api',
  });
  const storedCase = await TrackedCase.createCase(deployment);
  const uploadingCase = await TrackedCase.createCase(deployment);
  await storedCase.completeUpload();

  const [firstFile, secondFile] = uploadingCase.files;
  await fillDisk(fillerPath, Math.floor(1.5 * firstFile.bytes.length));
  await uploadingCase.uploadFile(firstFile);
  await expectOutage(uploadingCase.uploadFile(secondFile), 'storage_full');
  await fillDisk(fillerPath, 0);
  await expectOutage(uploadingCase.uploadFiles(), 'storage_full');
  await expectOutage(
    addTestAttachment(deployment.tenant.staff.api, storedCase.id),
    'storage_full',
  );
  expect(
    await Array.fromAsync(readDirectoryFiles(storageDirectory)),
  ).toHaveLength(storedCase.files.length + 1);

  await deployment.startProcess({ PROCESS_ROLE: 'worker' });
  await waitForJobFailure(deployment, 'transcode_series');
  await storedCase.openDraft();
  await storedCase.signReport();
  await storedCase.expectIntact(deployment);

  await rm(fillerPath);
  await uploadingCase.completeUpload();
  await expectNoPendingWork(deployment);
  await storedCase.expectIntact(deployment);
  await uploadingCase.expectIntact(deployment);
  await assertNoLeaks(deployment);
});
