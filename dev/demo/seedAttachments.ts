import { formatPatientName } from '@sagitta/core/patients/names.ts';
import { addTestAttachment, buildTextPdf } from '../fixtures/attachments.ts';
import { backdateClock, type Demo } from './Demo.ts';

/** Attaches a request form to the cases that wait for a reader. */
export async function seedAttachments({
  server,
  tenant,
  cases,
}: Demo): Promise<void> {
  for (const demoCase of [
    cases.unassignedChestCt,
    cases.unassignedStatHeadCt,
  ]) {
    const { patient } = demoCase;
    const lines = [
      'Imaging request',
      demoCase.locationName,
      '',
      `Patient: ${formatPatientName(patient)}`,
      `Date of birth: ${patient.birthDate}`,
      `MRN: ${patient.mrn}`,
      `Examination: ${demoCase.modality} ${demoCase.bodyPart}`,
      '',
      'Clinical details:',
      ...(demoCase.history.match(/\S.{0,58}(?=\s|$)/g) ?? []),
    ];
    backdateClock(server, demoCase.ageMinutes);
    await addTestAttachment(
      tenant.admin.api,
      demoCase.id,
      buildTextPdf([lines]),
    );
  }
}
