import type { WallClock } from '@sagitta/core/time/zonedTime.ts';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Clock from 'lucide-react-native/icons/clock';
import { formatTime } from '../../utils/dateFormats.ts';
import type { FieldProps } from './Field.tsx';

export interface WallClockFieldProps extends FieldProps {
  part: keyof WallClock;
  /** `YYYY-MM-DD` or `HH:mm`; the typed text while it is incomplete. */
  value: string;
  onChange: (value: string) => void;
}

export const PART_ICONS = { date: CalendarDays, time: Clock };

export function convertTimeToTimestamp(time: string): string {
  return `2000-01-01T${time}:00Z`;
}

export function formatTimeOfDay(time: string): string {
  return formatTime(convertTimeToTimestamp(time), 'UTC');
}
