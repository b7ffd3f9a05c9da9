import {
  expandFrames,
  type CompactFrames,
} from '@sagitta/core/imaging/frameList.ts';
import {
  MAX_MEASUREMENTS_PER_CASE,
  type Measurement,
  type MeasurementInput,
} from '@sagitta/core/measurements/schemas.ts';
import { sql } from 'kysely';
import { requireReadableCase } from '../cases/caseQueries.ts';
import { lockCase, type CaseRow } from '../cases/caseUpdates.ts';
import type { MemberContext } from '../infrastructure/database/contexts.ts';
import {
  ApiError,
  createFieldError,
  requireRow,
} from '../infrastructure/http/ApiError.ts';
import { publishEvent } from '../infrastructure/realtime/publish.ts';
import { rooms } from '../infrastructure/realtime/rooms.ts';

type MeasurementKey = Pick<Measurement, 'caseId' | 'id'>;

export async function listMeasurements(
  context: MemberContext,
  caseId: string,
): Promise<Measurement[]> {
  const { db, tenantId, userId } = context;
  const { assigneeId } = await requireReadableCase(context, caseId);
  const rows = await db
    .selectFrom('measurements')
    .select([
      'id',
      'caseId',
      'instanceId',
      'frameNumber',
      'kind',
      'label',
      'points',
      'pixelValues',
      'voiWindow as window',
      'authorId',
      sql<boolean>`(SELECT is_own_case(${caseId}))`.as('isOwnCase'),
    ])
    .where((eb) => eb.and({ tenantId, caseId }))
    .orderBy('createdAt')
    .orderBy('id')
    .execute();
  // The assignee signs for the key images, so they can also correct an earlier reader's.
  return rows.map(({ authorId, isOwnCase, ...row }) => ({
    ...row,
    isEditable: isOwnCase && (userId === authorId || userId === assigneeId),
  }));
}

/** Returns undefined if no measurement has the id, and refuses one that isn't editable. */
function findEditable(
  measurements: Measurement[],
  id: string,
): Measurement | undefined {
  const measurement = measurements.find((item) => item.id === id);
  if (measurement?.isEditable === false) {
    throw new ApiError(
      'forbidden',
      "only its author and the case's assignee may change a measurement",
    );
  }
  return measurement;
}

async function validatePoints(
  { db, tenantId }: MemberContext,
  caseId: string,
  input: MeasurementInput,
): Promise<void> {
  const instance = await db
    .selectFrom('instances')
    .select('frames')
    .where((eb) => eb.and({ tenantId, caseId, id: input.instanceId }))
    .$castTo<{ frames: CompactFrames }>()
    .executeTakeFirst();
  const { rows, columns } = requireRow(
    expandFrames(instance?.frames ?? []).find(
      ({ frameNumber }) => frameNumber === input.frameNumber,
    ),
    'frame',
  );
  if (input.points.some(([x, y]) => x > columns || y > rows))
    throw createFieldError('points', 'invalid');
}

async function publishChange(
  context: MemberContext,
  { id: caseId, assigneeId }: CaseRow,
): Promise<void> {
  const { tenantId, userId } = context;
  const roomNames = [
    rooms.forCase(tenantId, caseId),
    rooms.forUser(tenantId, userId),
    rooms.forUser(tenantId, assigneeId ?? userId),
  ];
  await publishEvent(context, roomNames, 'measurements:updated', { caseId });
}

/** Idempotent. A measurement keeps its kind and its frame. */
export async function saveMeasurement(
  context: MemberContext,
  { caseId, id }: MeasurementKey,
  input: MeasurementInput,
): Promise<Measurement> {
  const { db, tenantId, userId, now } = context;
  const lockedCase = await lockCase(context, caseId);
  const measurements = await listMeasurements(context, caseId);
  if (
    !findEditable(measurements, id) &&
    measurements.length >= MAX_MEASUREMENTS_PER_CASE
  ) {
    throw new ApiError(
      'too_many_measurements',
      `case already has ${measurements.length} measurements`,
      {
        details: { limit: MAX_MEASUREMENTS_PER_CASE },
      },
    );
  }
  await validatePoints(context, caseId, input);

  const { instanceId, frameNumber, kind, label, points, pixelValues, window } =
    input;
  const content = {
    label,
    points: JSON.stringify(points),
    pixelValues: pixelValues && JSON.stringify(pixelValues),
    voiWindow: window && JSON.stringify(window),
  };
  const savedRow = await db
    .insertInto('measurements')
    .values({
      ...content,
      tenantId,
      id,
      caseId,
      instanceId,
      frameNumber,
      kind,
      authorId: userId,
      createdAt: now,
    })
    .onConflict((conflict) =>
      conflict
        .columns(['tenantId', 'id'])
        .doUpdateSet(content)
        .where('measurements.instanceId', '=', instanceId)
        .where('measurements.frameNumber', '=', frameNumber)
        .where('measurements.kind', '=', kind),
    )
    .returning('id')
    .executeTakeFirst();
  if (!savedRow)
    throw new ApiError(
      'id_conflict',
      `measurement ${id} has another kind or frame`,
    );
  await publishChange(context, lockedCase);
  return { ...input, id, caseId, isEditable: true };
}

/** Idempotent. */
export async function deleteMeasurement(
  context: MemberContext,
  { caseId, id }: MeasurementKey,
): Promise<void> {
  const lockedCase = await lockCase(context, caseId);
  if (!findEditable(await listMeasurements(context, caseId), id)) return;
  await context.db
    .deleteFrom('measurements')
    .where((eb) => eb.and({ tenantId: context.tenantId, id }))
    .execute();
  await publishChange(context, lockedCase);
}
