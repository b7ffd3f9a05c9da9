import { expect, test } from 'vitest';
import { matchStudy } from './matchStudy.ts';

const FILE_PATIENT = {
  name: 'Yamada^Taro=山田^太郎',
  externalId: 'p1',
  birthDate: '1970-01-02',
  sex: 'M',
};
const PATIENT = {
  id: 'taro',
  mrn: 'NG-1',
  lastName: '山田',
  firstName: '太郎',
  birthDate: '1970-01-02',
  sex: 'M',
  externalIds: ['p1'],
};
const UNLINKED_PATIENT = { ...PATIENT, externalIds: [] };
const ORDER = {
  id: 'order',
  patient: PATIENT,
  modality: 'CT',
  state: 'open',
  hasSameAccessionNumber: true,
};
const UNNUMBERED_ORDER = { ...ORDER, hasSameAccessionNumber: false };
const NO_DEMOGRAPHICS = { name: '^^', birthDate: null, sex: null };

test.for([
  ['a name in its ideographic form', {}, { patientId: 'taro' }],
  [
    'another sex',
    { filePatient: { sex: 'F' } },
    { reason: 'demographics_mismatch' },
  ],
  [
    'a PatientID alone',
    { filePatient: NO_DEMOGRAPHICS },
    { reason: 'incomplete_demographics' },
  ],
  [
    'a PatientID and an accession number',
    { filePatient: NO_DEMOGRAPHICS, cases: [ORDER] },
    { caseId: 'order' },
  ],
  [
    'an accession number alone',
    { filePatient: { ...NO_DEMOGRAPHICS, externalId: '' }, cases: [ORDER] },
    { reason: 'incomplete_demographics' },
  ],
  [
    'an accession number and a name',
    { filePatient: { externalId: '' }, cases: [ORDER] },
    { caseId: 'order' },
  ],
  [
    'an order whose patient has another PatientID',
    { filePatient: { externalId: 'p2' }, cases: [ORDER] },
    { reason: 'order_patient_mismatch' },
  ],
  [
    "an order of the PatientID owner's duplicate record",
    {
      cases: [{ ...ORDER, patient: { ...UNLINKED_PATIENT, id: 'duplicate' } }],
    },
    { reason: 'order_patient_mismatch' },
  ],
  [
    'an order that replaced a cancelled one',
    { cases: [{ ...ORDER, id: 'old', state: 'cancelled' }, ORDER] },
    { caseId: 'order' },
  ],
  [
    'an open order with another accession number',
    { cases: [UNNUMBERED_ORDER] },
    { patientId: 'taro' },
  ],
  [
    'no accession number and an open order',
    { accessionNumber: '', cases: [UNNUMBERED_ORDER] },
    { reason: 'ambiguous_order' },
  ],
  [
    'no accession number and an order of another modality',
    { accessionNumber: '', modality: 'US', cases: [UNNUMBERED_ORDER] },
    { patientId: 'taro' },
  ],
  [
    "a PatientID that is also another patient's MRN",
    { patients: [{ ...UNLINKED_PATIENT, id: 'other', mrn: 'p1' }, PATIENT] },
    { patientId: 'taro' },
  ],
  [
    'a PatientID that two patients have in other letter cases',
    {
      filePatient: { externalId: 'Ab' },
      patients: ['ab', 'AB'].map((id) => ({
        ...PATIENT,
        id,
        externalIds: [id],
      })),
    },
    { reason: 'ambiguous_patient' },
  ],
  [
    'a name and birth date without a PatientID',
    { filePatient: { externalId: '' } },
    { reason: 'ambiguous_patient' },
  ],
  [
    'a namesake with another birth date',
    { filePatient: { externalId: 'p2', birthDate: '1980-01-02' } },
    { resolution: 'new_patient' },
  ],
  [
    'a birth date in the future',
    { filePatient: { externalId: 'p2', birthDate: '2027-01-09' } },
    { reason: 'incomplete_demographics' },
  ],
])('decides on %s', ([, input, expected]) => {
  expect(
    matchStudy({
      accessionNumber: 'A-1',
      modality: 'CT',
      patients: [PATIENT],
      cases: [],
      today: '2027-01-08',
      ...input,
      filePatient: { ...FILE_PATIENT, ...input.filePatient },
    }),
  ).toMatchObject(expected);
});
