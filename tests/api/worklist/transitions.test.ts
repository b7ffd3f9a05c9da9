import {
  canTransitionCase,
  CASE_STATUSES,
} from '@sagitta/core/cases/status.ts';
import { reportRoutes } from '@sagitta/core/reports/routes.ts';
import { createTestCase, setCaseColumns } from '../../../dev/fixtures/cases.ts';
import { signTestReport } from '../../../dev/fixtures/reports.ts';
import { assignTestCases } from '../../../dev/fixtures/worklist.ts';
import { expect, test } from '../../support/apiTest.ts';
import { callCaseRoute } from './caseRequests.ts';

const ACTIONS = {
  claim: ({ radiologist }, id) => callCaseRoute(radiologist, 'claimCase', id),
  assign: (tenant, id) =>
    assignTestCases(tenant, [id], tenant.otherRadiologist),
  release: ({ radiologist }, id) =>
    callCaseRoute(radiologist, 'releaseCase', id, { reason: 'Busy' }),
  start: ({ radiologist }, id) =>
    radiologist.api.callRoute(reportRoutes.openDraft, { params: { id } }),
  signPreliminary: ({ radiologist }, id) =>
    signTestReport(radiologist, id, { status: 'preliminary' }),
  signFinal: ({ radiologist }, id) => signTestReport(radiologist, id),
  cancel: ({ admin }, id) =>
    callCaseRoute(admin, 'cancelCase', id, { reason: 'Duplicate' }),
};

// Signing claims and starts the case first.
const CLOSING_RESULTS = {
  signPreliminary: 'preliminary',
  signFinal: 'final',
  cancel: 'cancelled',
};

/** The status after each accepted action. Every other action is refused. */
const EXPECTED_RESULTS = {
  uploading: { cancel: 'cancelled' },
  unassigned: {
    ...CLOSING_RESULTS,
    claim: 'assigned',
    assign: 'assigned',
    release: 'unassigned',
  },
  assigned: {
    ...CLOSING_RESULTS,
    claim: 'assigned',
    assign: 'assigned',
    release: 'unassigned',
    start: 'in_progress',
  },
  in_progress: {
    ...CLOSING_RESULTS,
    claim: 'in_progress',
    assign: 'assigned',
    release: 'unassigned',
    start: 'in_progress',
  },
  preliminary: {
    ...CLOSING_RESULTS,
    claim: 'preliminary',
    assign: 'preliminary',
    release: 'preliminary',
    start: 'preliminary',
  },
  final: { claim: 'final' },
  cancelled: { claim: 'cancelled' },
};

test.for(CASE_STATUSES)(
  'accepts only the allowed actions in status %s',
  async (status, { server, tenant }) => {
    const hasAssignee = status !== 'uploading' && status !== 'unassigned';
    for (const [actionName, runAction] of Object.entries(ACTIONS)) {
      const { id } = await createTestCase(tenant);
      await setCaseColumns(server, id, {
        status,
        assigneeId: hasAssignee ? tenant.radiologist.userId : null,
      });
      const expectedStatus = EXPECTED_RESULTS[status][actionName];
      const httpStatus = await runAction(tenant, id).then(
        () => 200,
        (error) => error.status,
      );
      expect(httpStatus, actionName).toBeOneOf(
        expectedStatus ? [200] : [403, 409],
      );
      expect(
        await callCaseRoute(tenant.admin, 'getCase', id),
        actionName,
      ).toMatchObject({ status: expectedStatus ?? status });
    }
  },
);

test('allows no other change of status', () => {
  const changes = CASE_STATUSES.map((from) => [
    from,
    CASE_STATUSES.filter((to) => to !== from && canTransitionCase(from, to)),
  ]);
  expect(Object.fromEntries(changes)).toEqual({
    uploading: ['unassigned', 'cancelled'],
    unassigned: ['assigned', 'cancelled'],
    assigned: ['unassigned', 'in_progress', 'cancelled'],
    in_progress: [
      'unassigned',
      'assigned',
      'preliminary',
      'final',
      'cancelled',
    ],
    preliminary: ['final', 'cancelled'],
    final: [],
    cancelled: [],
  });
});
