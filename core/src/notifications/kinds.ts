import type { Priority } from '../cases/schemas.ts';

/** These go to the admins, by e-mail too. */
export const ADMIN_ALERT_KINDS = [
  'overdue',
  'stat_upload_stalled',
  'stat_not_started',
  'critical_escalated',
] as const;
export type AdminAlertKind = (typeof ADMIN_ALERT_KINDS)[number];

export const NOTIFICATION_KINDS = [
  'new',
  'urgent',
  'pending',
  'images_added',
  'preliminary_signed',
  'final_signed',
  'addendum_signed',
  'entered_in_error',
  'message',
  'critical_result',
  'findings_changed',
  ...ADMIN_ALERT_KINDS,
] as const;
export type NotificationKind = (typeof NOTIFICATION_KINDS)[number];

const CRITICAL_KINDS: NotificationKind[] = [
  'critical_result',
  'findings_changed',
  'critical_escalated',
];
const WAITING_CASE_KINDS: NotificationKind[] = [
  'new',
  'urgent',
  'pending',
  'overdue',
  'stat_upload_stalled',
  'stat_not_started',
];

/** An alarm makes a sound and shows on the lock screen: a critical result, or a STAT case that waits. */
export function isAlarm(kind: NotificationKind, priority: Priority): boolean {
  return (
    CRITICAL_KINDS.includes(kind) ||
    (priority === 'stat' && WAITING_CASE_KINDS.includes(kind))
  );
}
