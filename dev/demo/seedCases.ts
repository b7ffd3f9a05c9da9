import { caseRoutes } from '@sagitta/core/cases/routes.ts';
import type { Location } from '@sagitta/core/tenants/schemas.ts';
import { uploadRoutes } from '@sagitta/core/uploads/routes.ts';
import type { StudyFields } from '../phantoms/assembleStudy.ts';
import { DEMO_CASES, type DemoCaseFields, type DemoCaseName } from './cases.ts';
import {
  backdateClock,
  seedRecords,
  type Demo,
  type DemoCase,
} from './Demo.ts';

const CLAIM_DELAY_MINUTES = 10;

export async function seedCases(
  demo: Omit<Demo, 'cases'>,
): Promise<Demo['cases']> {
  const cases = await seedRecords<DemoCaseName, DemoCaseFields, DemoCase>(
    DEMO_CASES,
    (fields, index) => seedCase(demo, fields, `A${270_101 + index}`),
  );
  backdateClock(demo.server, cases.cancelledOrder.ageMinutes - 60);
  await demo.tenant.admin.api.callRoute(caseRoutes.cancelCase, {
    params: cases.cancelledOrder,
    body: { reason: 'The patient had the scan at another clinic.' },
  });
  return cases;
}

/** Dates a study at the clock's time in the location's zone. */
export function buildStudyFields(
  server: Demo['server'],
  location: Location,
  accessionNumber: string,
): StudyFields {
  // Swedish formats a time as ISO 8601 does: "2027-01-07 09:30:00".
  const [date, time] = server.clock
    .now()
    .toLocaleString('sv', { timeZone: location.timezone })
    .split(' ');
  return { date, time, accessionNumber, institution: location.name };
}

async function seedCase(
  { server, tenant, patients }: Omit<Demo, 'cases'>,
  { patientName, ageMinutes, order, buildStudy, readerName }: DemoCaseFields,
  accessionNumber: string,
): Promise<DemoCase> {
  const { location, staff, ...patient } = patients[patientName];
  const referrer =
    location.country === 'GB'
      ? { referrerName: 'Dr Eleanor Voss', referrerPhone: '020 7946 0018' }
      : { referrerName: 'Dr Marek Nowicki' };

  backdateClock(server, ageMinutes);
  const params = await staff.api.callRoute(caseRoutes.createCase, {
    body: {
      ...order,
      ...referrer,
      accessionNumber,
      patientId: patient.id,
      locationId: location.id,
    },
  });

  const study = buildStudy?.({
    patient: { ...patient, patientId: patient.mrn },
    study: buildStudyFields(server, location, accessionNumber),
  });
  if (study) {
    for (const file of study.files) {
      await staff.api.callRoute(uploadRoutes.uploadFile, {
        params,
        rawBody: file.buildBytes(),
      });
    }
    await staff.api.callRoute(uploadRoutes.completeUpload, {
      params,
      body: {},
    });
  }

  const reader = readerName && tenant[readerName];
  if (reader) {
    backdateClock(server, ageMinutes - CLAIM_DELAY_MINUTES);
    await reader.api.callRoute(caseRoutes.claimCase, { params });
  }
  const seededCase = await staff.api.callRoute(caseRoutes.getCase, { params });
  return { ...seededCase, ageMinutes, reader, lesion: study?.lesion };
}
