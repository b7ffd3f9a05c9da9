import { MINUTE_MS } from '../time/durations.ts';
import { getDayBounds } from '../time/zonedTime.ts';
import {
  isOverlapping,
  listMainCells,
  listSideCells,
  type DayCell,
  type TimeRange,
} from './dayCells.ts';
import type { Appointment } from './schemas.ts';

const TICK_MS = 30 * MINUTE_MS;
const TICK_HEIGHT = 52;
/** Two lines of text, and a touch target. */
const MIN_BLOCK_HEIGHT = 46;

/** An appointment or a free slot, placed in its column. */
export interface DayBlock extends TimeRange {
  key: string;
  appointment: Appointment | undefined;
  top: number;
  height: number;
  /** Cancelled and no-show appointments are on the `side`, next to the `main` blocks. */
  lane: 'full' | 'main' | 'side';
}

export interface DayLayout extends TimeRange {
  /** Every half hour: 46 or 50 on a day when the clocks change by an hour. */
  ticks: number[];
  /** The blocks of each column, from the top. */
  columns: DayBlock[][];
  /** The vertical position of a time of the day. */
  getOffset: (time: number) => number;
}

/**
 * Places each doctor's appointments on one time axis, which stretches wherever
 * a block would be lower than `MIN_BLOCK_HEIGHT`. `scale` multiplies all heights.
 */
export function layOutDay(
  date: string,
  timeZone: string,
  appointmentsByColumn: Appointment[][],
  scale = 1,
): DayLayout {
  const bounds = getDayBounds(date, timeZone);
  const day = { start: Date.parse(bounds.start), end: Date.parse(bounds.end) };
  const ticks = Array.from(
    { length: Math.ceil((day.end - day.start) / TICK_MS) },
    (_, index) => day.start + index * TICK_MS,
  );
  const lanes = appointmentsByColumn.map((appointments) => ({
    main: listMainCells(appointments, day, ticks),
    side: listSideCells(appointments, day),
  }));
  const getOffset = buildTimeAxis(
    [...ticks, day.end],
    lanes.flatMap(({ main, side }) => [...main, ...side]),
    scale,
  );

  function positionCell(cell: DayCell, lane: DayBlock['lane']): DayBlock[] {
    const { start, end, appointments } = cell;
    const height = (getOffset(end) - getOffset(start)) / countBlocks(cell);
    return Array.from({ length: countBlocks(cell) }, (_, index) => ({
      key: appointments[index]?.id ?? String(start),
      appointment: appointments[index],
      top: getOffset(start) + index * height,
      start,
      end,
      height,
      lane,
    }));
  }

  const columns = lanes.map(({ main, side }) =>
    [
      ...main.flatMap((cell) =>
        positionCell(
          cell,
          side.some((other) => isOverlapping(cell, other)) ? 'main' : 'full',
        ),
      ),
      ...side.flatMap((cell) => positionCell(cell, 'side')),
    ].sort((a, b) => a.top - b.top),
  );
  return { ...day, ticks, columns, getOffset };
}

function countBlocks(cell: DayCell): number {
  return Math.max(cell.appointments.length, 1);
}

function buildTimeAxis(
  ticks: number[],
  cells: DayCell[],
  scale: number,
): DayLayout['getOffset'] {
  const times = [
    ...new Set([...ticks, ...cells.flatMap(({ start, end }) => [start, end])]),
  ].sort((a, b) => a - b);
  const offsets = new Map<number, number>();
  const readOffset = (time: number): number => offsets.get(time) ?? 0;
  times.forEach((time, index) => {
    const previousTime = times[index - 1] ?? time;
    const linearOffset =
      readOffset(previousTime) +
      ((time - previousTime) / TICK_MS) * TICK_HEIGHT;
    const minimumOffsets = cells
      .filter(({ end }) => end === time)
      .map(
        (cell) => readOffset(cell.start) + countBlocks(cell) * MIN_BLOCK_HEIGHT,
      );
    offsets.set(time, Math.ceil(Math.max(linearOffset, ...minimumOffsets)));
  });

  return (time) => {
    const before = times.findLast((other) => other <= time) ?? time;
    const after = times.find((other) => other > time) ?? before;
    const fraction = after > before ? (time - before) / (after - before) : 0;
    return (
      scale *
      (readOffset(before) * (1 - fraction) + readOffset(after) * fraction)
    );
  };
}
