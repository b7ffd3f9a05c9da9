import { receptionRoutes } from '@sagitta/core/reception/routes.ts';
import { reportRoutes } from '@sagitta/core/reports/routes.ts';
import { sharingRoutes } from '@sagitta/core/sharing/routes.ts';
import { buildTestStudy } from '../../../dev/dicom/buildTestStudy.ts';
import { createTestAppointment } from '../../../dev/fixtures/appointments.ts';
import { addTestAttachment } from '../../../dev/fixtures/attachments.ts';
import { createTestCase } from '../../../dev/fixtures/cases.ts';
import {
  acknowledgeTestResult,
  flagTestResult,
  sendTestMessage,
} from '../../../dev/fixtures/communication.ts';
import { createTestDoctor } from '../../../dev/fixtures/doctors.ts';
import { createTestInvoice } from '../../../dev/fixtures/invoices.ts';
import {
  createTestMeasurement,
  getFrameReference,
  seedInsight,
} from '../../../dev/fixtures/measurements.ts';
import { createTestPatient } from '../../../dev/fixtures/patients.ts';
import {
  createTestApiKey,
  forwardStudy,
} from '../../../dev/fixtures/reception.ts';
import {
  openTestDraft,
  saveTestDraft,
  signTestAddendum,
  signTestReport,
} from '../../../dev/fixtures/reports.ts';
import {
  createTestGrant,
  createTestLink,
} from '../../../dev/fixtures/sharing.ts';
import { uploadTestStudy } from '../../../dev/fixtures/studies.ts';
import {
  changeMembership,
  createTestInvitation,
  createTestTenant,
} from '../../../dev/fixtures/tenants.ts';
import { createTestUser } from '../../../dev/fixtures/users.ts';
import { createTestVisit } from '../../../dev/fixtures/visits.ts';
import {
  createWaitingCase,
  setOwnAvailability,
} from '../../../dev/fixtures/worklist.ts';

const PATIENTS = [
  [
    'Maximiliana Aleksandra',
    'Wolfeschlegelsteinhausen-Brzęczyszczykiewicz',
    '1948-11-02',
    'F',
  ],
  ['Ada', 'Lindqvist', '1961-04-23', 'F'],
  ['Omar', 'Haddad', '1957-11-05', 'M'],
  ['Li', 'Wu', '2019-02-14', 'F'],
  ['Grzegorz', 'Żółkiewski', '1983-07-30', 'M'],
  ['Siobhán', 'O’Callaghan', '1992-09-18', 'F'],
];

const HISTORY =
  'Ex-smoker with six weeks of cough and weight loss. Follow-up of a right upper lobe nodule.';

/** Fills one tenant so that no list is empty, and returns its users and the ids that the catalogue's paths name. */
export async function seedScreens(server, existingTenant?) {
  const tenant =
    existingTenant ??
    (await createTestTenant(server, {
      name: 'Meridian Teleradiology and Diagnostic Imaging Partnership',
      users: {
        otherRadiologist: {
          displayName:
            'Prof. Bartłomiej Konstantynopolitańczyk-Featherstonehaugh',
        },
      },
    }));
  const patients = await Array.fromAsync(
    PATIENTS,
    ([firstName, lastName, birthDate, sex], index) =>
      createTestPatient(tenant, {
        firstName,
        lastName,
        birthDate,
        sex,
        mrn: `NG-00010${index}`,
      }),
  );
  const [patient] = patients;
  const buildStudy = (attributes?, patientFields?) =>
    buildTestStudy({
      attributes,
      patient: { ...patient, patientId: patient.mrn, ...patientFields },
    });
  const invitee = await createTestUser(server, { displayName: 'Nora Quinn' });
  await createTestInvitation(tenant, { email: invitee.email });
  const newcomer = await createTestUser(server, {
    hasAcceptedDisclaimer: false,
  });
  const ids = {
    patientId: patient.id,
    ...(await seedRecords(server, tenant, patients)),
    ...(await seedWorklist(server, tenant, patients)),
    ...(await seedOpenCase(server, tenant, patient, buildStudy())),
    ...(await seedFinalCase(
      tenant,
      patient,
      buildStudy({ StudyDate: '20190305' }),
    )),
    ...(await seedAdministration(
      tenant,
      buildStudy({}, { birthDate: '1948-02-11' }),
    )),
  };
  await setOwnAvailability(tenant.radiologist, true);
  return { ...tenant, invitee, newcomer, ids, buildStudy };
}

async function seedRecords(server, tenant, patients) {
  const now = server.clock.now().toISOString();
  const doctors = [
    await createTestDoctor(tenant, {
      name: 'Dr Anastasia Papadimitriou-Montgomery of Northgate',
    }),
    await createTestDoctor(tenant),
  ];
  const [ids] = await Array.fromAsync(patients, async (patient, index) => {
    const parties = { patientId: patient.id, doctorId: doctors[index % 2].id };
    const appointment = await createTestAppointment(tenant, {
      ...parties,
      start: `${now.slice(0, 10)}T${10 + index}:00:00Z`,
      status: index === 2 ? 'cancelled' : 'booked',
    });
    const visit = await createTestVisit(tenant, { ...parties, date: now });
    const invoice = await createTestInvoice(tenant, {
      visitId: visit.id,
      status: index % 3 === 1 ? 'draft' : 'issued',
    });
    return {
      doctorId: parties.doctorId,
      appointmentId: appointment.id,
      visitId: visit.id,
      invoiceId: invoice.id,
    };
  });
  const order = await createTestCase(tenant, {
    patientId: patients[0].id,
    visitId: ids.visitId,
  });
  return { ...ids, orderId: order.id };
}

/** Leaves a critical result that awaits `otherStaff`. */
async function seedWorklist(server, tenant, patients) {
  const [startedCaseId] = await Array.fromAsync(patients, ({ id }, index) =>
    createWaitingCase(
      server,
      tenant,
      { patientId: id, priority: ['routine', 'stat', 'urgent'][index % 3] },
      20 * index,
    ),
  );
  await openTestDraft(tenant.radiologist, startedCaseId);
  const criticalCaseId = await createWaitingCase(server, tenant, {
    locationId: tenant.otherLocation.id,
  });
  await signTestReport(tenant.otherRadiologist, criticalCaseId, {
    status: 'preliminary',
  });
  await flagTestResult(tenant.otherRadiologist, criticalCaseId);
  await createTestGrant(tenant.admin, criticalCaseId, tenant.radiologist);
  return { startedCaseId, criticalCaseId };
}

async function seedOpenCase(server, tenant, patient, { files }) {
  const { radiologist, staff, tenantId } = tenant;
  const { id: caseId } = await uploadTestStudy(tenant, files, {
    patientId: patient.id,
    priority: 'urgent',
    history: HISTORY,
  });
  const frame = await getFrameReference(radiologist.api, caseId);
  const finding = {
    ...frame,
    text: 'Nodule in the right upper lobe.',
    box: [0.3, 0.3, 0.2, 0.2],
    confidence: 0.87,
  };
  await seedInsight(server, { tenantId, caseId, findings: [finding] });
  await saveTestDraft(radiologist, caseId);
  await createTestMeasurement(radiologist.api, caseId, frame);
  await addTestAttachment(staff.api, caseId);
  await sendTestMessage(radiologist, caseId);
  await sendTestMessage(staff, caseId, `Yes, from March 2019. ${HISTORY}`);
  return { caseId };
}

async function seedFinalCase(tenant, patient, { files }) {
  const { admin, radiologist, otherRadiologist, staff } = tenant;
  const { id } = await uploadTestStudy(tenant, files, {
    patientId: patient.id,
  });
  await signTestReport(radiologist, id);
  await signTestAddendum(radiologist, id);
  const result = await flagTestResult(radiologist, id);
  await acknowledgeTestResult(staff, result.id);
  await createTestGrant(admin, id, otherRadiologist);
  const link = await createTestLink(staff, id, { includeReport: true });
  const pinLink = await createTestLink(staff, id, { hasPin: true });
  const revokedLink = await createTestLink(staff, id);
  await admin.api.callRoute(sharingRoutes.revokeShareLink, {
    params: revokedLink,
  });
  return {
    finalCaseId: id,
    linkToken: link.token,
    pinLinkToken: pinLink.token,
    revokedLinkToken: revokedLink.token,
  };
}

async function seedAdministration(tenant, mismatchedStudy) {
  const { admin, location, otherRadiologist } = tenant;
  await admin.api.callRoute(receptionRoutes.updateReceiver, {
    params: location,
    body: {
      aeTitle: 'SAGITTA',
      port: 4242,
      scanners: [{ aeTitle: 'CT_ROOM_1', host: '192.0.2.21' }],
    },
  });
  await forwardStudy(await createTestApiKey(tenant), mismatchedStudy);
  const reviews = await admin.api.callRoute(receptionRoutes.listStudyReviews);
  const templates = await admin.api.callRoute(reportRoutes.listTemplates);
  const membership = await changeMembership(admin, otherRadiologist, {
    role: 'radiologist',
  });
  return {
    locationId: location.id,
    membershipId: membership.id,
    studyReviewId: reviews.items[0].id,
    templateId: templates.items[0].id,
  };
}
