import type { NewPatient } from '@sagitta/core/patients/schemas.ts';

interface DemoPatientFields extends Pick<
  NewPatient,
  'mrn' | 'firstName' | 'lastName' | 'birthDate' | 'sex'
> {
  locationName: 'location' | 'otherLocation';
  phone: string;
}

/** Invented people. The London numbers are from Ofcom's range for drama. */
export const DEMO_PATIENTS = {
  whitfield: {
    locationName: 'location',
    mrn: 'NG-000101',
    firstName: 'George',
    lastName: 'Whitfield',
    birthDate: '1946-03-12',
    sex: 'M',
    phone: '020 7946 0101',
  },
  nair: {
    locationName: 'location',
    mrn: 'NG-000102',
    firstName: 'Meera',
    lastName: 'Nair',
    birthDate: '1962-09-30',
    sex: 'F',
    phone: '020 7946 0102',
  },
  oconnell: {
    locationName: 'location',
    mrn: 'NG-000103',
    firstName: 'Siobhán',
    lastName: 'O’Connell',
    birthDate: '1988-12-02',
    sex: 'F',
    phone: '020 7946 0103',
  },
  mensah: {
    locationName: 'location',
    mrn: 'NG-000104',
    firstName: 'Kwame',
    lastName: 'Mensah',
    birthDate: '1975-06-18',
    sex: 'M',
    phone: '020 7946 0104',
  },
  chen: {
    locationName: 'location',
    mrn: 'NG-000105',
    firstName: 'Lily',
    lastName: 'Chen',
    birthDate: '1994-01-27',
    sex: 'F',
    phone: '020 7946 0105',
  },
  haddad: {
    locationName: 'location',
    mrn: 'NG-000106',
    firstName: 'Omar',
    lastName: 'Haddad',
    birthDate: '1957-11-05',
    sex: 'M',
    phone: '020 7946 0106',
  },
  kowalczyk: {
    locationName: 'otherLocation',
    mrn: 'VD-000201',
    firstName: 'Małgorzata',
    lastName: 'Kowalczyk',
    birthDate: '1951-07-21',
    sex: 'F',
    phone: '',
  },
  dabrowski: {
    locationName: 'otherLocation',
    mrn: 'VD-000202',
    firstName: 'Łukasz',
    lastName: 'Dąbrowski',
    birthDate: '1968-02-14',
    sex: 'M',
    phone: '',
  },
  shevchenko: {
    locationName: 'otherLocation',
    mrn: 'VD-000203',
    firstName: 'Олена',
    lastName: 'Шевченко',
    birthDate: '1983-05-09',
    sex: 'F',
    phone: '',
  },
} satisfies Record<string, DemoPatientFields>;

export type DemoPatientName = keyof typeof DEMO_PATIENTS;
