import { expect, test } from 'vitest';
import { findMismatchedFields } from './demographics.ts';
import { buildPatientFields } from './prefill.ts';

const RECORD = {
  mrn: 'NG-1',
  firstName: 'Ada',
  lastName: 'Lindqvist',
  birthDate: '1961-04-23',
  sex: 'F',
  externalIds: ['ab12'],
};
const UNSTATED = { name: '', externalId: '', birthDate: null, sex: null };

const compareNames = (name, firstName, lastName) =>
  findMismatchedFields(
    { ...UNSTATED, name },
    { ...RECORD, firstName, lastName },
  );

test.each([
  ['LINDQVIST^ADA^^^', 'Ada', 'Lindqvist'],
  ['Ada Lindqvist', 'Ada', 'Lindqvist'],
  ['Lindqvist, Ada Maria^^', 'Ada', 'Lindqvist'],
  ['Ada^Lindqvist', 'Ada', 'Lindqvist'],
  ['Lindqvist^Ada^Maria^Dr^PhD', 'Ada', 'Lindqvist'],
  ['Lindqvist^Ada', 'Ada Maria', 'Lindqvist'],
  ['ZOLC-WROBEL^MALGORZATA', 'Małgorzata', 'Żółć Wróbel'],
  ['O BRIEN^SEAN', 'Seán', 'O’Brien'],
  ['Yamada^Tarou=山田^太郎', '太郎', '山田'],
  ['SUHARTO', '', 'Suharto'],
  ['^^^^', 'Ada', 'Lindqvist'],
])(
  'accepts %s for %s %s, and for the patient that it prefills',
  (name, firstName, lastName) => {
    expect(compareNames(name, firstName, lastName)).toEqual([]);
    const prefilled = buildPatientFields({ ...UNSTATED, name });
    expect(compareNames(name, prefilled.firstName, prefilled.lastName)).toEqual(
      [],
    );
  },
);

test.each([
  ['Lindqvist^Eva', 'Ada', 'Lindqvist'],
  ['Lindquist^Ada', 'Ada', 'Lindqvist'],
  ['Lindqvist^Adam', 'Ada', 'Lindqvist'],
  ['Lindqvist^Ada^Sofia', 'Ada Maria', 'Lindqvist'],
  ['^Ada', 'Ada', 'Lindqvist'],
  ['Kim^Min-Jun', 'Min', 'Kim'],
  ['山田^次郎', '太郎', '山田'],
  ['???^???', 'Ada', 'Lindqvist'],
])('rejects %s for %s %s', (name, firstName, lastName) => {
  expect(compareNames(name, firstName, lastName)).toEqual(['name']);
});

test.each([
  [{ birthDate: '1961-04-24', sex: 'M' }, {}, ['birthDate', 'sex']],
  [{ sex: 'M' }, { sex: 'U' }, []],
  [{ externalId: 'AB12' }, {}, []],
  [{ externalId: 'ng-1' }, {}, []],
  [{ externalId: 'AB13' }, {}, ['externalId']],
  [{ externalId: 'AB13' }, { externalIds: [] }, []],
])('compares file %j with record %j', (file, record, expected) => {
  expect(
    findMismatchedFields({ ...UNSTATED, ...file }, { ...RECORD, ...record }),
  ).toEqual(expected);
});
