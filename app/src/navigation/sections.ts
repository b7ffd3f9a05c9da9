import { useNavigation } from '@react-navigation/native';
import type { Role } from '@sagitta/core/tenants/permissions.ts';
import type { LucideIcon } from 'lucide-react-native';
import Bell from 'lucide-react-native/icons/bell';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Inbox from 'lucide-react-native/icons/inbox';
import LayoutDashboard from 'lucide-react-native/icons/layout-dashboard';
import ListChecks from 'lucide-react-native/icons/list-checks';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import Settings from 'lucide-react-native/icons/settings';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Stethoscope from 'lucide-react-native/icons/stethoscope';
import Users from 'lucide-react-native/icons/users';
import { createContext, use } from 'react';
import { useMember } from '../store/memberContext.ts';
import { useIsDesktop } from '../utils/useLayout.ts';
import type { SectionName } from './types.ts';

/** In menu order. */
export const SECTION_ICONS: Record<SectionName, LucideIcon> = {
  Dashboard: LayoutDashboard,
  Worklist: ListChecks,
  Notifications: Bell,
  SharedCases: Inbox,
  Patients: Users,
  Appointments: CalendarDays,
  Visits: Stethoscope,
  Billing: ReceiptText,
  Admin: ShieldCheck,
  Settings,
  More: Ellipsis,
};

const PHONE_TABS: Record<Role, SectionName[]> = {
  admin: ['Dashboard', 'Worklist', 'Notifications', 'Admin', 'More'],
  radiologist: ['Dashboard', 'Worklist', 'Notifications', 'Patients', 'More'],
  staff: ['Dashboard', 'Worklist', 'Patients', 'Appointments', 'More'],
};

/** The sections that the member has permission for. */
export const PermittedSectionsContext = createContext<SectionName[]>([]);

/** `primary` is in the tab bar or side rail, and `overflow` under More. */
export function useSections(): Record<'primary' | 'overflow', SectionName[]> {
  const sections = use(PermittedSectionsContext);
  const tabs = PHONE_TABS[useMember().role];
  if (useIsDesktop()) {
    return {
      primary: sections.filter((name) => name !== 'More'),
      overflow: [],
    };
  }
  return {
    primary: sections.filter((name) => tabs.includes(name)),
    overflow: sections.filter((name) => !tabs.includes(name)),
  };
}

/** Returns a function that shows a section, closing the screens above it. */
export function useOpenSection(): (name: SectionName) => void {
  const navigation = useNavigation();
  return (screen) => navigation.navigate('Sections', { screen }, { pop: true });
}
