import type { NotificationKind } from '@sagitta/core/notifications/kinds.ts';
import type { Access } from '@sagitta/core/tenants/access.ts';
import { sql } from 'kysely';
import type { CaseRow } from '../cases/caseUpdates.ts';
import type { TenantContext } from '../infrastructure/database/contexts.ts';
import {
  createNotifications,
  type NotificationSubject,
} from './createNotifications.ts';

type LocationMember = Omit<Access, 'locationIds'> & { userId: string };

/** `selectRecipients` receives the location's active members, with the admins. Returns the number of recipients. */
async function notifyLocationMembers(
  context: TenantContext,
  locationId: string,
  kind: NotificationKind,
  subject: NotificationSubject,
  selectRecipients: (members: LocationMember[]) => LocationMember[],
): Promise<number> {
  const { db, tenantId } = context;
  const members = await db
    .selectFrom('memberships')
    .select(['userId', 'role', 'canSignReports'])
    .where((eb) => eb.and({ tenantId, active: true }))
    .where(sql<boolean>`(role = 'admin' OR ${locationId} = ANY (location_ids))`)
    .execute();
  const userIds = selectRecipients(members).map(({ userId }) => userId);
  await createNotifications(context, kind, subject, userIds);
  return userIds.length;
}

/** Alerts everyone who can claim them to the STAT and urgent ones among `cases`. */
export async function notifyOfUrgentCases(
  context: TenantContext,
  cases: Pick<CaseRow, 'id' | 'locationId' | 'priority'>[],
): Promise<void> {
  const casesByLocation = Map.groupBy(
    cases.filter(({ priority }) => priority !== 'routine'),
    ({ locationId }) => locationId,
  );
  for (const [locationId, locationCases] of casesByLocation) {
    await notifyLocationMembers(
      context,
      locationId,
      'urgent',
      locationCases.map(({ id }) => id),
      (members) => members.filter(({ canSignReports }) => canSignReports),
    );
  }
}

/** Notifies the staff of the case's location, and of a withdrawn report also the admins. Returns their number. */
export function notifyCentre(
  context: TenantContext,
  kind: NotificationKind,
  { id, locationId }: CaseRow,
): Promise<number> {
  const roles = kind === 'entered_in_error' ? ['staff', 'admin'] : ['staff'];
  return notifyLocationMembers(context, locationId, kind, id, (members) =>
    members.filter(({ role }) => roles.includes(role)),
  );
}

/** Notifies a location's staff or, if it has none, the admins. */
export async function notifyStaffOrAdmins(
  systemContext: TenantContext,
  { locationId }: { locationId: string },
  kind: NotificationKind,
  subject: NotificationSubject,
): Promise<void> {
  await notifyLocationMembers(
    systemContext,
    locationId,
    kind,
    subject,
    (members) => {
      const { staff, admin } = Object.groupBy(members, ({ role }) => role);
      return staff ?? admin ?? [];
    },
  );
}
