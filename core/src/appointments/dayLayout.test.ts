import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { addMinutes } from '../time/zonedTime.ts';
import { layOutDay } from './dayLayout.ts';
import { findFreeStart, getSlotEnd } from './slots.ts';

const DAY_START = '2026-01-15T00:00:00.000Z';

const slotArbitrary = fc.record({
  start: fc
    .integer({ min: -4, max: 1439 })
    .map((minute) => addMinutes(DAY_START, minute)),
  durationMin: fc.integer({ min: 5, max: 240 }),
});

const isOverlapping = (a, b) =>
  a.start < getSlotEnd(b) && b.start < getSlotEnd(a);

/** Cancels each slot that overlaps an earlier one. */
const scheduleArbitrary = fc
  .array(slotArbitrary, { maxLength: 20 })
  .map((slots) =>
    slots
      .map((slot, index) => ({
        ...slot,
        id: `id${index}`,
        status: slots
          .slice(0, index)
          .some((other) => isOverlapping(slot, other))
          ? 'cancelled'
          : 'booked',
      }))
      .sort((a, b) => a.start.localeCompare(b.start)),
  );

test.each([
  ['2026-03-29', 46],
  ['2026-03-30', 48],
  ['2026-10-25', 50],
])('gives %s in London %i free half hours', (date, slotCount) => {
  expect(layOutDay(date, 'Europe/London', [[]]).columns[0]).toHaveLength(
    slotCount,
  );
});

test('shows each appointment once, at least 44 high, and covers no block with another', async () => {
  await fc.assert(
    fc.property(fc.array(scheduleArbitrary, { maxLength: 3 }), (schedules) => {
      const { columns } = layOutDay('2026-01-15', 'Europe/London', schedules);
      columns.forEach((blocks, index) => {
        const shown = blocks.flatMap((block) => block.appointment ?? []);
        expect(shown).toHaveLength(schedules[index].length);
        expect(new Set(shown)).toEqual(new Set(schedules[index]));
        expect(blocks.filter(({ height }) => !(height >= 44))).toEqual([]);
        for (const otherLane of ['main', 'side']) {
          const coveredBlocks = blocks
            .filter(({ lane }) => lane !== otherLane)
            .filter(
              (block, blockIndex, lane) =>
                block.top + block.height > lane[blockIndex + 1]?.top + 1e-6,
            );
          expect(coveredBlocks).toEqual([]);
        }
      });
    }),
  );
});

test('finds the same free start as a search minute by minute', async () => {
  await fc.assert(
    fc.property(scheduleArbitrary, slotArbitrary, (schedule, requested) => {
      const busySlots = schedule.filter(({ status }) => status === 'booked');
      const expected = { ...requested };
      while (busySlots.some((slot) => isOverlapping(slot, expected))) {
        expected.start = addMinutes(expected.start, 1);
      }
      expect(findFreeStart(requested, busySlots)).toBe(expected.start);
    }),
  );
});
