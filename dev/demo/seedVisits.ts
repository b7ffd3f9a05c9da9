import { addMinutes } from '@sagitta/core/time/zonedTime.ts';
import { setCaseColumns } from '../fixtures/cases.ts';
import { createTestVisit } from '../fixtures/visits.ts';
import type { DemoCaseName } from './cases.ts';
import type { Demo } from './Demo.ts';
import type { DemoDoctors } from './seedDoctors.ts';

const MINUTES_BEFORE_CASE = 35;

const DEMO_VISITS: {
  caseName: DemoCaseName;
  doctorName: keyof DemoDoctors;
  reason: string;
}[] = [
  {
    caseName: 'finalPriorChestCt',
    doctorName: 'hale',
    reason: 'Persistent cough',
  },
  {
    caseName: 'inProgressNormalHeadCt',
    doctorName: 'raman',
    reason: 'Same-day consultation',
  },
  {
    caseName: 'preliminaryHeadCt',
    doctorName: 'lewandowska',
    reason: 'Urgent neurology review',
  },
  {
    caseName: 'unassignedChestCt',
    doctorName: 'hale',
    reason: 'Six-month nodule check',
  },
  {
    caseName: 'awaitingImagesOrder',
    doctorName: 'raman',
    reason: 'Walk-in consultation',
  },
];

/** The walk-in visits from which some of the demo's studies were ordered. */
export async function seedVisits(
  { server, tenant, cases }: Demo,
  doctors: DemoDoctors,
): Promise<void> {
  for (const { caseName, doctorName, reason } of DEMO_VISITS) {
    const { id, patientId, locationId, createdAt, history } = cases[caseName];
    const doctor = doctors[doctorName];
    const date = addMinutes(createdAt, -MINUTES_BEFORE_CASE);
    server.clock.setTime(date);
    const visit = await createTestVisit(tenant, {
      patientId,
      locationId,
      doctorId: doctor.id,
      date,
      reason,
      notes: history,
    });
    await setCaseColumns(server, id, {
      visitId: visit.id,
      referrerName: doctor.name,
      referrerPhone: doctor.phone,
    });
  }
}
