import { MINUTES_PER_DAY } from '@sagitta/core/time/durations.ts';
import { createTestPatient } from '../fixtures/patients.ts';
import { backdateClock, seedRecords, type Demo } from './Demo.ts';
import { DEMO_PATIENTS } from './patients.ts';

const REGISTRATION_AGE_MINUTES = 200 * MINUTES_PER_DAY;

export function seedPatients({
  server,
  tenant,
}: Pick<Demo, 'server' | 'tenant'>): Promise<Demo['patients']> {
  backdateClock(server, REGISTRATION_AGE_MINUTES);
  return seedRecords(DEMO_PATIENTS, async ({ locationName, ...fields }) => {
    const location = tenant[locationName];
    const patient = await createTestPatient(tenant, {
      ...fields,
      locationId: location.id,
    });
    const staff =
      locationName === 'location' ? tenant.staff : tenant.otherStaff;
    return { ...patient, location, staff };
  });
}
