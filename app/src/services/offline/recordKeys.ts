import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex, utf8ToBytes } from '@noble/hashes/utils.js';
import type { RouteDefinition } from '@sagitta/core/api/defineRoute.ts';
import { caseRoutes } from '@sagitta/core/cases/routes.ts';
import { criticalResultRoutes } from '@sagitta/core/criticalResults/routes.ts';
import { dashboardRoutes } from '@sagitta/core/dashboard/routes.ts';
import { insightRoutes } from '@sagitta/core/insights/routes.ts';
import { messageRoutes } from '@sagitta/core/messages/routes.ts';
import { reportRoutes } from '@sagitta/core/reports/routes.ts';
import { tenantRoutes } from '@sagitta/core/tenants/routes.ts';
import { worklistRoutes } from '@sagitta/core/worklist/routes.ts';
import { hashKey, type QueryKey } from '@tanstack/react-query';

/** The app can't open without this record, which belongs to no tenant. */
export const MEMBERSHIPS_KEY = 'memberships';

const LIST_ROUTES = [
  worklistRoutes.searchCases,
  dashboardRoutes.getDashboard,
  tenantRoutes.listLocations,
];
const CASE_ROUTES = [
  caseRoutes.getCase,
  caseRoutes.listPriorCases,
  reportRoutes.getSignedReport,
  insightRoutes.getInsight,
  messageRoutes.listMessages,
  criticalResultRoutes.listCriticalResults,
];

/** See buildQueryKey. */
type ApiQueryKey = [
  tenantId: string | null,
  method: string,
  path: string,
  input?: { params?: { id: string }; body?: { query?: string } },
];

export interface RecordAddress {
  key: string;
  /** The prefixes of the keys that a `not_found` for this record makes obsolete. */
  dependentPrefixes: string[];
}

/** Returns null for a query that isn't kept for offline use, such as one with search text. */
export function getRecordAddress(queryKey: QueryKey): RecordAddress | null {
  const [tenantId, method, path, input] = queryKey as ApiQueryKey;
  const isRoute = (route: RouteDefinition): boolean =>
    route.method === method && route.path === path;
  if (isRoute(tenantRoutes.listOwnMemberships))
    return { key: MEMBERSHIPS_KEY, dependentPrefixes: [] };

  const isList = LIST_ROUTES.some(isRoute) && !input?.body?.query;
  if (!isList && !CASE_ROUTES.some(isRoute)) return null;
  const listPrefix = `${tenantId}.lists.`;
  const prefix = isList ? listPrefix : `${tenantId}.${input?.params?.id}.`;
  const digest = bytesToHex(sha256(utf8ToBytes(hashKey(queryKey))));
  return { key: prefix + digest, dependentPrefixes: [prefix, listPrefix] };
}
