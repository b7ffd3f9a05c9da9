import type { CaseOrder } from '@sagitta/core/cases/schemas.ts';
import {
  patientSummarySchema,
  type PatientSummary,
} from '@sagitta/core/patients/schemas.ts';
import { serializeBlocks } from '@sagitta/core/reports/document/serializeBlocks.ts';
import { reportRoutes } from '@sagitta/core/reports/routes.ts';
import {
  rankTemplates,
  renderTemplate,
} from '@sagitta/core/reports/templates.ts';
import { MINUTES_PER_DAY } from '@sagitta/core/time/durations.ts';
import { addMinutes } from '@sagitta/core/time/zonedTime.ts';
import { setCaseColumns } from '../fixtures/cases.ts';
import { createTestPatient } from '../fixtures/patients.ts';
import { createRandom } from '../phantoms/createRandom.ts';
import { backdateClock, type Demo } from './Demo.ts';

const PERIOD_MINUTES = 14 * MINUTES_PER_DAY;
const FIRST_NAMES = ['Alicja', 'Daniel', 'Emma', 'Filip', 'Hana', 'Omar'];
const LAST_NAMES = ['Bauer', 'Costa', 'Haddad', 'Lis', 'Mazur', 'Reid', 'Sato'];

type Order = Pick<CaseOrder, 'modality' | 'bodyPart' | 'priority' | 'history'>;

const ORDERS: Order[] = [
  {
    modality: 'CT',
    bodyPart: 'Head',
    priority: 'stat',
    history: 'Head injury with a brief loss of consciousness.',
  },
  {
    modality: 'CT',
    bodyPart: 'Chest',
    priority: 'urgent',
    history: 'Chest pain after a fall.',
  },
  {
    modality: 'DX',
    bodyPart: 'Chest',
    priority: 'routine',
    history: 'Preoperative assessment.',
  },
];

const MAX_TURNAROUND_MINUTES = { stat: 35, urgent: 270, routine: 420 };

interface FinishedCase {
  order: Order;
  patient: PatientSummary;
  locationId: string;
  readerName: 'radiologist' | 'otherRadiologist';
  bodyHtml: string;
  uploadedAt: string;
  signedAt: string;
}

/** A fortnight of signed cases for the dashboard's charts. They have no images and bypass the API, for speed. */
export async function seedFinishedCases(demo: Demo): Promise<void> {
  const { server, tenant } = demo;
  const getRandom = createRandom('finished cases');
  const { items: templates } = await tenant.radiologist.api.callRoute(
    reportRoutes.listTemplates,
  );
  backdateClock(server, 2 * PERIOD_MINUTES);
  for (let index = 0; index < FIRST_NAMES.length * LAST_NAMES.length; index++) {
    const isOther = getRandom() < 0.4;
    const location = isOther ? tenant.otherLocation : tenant.location;
    const patient = await createTestPatient(tenant, {
      locationId: location.id,
      mrn: `${location.mrnPrefix}0000${10 + index}`,
      firstName: FIRST_NAMES[index % FIRST_NAMES.length],
      lastName: LAST_NAMES[index % LAST_NAMES.length],
      birthDate: `${1950 + index}-0${1 + (index % 9)}-${10 + (index % 17)}`,
      sex: index % 2 === 0 ? 'F' : 'M',
    });
    for (const order of ORDERS) {
      const { template } = rankTemplates(templates, order)[0]!;
      const signedAt = addMinutes(Date.now(), -getRandom() * PERIOD_MINUTES);
      const turnaroundMinutes =
        MAX_TURNAROUND_MINUTES[order.priority] * (0.25 + 0.75 * getRandom());
      await insertFinishedCase(demo, {
        order,
        patient,
        locationId: location.id,
        readerName: isOther ? 'otherRadiologist' : 'radiologist',
        bodyHtml: serializeBlocks(renderTemplate(template.sections, order)),
        uploadedAt: addMinutes(signedAt, -turnaroundMinutes),
        signedAt,
      });
    }
  }
}

async function insertFinishedCase(
  { server, tenant }: Demo,
  {
    order,
    patient,
    locationId,
    readerName,
    bodyHtml,
    uploadedAt,
    signedAt,
  }: FinishedCase,
): Promise<void> {
  const { ownerDb } = server;
  const { tenantId } = tenant;
  const authorId = tenant[readerName].userId;
  const { id: caseId } = await ownerDb
    .insertInto('cases')
    .values({
      ...order,
      tenantId,
      locationId,
      patientId: patient.id,
      createdAt: uploadedAt,
      status: 'final',
    })
    .returning('id')
    .executeTakeFirstOrThrow();
  // An update of uploadedAt also sets dueAt.
  await setCaseColumns(server, caseId, {
    uploadedAt,
    assigneeId: authorId,
    assignedAt: uploadedAt,
    finalizedAt: signedAt,
  });
  const signature = {
    tenantId,
    caseId,
    authorId,
    bodyHtml,
    signedAt,
    status: 'final',
    version: 1,
    draftRevision: 1,
  } as const;
  const { id: reportId } = await ownerDb
    .insertInto('reports')
    .values({ ...signature, updatedAt: signedAt })
    .returning('id')
    .executeTakeFirstOrThrow();
  await ownerDb
    .insertInto('reportVersions')
    .values({
      ...signature,
      reportId,
      signerName: ownerDb
        .selectFrom('users')
        .select('displayName')
        .where('id', '=', authorId),
      patient: JSON.stringify(patientSummarySchema.parse(patient)),
      keyImages: '[]',
      studyRevision: 1,
    })
    .execute();
}
