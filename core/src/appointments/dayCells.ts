import { MINUTE_MS } from '../time/durations.ts';
import {
  isAppointmentActive,
  MIN_DURATION_MINUTES,
  type Appointment,
} from './schemas.ts';
import { getSlotEnd } from './slots.ts';

/** In ms since the epoch. `end` is exclusive. */
export interface TimeRange {
  start: number;
  end: number;
}

/** A part of one doctor's day. Without `appointments` it is free. */
export interface DayCell extends TimeRange {
  appointments: Appointment[];
}

export function isOverlapping(a: TimeRange, b: TimeRange): boolean {
  return a.start < b.end && b.start < a.end;
}

/** One cell per appointment, in order, cut off at the ends of `day`. */
function clipAppointments(
  appointments: Appointment[],
  day: TimeRange,
): DayCell[] {
  return appointments
    .map((appointment) => ({
      appointments: [appointment],
      start: Math.max(Date.parse(appointment.start), day.start),
      end: Math.min(Date.parse(getSlotEnd(appointment)), day.end),
    }))
    .filter(({ start, end }) => start < end)
    .sort((a, b) => a.start - b.start);
}

/** Cuts `gap` at each tick that leaves time for an appointment on both sides. */
function listFreeCells(gap: TimeRange, ticks: number[]): DayCell[] {
  const margin = MIN_DURATION_MINUTES * MINUTE_MS;
  if (gap.end - gap.start < margin) return [];
  const cuts = ticks.filter(
    (tick) => tick >= gap.start + margin && tick <= gap.end - margin,
  );
  return [gap.start, ...cuts].map((start, index) => ({
    start,
    end: cuts[index] ?? gap.end,
    appointments: [],
  }));
}

/** One doctor's active appointments and the free time between them, in order. */
export function listMainCells(
  appointments: Appointment[],
  day: TimeRange,
  ticks: number[],
): DayCell[] {
  const cells: DayCell[] = [];
  let { start } = day;
  for (const cell of clipAppointments(
    appointments.filter(isAppointmentActive),
    day,
  )) {
    cells.push(...listFreeCells({ start, end: cell.start }, ticks), cell);
    start = cell.end;
  }
  return [...cells, ...listFreeCells({ start, end: day.end }, ticks)];
}

/** One doctor's cancelled and no-show appointments. Those that overlap share a cell. */
export function listSideCells(
  appointments: Appointment[],
  day: TimeRange,
): DayCell[] {
  const inactive = appointments.filter((item) => !isAppointmentActive(item));
  const groups: DayCell[] = [];
  for (const cell of clipAppointments(inactive, day)) {
    const group = groups.at(-1);
    if (group && isOverlapping(group, cell)) {
      group.end = Math.max(group.end, cell.end);
      group.appointments.push(...cell.appointments);
    } else {
      groups.push(cell);
    }
  }
  return groups;
}
