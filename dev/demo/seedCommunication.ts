import {
  acknowledgeTestResult,
  flagTestResult,
  recordTestCall,
  sendTestMessage,
} from '../fixtures/communication.ts';
import { getFrameReference } from '../fixtures/measurements.ts';
import { backdateClock, type Demo } from './Demo.ts';

const SUBDURAL_WINDOW = { center: 75, width: 215, function: 'LINEAR' } as const;

/** The conversation and the critical result of the subdural haematoma, and an unanswered question. */
export async function seedCommunication({
  server,
  patients,
  cases,
}: Demo): Promise<void> {
  const { id, ageMinutes, lesion, referrerName } = cases.preliminaryHeadCt;
  const reader = cases.preliminaryHeadCt.reader!;
  const { staff } = patients.kowalczyk;
  const setMinutesAfterUpload = (minutes: number): void =>
    backdateClock(server, ageMinutes - minutes);

  setMinutesAfterUpload(6);
  await sendTestMessage(
    staff,
    id,
    'The patient is still with us and is asking to go home. Is that all right?',
  );
  setMinutesAfterUpload(14);
  const frame = await getFrameReference(reader.api, id, lesion!);
  await sendTestMessage(
    reader,
    id,
    'No, please keep the patient there. There is a thin acute subdural haematoma on the left. Any anticoagulants?',
    {
      frame: { ...frame, window: SUBDURAL_WINDOW },
    },
  );
  setMinutesAfterUpload(15);
  const result = await flagTestResult(reader, id, {
    finding:
      'Acute left subdural haematoma, 5 mm thick. Needs urgent neurosurgical advice.',
  });
  setMinutesAfterUpload(17);
  await acknowledgeTestResult(staff, result.id);
  setMinutesAfterUpload(20);
  await recordTestCall(staff, result.id, { recipientName: referrerName });
  await sendTestMessage(
    staff,
    id,
    `No anticoagulants. I have spoken to ${referrerName}, and an ambulance is on its way.`,
  );

  backdateClock(server, 35);
  await sendTestMessage(
    patients.dabrowski.staff,
    cases.assignedRadiograph.id,
    'The referrer sees this patient tomorrow morning. Could we have the report today?',
  );
}
