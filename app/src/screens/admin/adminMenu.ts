import type { ParseKeys } from 'i18next';
import type { LucideIcon } from 'lucide-react-native';
import Building from 'lucide-react-native/icons/building';
import FileText from 'lucide-react-native/icons/file-text';
import Link from 'lucide-react-native/icons/link';
import ScanLine from 'lucide-react-native/icons/scan-line';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import Stethoscope from 'lucide-react-native/icons/stethoscope';
import UserCheck from 'lucide-react-native/icons/user-check';
import Users from 'lucide-react-native/icons/users';
import type { StackParamList } from '../../navigation/types.ts';

interface AdminMenuItem {
  screen: keyof StackParamList;
  icon: LucideIcon;
  title: ParseKeys;
  description: ParseKeys;
}

export const ADMIN_MENU = [
  {
    screen: 'Team',
    icon: Users,
    title: 'admin.team.title',
    description: 'admin.team.description',
  },
  {
    screen: 'Readers',
    icon: UserCheck,
    title: 'readers.title',
    description: 'readers.description',
  },
  {
    screen: 'Locations',
    icon: Building,
    title: 'admin.locations.title',
    description: 'admin.locations.description',
  },
  {
    screen: 'Reception',
    icon: ScanLine,
    title: 'reception.title',
    description: 'reception.description',
  },
  {
    screen: 'Templates',
    icon: FileText,
    title: 'templates.title',
    description: 'templates.description',
  },
  {
    screen: 'Doctors',
    icon: Stethoscope,
    title: 'doctors.title',
    description: 'doctors.description',
  },
  {
    screen: 'TenantSettings',
    icon: SlidersHorizontal,
    title: 'admin.settings.title',
    description: 'admin.settings.description',
  },
  {
    screen: 'ActiveLinks',
    icon: Link,
    title: 'sharing.links.title',
    description: 'sharing.links.description',
  },
  {
    screen: 'AuditLog',
    icon: ScrollText,
    title: 'audit.title',
    description: 'audit.description',
  },
] as const satisfies AdminMenuItem[];
