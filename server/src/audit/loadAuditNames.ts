import type { PatientSummary } from '@sagitta/core/patients/schemas.ts';
import { sql, type RawBuilder } from 'kysely';
import type { TenantContext } from '../infrastructure/database/contexts.ts';
import { patientSummaryColumn } from '../patients/patientSummaryColumn.ts';

type EventIds = Record<
  'userId' | 'patientId' | 'entityId' | 'caseId',
  string | null
>;
type MapById<Value> = Map<string | null, Value>;

export interface AuditNames {
  users: MapById<{ displayName: string; email: string }>;
  patients: MapById<PatientSummary>;
  /** Includes every location, because a change of access can name any. */
  entities: MapById<string>;
}

/** Loads what the ids of one page of events refer to. */
export async function loadAuditNames(
  { db, tenantId }: TenantContext,
  events: EventIds[],
): Promise<AuditNames> {
  const listIds = (key: keyof EventIds): string[] => [
    ...new Set(events.flatMap((row) => row[key] ?? [])),
  ];
  const isReferencedBy = (...keys: (keyof EventIds)[]): RawBuilder<boolean> =>
    sql`id = ANY (${keys.flatMap(listIds)}::uuid[])`;
  const users = await db
    .selectFrom('users')
    .select(['id', 'displayName', 'email'])
    .where(isReferencedBy('userId', 'entityId'))
    .execute();
  const patients = await db
    .selectFrom('patients')
    .select(patientSummaryColumn)
    .where('tenantId', '=', tenantId)
    .where(isReferencedBy('patientId'))
    .unionAll(
      db
        .selectFrom('patientTombstones')
        .select(sql<PatientSummary>`patient::json`.as('patient'))
        .where('tenantId', '=', tenantId)
        .where(
          sql<boolean>`patient_id = ANY (${listIds('patientId')}::uuid[])`,
        ),
    )
    .execute();
  const isEntity = sql`tenant_id = ${tenantId} AND ${isReferencedBy('entityId', 'caseId')}`;
  const { rows: entities } = await sql<{ id: string; name: string }>`
    SELECT id, name FROM locations WHERE tenant_id = ${tenantId}
    UNION ALL SELECT id, name FROM doctors WHERE ${isEntity}
    UNION ALL SELECT id, concat_ws(' · ', modality || ' ' || body_part, nullif(accession_number, ''))
      FROM cases WHERE ${isEntity}`.execute(db);
  return {
    users: new Map(users.map((user) => [user.id, user])),
    patients: new Map(patients.map(({ patient }) => [patient.id, patient])),
    entities: new Map([
      ...users.map(({ id, displayName }) => [id, displayName] as const),
      ...entities.map(({ id, name }) => [id, name] as const),
    ]),
  };
}
