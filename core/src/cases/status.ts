export const CASE_STATUSES = [
  'uploading',
  'unassigned',
  'assigned',
  'in_progress',
  'preliminary',
  'final',
  'cancelled',
] as const;
export type CaseStatus = (typeof CASE_STATUSES)[number];

const NEXT_STATUSES: Record<CaseStatus, readonly CaseStatus[]> = {
  uploading: ['unassigned', 'cancelled'],
  unassigned: ['assigned', 'cancelled'],
  assigned: ['unassigned', 'assigned', 'in_progress', 'cancelled'],
  in_progress: ['unassigned', 'assigned', 'preliminary', 'final', 'cancelled'],
  preliminary: ['preliminary', 'final', 'cancelled'],
  final: [],
  cancelled: [],
};

export function canTransitionCase(from: CaseStatus, to: CaseStatus): boolean {
  return NEXT_STATUSES[from].includes(to);
}

export function isCaseOpen(status: CaseStatus): boolean {
  return NEXT_STATUSES[status].length > 0;
}

/** A signed report stays with the patient whom it names. */
export function isCaseMovable(status: CaseStatus): boolean {
  return isCaseOpen(status) && status !== 'preliminary';
}

/** Whether the case has never been on the worklist to be read. Files or messages also prevent a deletion. */
export function isCaseDeletable(caseState: {
  uploadedAt: string | null;
}): boolean {
  return caseState.uploadedAt === null;
}

export const OPEN_CASE_STATUSES = CASE_STATUSES.filter(isCaseOpen);

export function isCaseSigned(status: CaseStatus): boolean {
  return status === 'preliminary' || status === 'final';
}

/** Whether the case's assignee can change. */
export function isCaseAssignable(status: CaseStatus): boolean {
  return isCaseOpen(status) && status !== 'uploading';
}

export const CLAIMABLE_CASE_STATUSES: CaseStatus[] = [
  'unassigned',
  'preliminary',
];

/** A preliminary case whose assignee left has no assignee, and keeps its status when claimed. */
export function isCaseClaimable(caseState: {
  status: CaseStatus;
  assigneeId: string | null;
}): boolean {
  return (
    caseState.assigneeId === null &&
    CLAIMABLE_CASE_STATUSES.includes(caseState.status)
  );
}
