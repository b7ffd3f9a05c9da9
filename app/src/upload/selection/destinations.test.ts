import { expect, test } from 'vitest';
import {
  applyQueuedUploads,
  findDefaultDestination,
  listDestinations,
} from './destinations.ts';

const FILE_PATIENT = {
  name: 'Lindqvist^Ada',
  externalId: '',
  birthDate: '1961-04-23',
  sex: 'F',
};
const ORDER = { modality: 'CT', bodyPart: 'Chest', accessionNumber: 'A-1' };
const ada = {
  id: 'ada',
  mrn: '1',
  firstName: 'Ada',
  lastName: 'Lindqvist',
  birthDate: '1961-04-23',
  sex: 'F',
};
const otherPatient = { ...ada, id: 'otherPatient', lastName: 'Novak' };

const buildMatch = (patient, mismatchedFields = []) => ({
  patient,
  mismatchedFields,
});
const buildOrder = (id, fields = {}, patient = ada) => ({
  ...ORDER,
  accessionNumber: '',
  id,
  patient,
  patientId: patient.id,
  ...fields,
});
const patients = [buildMatch(ada)];

test.each([
  ['a new patient without a match', {}, 'newPatient'],
  ['the only matching patient', { patients }, 'ada'],
  [
    'nothing for two equal patients',
    { patients: [...patients, buildMatch({ ...ada, id: 'twin' })] },
    undefined,
  ],
  [
    'nothing for a contradicted patient',
    { patients: [buildMatch(ada, ['birthDate'])] },
    undefined,
  ],
  [
    'nothing by name alone',
    { patients, filePatient: { birthDate: null } },
    undefined,
  ],
  [
    'the existing case',
    { patients, existingCase: buildOrder('existing'), patientId: 'other' },
    'existing',
  ],
  [
    "the patient's order for that study",
    { patients, openOrders: [buildOrder('chest')] },
    'chest',
  ],
  [
    'the order with the accession number',
    {
      patients,
      openOrders: [
        buildOrder('a'),
        buildOrder('b', { accessionNumber: 'a-1' }),
      ],
    },
    'b',
  ],
  [
    'nothing for an order of another body part',
    { patients, openOrders: [buildOrder('head', { bodyPart: 'Head' })] },
    undefined,
  ],
  [
    'a new case beside an order of another modality',
    { patients, openOrders: [buildOrder('mr', { modality: 'MR' })] },
    'ada',
  ],
  [
    "nothing for another patient's accession number",
    { openOrders: [buildOrder('a', ORDER, otherPatient)] },
    undefined,
  ],
  [
    'the patient from whom the upload started',
    { patients, patientId: 'otherPatient' },
    'otherPatient',
  ],
])(
  'preselects %s',
  (_title, { filePatient, patientId, ...matches }, expectedKey) => {
    const study = {
      patient: { ...FILE_PATIENT, ...filePatient },
      order: ORDER,
    };
    const destinations = listDestinations(study, {
      existingCase: null,
      patients: [],
      openOrders: [],
      ...matches,
    });
    expect(findDefaultDestination(study, destinations, patientId)?.key).toBe(
      expectedKey,
    );
  },
);

test("offers a queued study's case to that study only", () => {
  const caseSummary = buildOrder('queued');
  const matches = { existingCase: null, patients, openOrders: [caseSummary] };
  const targets = [{ caseSummary, studyInstanceUid: '1.2' }];
  expect(applyQueuedUploads(matches, '1.2', targets).existingCase).toBe(
    caseSummary,
  );
  expect(applyQueuedUploads(matches, '1.3', targets)).toEqual({
    ...matches,
    openOrders: [],
  });
});
