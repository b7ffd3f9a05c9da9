import { caseRoutes } from '@sagitta/core/cases/routes.ts';
import {
  DEFAULT_RECEIVER_AE_TITLE,
  DEFAULT_RECEIVER_PORT,
} from '@sagitta/core/reception/limits.ts';
import { receptionRoutes } from '@sagitta/core/reception/routes.ts';
import { createTestApiKey, forwardStudy } from '../fixtures/reception.ts';
import { buildChestRadiograph } from '../phantoms/buildChestRadiograph.ts';
import { backdateClock, type Demo } from './Demo.ts';
import { buildStudyFields } from './seedCases.ts';

const ACCESSION_NUMBER = 'A270190';

/** Sends no heartbeat, because the admins would be alerted when no second one follows. */
export async function seedReception({
  server,
  tenant,
  patients,
}: Demo): Promise<void> {
  const { location, staff, ...patient } = patients.haddad;
  backdateClock(server, 50);
  await tenant.admin.api.callRoute(receptionRoutes.updateReceiver, {
    params: location,
    body: {
      aeTitle: DEFAULT_RECEIVER_AE_TITLE,
      port: DEFAULT_RECEIVER_PORT,
      scanners: [{ aeTitle: 'XRAY_ROOM_1', host: '192.168.10.21' }],
    },
  });
  const apiKey = await createTestApiKey(tenant, {
    locationId: location.id,
    name: 'X-ray room',
  });
  await staff.api.callRoute(caseRoutes.createCase, {
    body: {
      patientId: patient.id,
      locationId: location.id,
      modality: 'DX',
      bodyPart: 'Chest',
      history: 'Productive cough and fever for five days.',
      accessionNumber: ACCESSION_NUMBER,
    },
  });

  backdateClock(server, 12);
  const { studyInstanceUid, files } = buildChestRadiograph({
    // The day and month of birth are swapped, so the study needs review.
    patient: { ...patient, patientId: patient.mrn, birthDate: '1957-05-11' },
    study: buildStudyFields(server, location, ACCESSION_NUMBER),
  });
  await forwardStudy(apiKey, {
    studyInstanceUid,
    files: files.map((file) => ({ ...file, bytes: file.buildBytes() })),
  });
}
