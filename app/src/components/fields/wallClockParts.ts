import type { WallClock } from '@sagitta/core/time/zonedTime.ts';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Clock from 'lucide-react-native/icons/clock';
import type { FieldProps } from './Field.tsx';

export interface WallClockFieldProps extends FieldProps {
  part: keyof WallClock;
  /** `YYYY-MM-DD` or `HH:mm`; empty while it is incomplete. */
  value: string;
  onChange: (value: string) => void;
}

export const PART_ICONS = { date: CalendarDays, time: Clock };
