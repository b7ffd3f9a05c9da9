import type { Doctor } from '@sagitta/core/doctors/schemas.ts';
import { createTestDoctor } from '../fixtures/doctors.ts';
import { seedRecords, type Demo } from './Demo.ts';

export type DemoDoctors = Record<
  'raman' | 'hale' | 'okafor' | 'lewandowska',
  Doctor
>;

export function seedDoctors({ tenant }: Demo): Promise<DemoDoctors> {
  const { location, otherLocation, radiologist } = tenant;
  return seedRecords(
    {
      raman: {
        name: 'Dr Priya Raman',
        specialty: 'General practice',
        phone: '020 7946 0321',
      },
      hale: {
        name: 'Dr Owen Hale',
        specialty: 'Respiratory medicine',
        phone: '020 7946 0322',
      },
      okafor: {
        name: 'Dr Amara Okafor',
        specialty: 'Radiology',
        locationIds: [location.id, otherLocation.id],
        userId: radiologist.userId,
      },
      lewandowska: {
        name: 'Dr Agata Lewandowska',
        specialty: 'Neurology',
        locationIds: [otherLocation.id],
      },
    },
    (fields) => createTestDoctor(tenant, fields),
  );
}
