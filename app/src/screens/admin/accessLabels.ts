import type { Access } from '@sagitta/core/tenants/access.ts';
import type { Role } from '@sagitta/core/tenants/permissions.ts';
import type { Location } from '@sagitta/core/tenants/schemas.ts';
import i18next from 'i18next';
import type { LucideIcon } from 'lucide-react-native';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import ScanEye from 'lucide-react-native/icons/scan-eye';
import ShieldCheck from 'lucide-react-native/icons/shield-check';

export const ROLE_ICONS: Record<Role, LucideIcon> = {
  admin: ShieldCheck,
  radiologist: ScanEye,
  staff: ClipboardList,
};

export function formatRole({ role, canSignReports }: Access): string {
  return i18next.t(
    role === 'admin' && canSignReports
      ? 'admin.team.signingAdmin'
      : `roles.${role}`,
  );
}

export function formatLocations(
  { role, locationIds }: Access,
  locations: Location[],
): string {
  if (role === 'admin') return i18next.t('admin.team.allLocations');
  if (locationIds.length === 0) return i18next.t('admin.team.assignedOnly');
  const ids = new Set(locationIds);
  return locations
    .filter(({ id }) => ids.has(id))
    .map(({ name }) => name)
    .join(', ');
}
