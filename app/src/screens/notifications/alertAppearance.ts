import {
  isAlarm,
  type AlertSubject,
  type NotificationKind,
} from '@sagitta/core/notifications/kinds.ts';
import type { LucideIcon } from 'lucide-react-native';
import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import FileCheck from 'lucide-react-native/icons/file-check';
import FileClock from 'lucide-react-native/icons/file-clock';
import FilePlus from 'lucide-react-native/icons/file-plus';
import FileX from 'lucide-react-native/icons/file-x';
import Hourglass from 'lucide-react-native/icons/hourglass';
import ImageOff from 'lucide-react-native/icons/image-off';
import ImagePlus from 'lucide-react-native/icons/image-plus';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Router from 'lucide-react-native/icons/router';
import Share from 'lucide-react-native/icons/share-2';
import Siren from 'lucide-react-native/icons/siren';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import UserCheck from 'lucide-react-native/icons/user-check';
import UserSearch from 'lucide-react-native/icons/user-round-search';
import { PRIORITY_TONES } from '../../components/cases/CaseChips.tsx';
import type { Tone } from '../../constants/colors.ts';

export const ALERT_ICONS: Record<NotificationKind, LucideIcon> = {
  new: UserCheck,
  urgent: Siren,
  pending: Hourglass,
  images_added: ImagePlus,
  preliminary_signed: FileClock,
  final_signed: FileCheck,
  addendum_signed: FilePlus,
  entered_in_error: FileX,
  message: MessageCircle,
  case_shared: Share,
  critical_result: TriangleAlert,
  findings_changed: TriangleAlert,
  critical_escalated: TriangleAlert,
  overdue: AlarmClock,
  stat_awaiting_images: ImageOff,
  stat_upload_stalled: CloudOff,
  stat_not_started: Siren,
  study_needs_review: UserSearch,
  study_incomplete: ImageOff,
  stat_needs_review: Siren,
  gateway_offline: Router,
  gateway_stalled: Router,
  study_refused: ImageOff,
};

/** These keep studies from being read, whatever their priority. */
const KIND_TONES: Partial<Record<NotificationKind, Tone>> = {
  study_needs_review: 'warning',
  study_incomplete: 'warning',
  gateway_offline: 'error',
  gateway_stalled: 'error',
  study_refused: 'error',
};

export function getAlertTone(alert: AlertSubject & { read?: boolean }): Tone {
  if (alert.read) return 'neutral';
  return isAlarm(alert)
    ? 'error'
    : (KIND_TONES[alert.kind] ?? PRIORITY_TONES[alert.priority]);
}
