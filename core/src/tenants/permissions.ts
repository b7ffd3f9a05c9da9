export const ROLES = ['admin', 'radiologist', 'staff'] as const;
export type Role = (typeof ROLES)[number];

export interface PermissionSubject {
  role: Role;
  canSignReports: boolean;
}

type PermissionRule = (subject: PermissionSubject) => boolean;

const isMember: PermissionRule = () => true;
const isAdmin: PermissionRule = ({ role }) => role === 'admin';
const isAdminOrStaff: PermissionRule = ({ role }) => role !== 'radiologist';
const isAdminOrRadiologist: PermissionRule = ({ role }) => role !== 'staff';
const isSigner: PermissionRule = ({ canSignReports }) => canSignReports;

/** What a member may do. Which rows they may do it to is decided by row policies. */
const PERMISSION_RULES = {
  'tenant:read': isMember,
  'tenant:manage': isAdmin,
  'audit:read': isAdmin,
  'records:read': isMember,
  'records:write': isAdminOrStaff,
  'patients:link': isAdmin,
  'patients:merge': isAdmin,
  'doctors:manage': isAdmin,
  'billing:manage': isAdminOrStaff,
  'cases:read': isMember,
  'cases:share': isMember,
  'cases:write': isAdminOrStaff,
  'cases:manage': isAdmin,
  'cases:claim': isSigner,
  'criticalResults:flag': isSigner,
  'criticalResults:acknowledge': isAdminOrStaff,
  'cases:release': isAdminOrRadiologist,
  'insights:read': isAdminOrRadiologist,
  'measurements:read': isAdminOrRadiologist,
  'measurements:write': isSigner,
  'reports:write': isSigner,
  'templates:read': isAdminOrRadiologist,
  'templates:manage': isAdmin,
} satisfies Record<string, PermissionRule>;

export type Permission = keyof typeof PERMISSION_RULES;

export function hasPermission(
  subject: PermissionSubject,
  permission: Permission,
): boolean {
  return PERMISSION_RULES[permission](subject);
}
