import { buildTestStudy } from '../../../dev/dicom/buildTestStudy.ts';
import { addTestAttachment } from '../../../dev/fixtures/attachments.ts';
import {
  createTestApiKey,
  forwardStudy,
} from '../../../dev/fixtures/reception.ts';
import { uploadFiles, uploadTestStudy } from '../../../dev/fixtures/studies.ts';
import { waitForJobs } from '../../../dev/fixtures/waitForJobs.ts';

export async function runCommand(server, command, options = {}) {
  const lines = [];
  const exitCode = await command.runCommand(
    { ...server.services, ownerDb: server.ownerDb },
    options,
    (line) => lines.push(line),
  );
  return { exitCode, lines };
}

/** Stores three originals, and one object of every other kind. Returns their case. */
export async function storeEveryObjectKind(server, tenant) {
  const { files, studyInstanceUid } = buildTestStudy({ series: [{}] });
  const study = await uploadTestStudy(tenant, files);
  const otherPatientStudy = buildTestStudy({
    studyInstanceUid,
    patient: { lastName: 'Other', birthDate: '1990-01-01' },
    series: [{ sliceCount: 1 }],
  });
  await uploadFiles(tenant.staff.api, study.id, otherPatientStudy.files);
  await addTestAttachment(tenant.staff.api, study.id);
  // A study without a patient's name awaits review.
  await forwardStudy(
    await createTestApiKey(tenant),
    buildTestStudy({
      attributes: { PatientName: '' },
      series: [{ sliceCount: 1 }],
    }),
  );
  await waitForJobs(server);
  return study;
}
