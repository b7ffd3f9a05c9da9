import { randomUUID } from 'node:crypto';
import { patientRoutes } from '@sagitta/core/patients/routes.ts';
import { vi } from 'vitest';
import {
  createTestPatient,
  TEST_PATIENT,
} from '../../../dev/fixtures/patients.ts';
import { renewSession } from '../../../dev/fixtures/users.ts';
import { describe, expect, test } from '../../support/apiTest.ts';

const listPatients = async (user) =>
  (await user.api.callRoute(patientRoutes.listPatients)).items;
const updatePatient = (user, patient, changes) =>
  user.api.callRoute(patientRoutes.updatePatient, {
    params: patient,
    body: { revision: patient.revision, ...changes },
  });

describe('MRN', () => {
  test('refuses a used MRN in any letter case or spacing, and saves nothing', async ({
    tenant,
  }) => {
    await createTestPatient(tenant, { mrn: 'ŻA-100' });
    for (const mrn of [
      'ŻA-100',
      'ża-100',
      '  ŻA-100\u00a0',
      '\u200bŻA-100',
      'Z\u0307A-１００',
    ]) {
      await expect(createTestPatient(tenant, { mrn })).rejects.toMatchObject({
        status: 409,
        code: 'mrn_exists',
        fields: { mrn: 'mrn_exists' },
      });
    }
    expect(await listPatients(tenant.admin)).toHaveLength(1);
  });

  test('gives one MRN to one of several simultaneous registrations', async ({
    tenant,
  }) => {
    const results = await Promise.allSettled(
      Array.from({ length: 8 }, () => createTestPatient(tenant, { mrn: 'A1' })),
    );
    expect(results.flatMap(({ reason }) => reason?.code ?? [])).toEqual(
      Array(7).fill('mrn_exists'),
    );
  });

  test("refuses an edit to another patient's MRN, but not to its own in capitals", async ({
    tenant,
  }) => {
    await createTestPatient(tenant, { mrn: 'A1' });
    const patient = await createTestPatient(tenant, { mrn: 'b2' });
    await expect(
      updatePatient(tenant.staff, patient, { mrn: 'a1' }),
    ).rejects.toMatchObject({ code: 'mrn_exists' });
    expect(
      await updatePatient(tenant.staff, patient, { mrn: 'B2' }),
    ).toMatchObject({ mrn: 'B2' });
  });

  test("suggests the successor of the highest MRN with the location's prefix", async ({
    tenant,
  }) => {
    for (const [usedMrn, expectedMrn] of [
      ['VD-000900', 'NG-000001'],
      ['ng-000041', 'NG-000042'],
      ['NG-5X0000', 'NG-000042'],
      ['NG-77', 'NG-000042'],
      ['NG-999999', 'NG-0000001'],
    ]) {
      await createTestPatient(tenant, { mrn: usedMrn });
      expect(
        await tenant.staff.api.callRoute(patientRoutes.suggestMrn, {
          query: { locationId: tenant.location.id },
        }),
      ).toEqual({ mrn: expectedMrn });
    }
  });
});

describe('fields', () => {
  test("converts a local phone number by the location's country", async ({
    tenant,
  }) => {
    expect(
      await createTestPatient(tenant, { phone: '020 7946 0018' }),
    ).toMatchObject({ phone: '+442079460018' });
    expect(
      await createTestPatient(tenant, {
        phone: '601 234 567',
        locationId: tenant.otherLocation.id,
      }),
    ).toMatchObject({ phone: '+48601234567' });
  });

  test('names the invalid field', async ({ tenant }) => {
    for (const [name, value, code] of [
      ['phone', '12345', 'invalid_phone'],
      ['email', 'ada@', 'invalid_email'],
      ['birthDate', '1961-02-30', 'invalid_date'],
      ['birthDate', '0961-04-23', 'invalid_date'],
      ['mrn', ' ', 'required'],
      ['mrn', 'x'.repeat(33), 'too_long:32'],
    ]) {
      await expect(
        createTestPatient(tenant, { [name]: value }),
      ).rejects.toMatchObject({
        status: 400,
        fields: { [name]: code },
      });
    }
  });

  test('stores one name alone, and the longest names in any script', async ({
    tenant,
  }) => {
    const buildName = (firstCodePoint) =>
      String.fromCodePoint(
        ...Array.from(
          { length: 120 },
          (_, index) => firstCodePoint + index * 83,
        ),
      );
    for (const names of [
      { firstName: '', lastName: 'Sukarno' },
      { firstName: 'محمد', lastName: 'عبد الله' },
      { firstName: buildName(0xac01), lastName: buildName(0x4e00) },
    ]) {
      expect(
        await createTestPatient(tenant, { ...names, email: ' ', phone: '' }),
      ).toMatchObject({
        ...names,
        email: null,
        phone: null,
      });
    }
  });

  test.for(['Pacific/Kiritimati', 'America/Los_Angeles', 'Asia/Kolkata'])(
    "keeps a birth date, and limits it to the location's today, with the process in %s",
    async (timezone, { server, tenant, onTestFinished }) => {
      vi.stubEnv('TZ', timezone);
      onTestFinished(() => {
        vi.unstubAllEnvs();
        server.clock.setTime(new Date());
      });
      expect(new Date().getTimezoneOffset()).not.toBe(0);
      // 23:30 on 9 January in London is 00:30 on 10 January in Warsaw.
      server.clock.setTime(new Date('2030-01-09T23:30:00Z'));
      await renewSession(server, tenant.admin);
      const birthDate = '2030-01-10';
      await expect(
        createTestPatient(tenant, { birthDate }),
      ).rejects.toMatchObject({
        fields: { birthDate: 'future_birth_date' },
      });
      const patient = await createTestPatient(tenant, {
        birthDate,
        locationId: tenant.otherLocation.id,
      });
      expect(await updatePatient(tenant.admin, patient, patient)).toMatchObject(
        { birthDate },
      );
      expect(await listPatients(tenant.admin)).toMatchObject([{ birthDate }]);
    },
  );

  test("keeps a centre's own ID unique within that centre only", async ({
    tenant,
  }) => {
    await createTestPatient(tenant, { externalId: 'P7' });
    await expect(
      createTestPatient(tenant, { externalId: 'P7' }),
    ).rejects.toMatchObject({
      fields: { externalId: 'external_id_exists' },
    });
    await createTestPatient(tenant, {
      externalId: 'P7',
      locationId: tenant.otherLocation.id,
    });
    expect(await listPatients(tenant.admin)).toHaveLength(2);
  });
});

describe('saving', () => {
  test('creates one patient for simultaneous calls with one id', async ({
    tenant,
  }) => {
    const fields = { id: randomUUID(), mrn: 'A1', externalId: 'P7' };
    const [first, second] = await Promise.all([
      createTestPatient(tenant, fields),
      createTestPatient(tenant, fields),
    ]);
    expect(second).toEqual(first);
    expect(await listPatients(tenant.admin)).toHaveLength(1);
  });

  test('returns 409 to the second of two edits of one revision', async ({
    tenant,
  }) => {
    const patient = await createTestPatient(tenant);
    const results = await Promise.allSettled([
      updatePatient(tenant.staff, patient, { notes: 'Staff' }),
      updatePatient(tenant.admin, patient, { notes: 'Admin' }),
    ]);
    expect(results.flatMap(({ reason }) => reason?.code ?? [])).toEqual([
      'revision_conflict',
    ]);
    expect(
      await tenant.staff.api.callRoute(patientRoutes.getPatient, {
        params: patient,
      }),
    ).toEqual(results.find(({ value }) => value).value);
  });

  test('keeps the fields and IDs that an edit omits', async ({ tenant }) => {
    let patient = await createTestPatient(tenant, {
      phone: '+442079460018',
      email: 'ada@example.org',
      notes: 'Needs a wheelchair',
      externalId: 'P1',
    });
    const { phone, email, notes } = patient;
    patient = await updatePatient(tenant.staff, patient, { externalId: 'P2' });
    expect(
      await updatePatient(tenant.staff, patient, {
        externalId: 'P3',
        previousExternalId: 'P1',
      }),
    ).toMatchObject({
      phone,
      email,
      notes,
      identifiers: [{ externalId: 'P2' }, { externalId: 'P3' }],
    });
  });

  test('finds a duplicate whatever its accents, punctuation or name order', async ({
    tenant,
  }) => {
    await createTestPatient(tenant, {
      firstName: 'Zoë',
      lastName: 'O’Neil-Łęcka',
    });
    for (const [fields, expectedCount] of [
      [{ firstName: 'zoe', lastName: 'ONeil Lecka' }, 1],
      [{ firstName: "O'Neil-Lecka", lastName: 'Zoe' }, 1],
      [
        { firstName: 'Zoe', lastName: 'ONeil Lecka', birthDate: '1961-04-24' },
        0,
      ],
      [{ firstName: 'Chloe', lastName: 'ONeil Lecka' }, 0],
    ]) {
      const { items } = await tenant.staff.api.callRoute(
        patientRoutes.findDuplicatePatients,
        {
          body: { ...TEST_PATIENT, ...fields },
        },
      );
      expect(items, JSON.stringify(fields)).toHaveLength(expectedCount);
    }
  });

  test('audits opening a patient', async ({ server, tenant }) => {
    const patient = await createTestPatient(tenant);
    await tenant.staff.api.callRoute(patientRoutes.getPatient, {
      params: patient,
    });
    const events = await server.ownerDb
      .selectFrom('auditEvents')
      .select(['action', 'patientId'])
      .where('userId', '=', tenant.staff.userId)
      .execute();
    expect(events).toEqual([
      { action: 'patient_opened', patientId: patient.id },
    ]);
  });
});
