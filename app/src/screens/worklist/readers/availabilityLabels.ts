import type { Availability } from '@sagitta/core/allocation/schemas.ts';
import i18next from 'i18next';
import type { LucideIcon } from 'lucide-react-native';
import Moon from 'lucide-react-native/icons/moon';
import UserCheck from 'lucide-react-native/icons/user-check';
import {
  formatDate,
  formatDateTime,
  formatTime,
} from '../../../utils/dateFormats.ts';

export function formatAvailability({
  isAvailable,
  offDutyAt,
}: Availability): string {
  if (!isAvailable) return i18next.t('availability.offDuty');
  if (offDutyAt === null) return i18next.t('availability.onDuty');
  const isToday =
    formatDate(offDutyAt) === formatDate(new Date().toISOString());
  return i18next.t('availability.onDutyUntil', {
    time: isToday ? formatTime(offDutyAt) : formatDateTime(offDutyAt),
  });
}

export function getAvailabilityIcon({ isAvailable }: Availability): LucideIcon {
  return isAvailable ? UserCheck : Moon;
}
