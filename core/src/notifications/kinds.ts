import type { Priority } from '../cases/schemas.ts';
import type { CaseStatus } from '../cases/status.ts';

/** These go to the admins, by e-mail too. */
export const ADMIN_ALERT_KINDS = [
  'overdue',
  'stat_awaiting_images',
  'stat_upload_stalled',
  'stat_not_started',
  'critical_escalated',
  'stat_needs_review',
  'gateway_offline',
  'gateway_stalled',
  'study_refused',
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
  'case_shared',
  'critical_result',
  'findings_changed',
  'study_needs_review',
  'study_incomplete',
  ...ADMIN_ALERT_KINDS,
] as const;
export type NotificationKind = (typeof NOTIFICATION_KINDS)[number];

export const CRITICAL_KINDS: NotificationKind[] = [
  'critical_result',
  'findings_changed',
  'critical_escalated',
];

/** A study waits without a case. Its resolution marks these as read. */
const REVIEW_KINDS: NotificationKind[] = [
  'study_needs_review',
  'stat_needs_review',
];

/** The kinds that say that a case waits, each with the statuses in which it does. */
export const WAITING_STATUSES = {
  new: ['assigned'],
  urgent: ['uploading', 'unassigned', 'assigned'],
  pending: ['assigned', 'in_progress'],
  overdue: ['unassigned', 'assigned', 'in_progress', 'preliminary'],
  study_incomplete: ['uploading'],
  stat_awaiting_images: ['uploading'],
  stat_upload_stalled: ['uploading'],
  stat_not_started: ['unassigned', 'assigned'],
} satisfies Partial<Record<NotificationKind, CaseStatus[]>>;
export type WaitingKind = keyof typeof WAITING_STATUSES;

function isWaitingKind(kind: NotificationKind): kind is WaitingKind {
  return kind in WAITING_STATUSES;
}

function isWaitingStatus(
  kind: WaitingKind,
  status: CaseStatus | null,
): boolean {
  return WAITING_STATUSES[kind].some((candidate) => candidate === status);
}

/** An unread notification, with its case as a change has just left it. */
interface ChangedCaseAlert {
  kind: NotificationKind;
  userId: string;
  status: CaseStatus;
  assigneeId: string | null;
  isAutoAllocated: boolean;
}

/** Whether the recipient has nothing left to do about the alert. */
export function isAlertObsolete(alert: ChangedCaseAlert): boolean {
  const { kind, userId, assigneeId } = alert;
  // Withheld files wait for the staff in any status.
  if (!isWaitingKind(kind) || kind === 'study_incomplete') return false;
  if (!isWaitingStatus(kind, alert.status)) return true;
  if (userId === assigneeId) return false;
  // Nobody has seen an auto-allocated case yet, so it counts as taken only once it is started.
  if (kind === 'urgent') return assigneeId !== null && !alert.isAutoAllocated;
  return kind === 'new' || kind === 'pending';
}

export interface AlertSubject {
  kind: NotificationKind;
  priority: Priority;
  caseStatus?: CaseStatus | null;
}

/** An alarm makes a sound and shows on the lock screen: a critical result, or a STAT case that waits. */
export function isAlarm({ kind, priority }: AlertSubject): boolean {
  return (
    CRITICAL_KINDS.includes(kind) ||
    (priority === 'stat' &&
      (isWaitingKind(kind) || REVIEW_KINDS.includes(kind)))
  );
}

/** False once the case has moved on, such as a STAT case that a colleague has started. */
export function isActiveAlarm(
  alert: AlertSubject & { caseStatus: CaseStatus | null },
): boolean {
  const { kind, caseStatus } = alert;
  return (
    isAlarm(alert) &&
    (!isWaitingKind(kind) || isWaitingStatus(kind, caseStatus))
  );
}
