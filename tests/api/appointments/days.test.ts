import { appointmentRoutes } from '@sagitta/core/appointments/routes.ts';
import { afterAll, beforeAll, vi } from 'vitest';
import { createTestAppointment } from '../../../dev/fixtures/appointments.ts';
import { describe, expect, test } from '../../support/apiTest.ts';

describe.each(['Pacific/Kiritimati', 'America/Los_Angeles', 'Asia/Kolkata'])(
  'with the process in %s',
  (processZone) => {
    beforeAll(() => void vi.stubEnv('TZ', processZone));
    afterAll(() => vi.unstubAllEnvs());

    // Each list of starts: ends at midnight, spans midnight, spans the next midnight, starts at it.
    test.for([
      [
        '2026-03-29',
        ['03-28T23:30', '03-28T23:45', '03-29T22:45', '03-29T23:00'],
        ['2026-03-28', '2026-03-29', '2026-03-30'],
      ],
      [
        '2026-10-25',
        ['10-24T22:30', '10-24T22:45', '10-25T23:45', '10-26T00:00'],
        ['2026-10-24', '2026-10-25', '2026-10-26'],
      ],
    ])(
      "lists London's clock-change day %s",
      async ([date, starts, busyDates], { tenant }) => {
        const appointments = [];
        for (const start of starts) {
          appointments.push(
            await createTestAppointment(tenant, { start: `2026-${start}:00Z` }),
          );
        }
        await createTestAppointment(tenant, {
          start: `${date.slice(0, 8)}10T10:00:00Z`,
          status: 'cancelled',
        });
        const listItems = async (route) =>
          (
            await tenant.staff.api.callRoute(route, {
              query: { locationId: tenant.location.id, date },
            })
          ).items;
        expect(await listItems(appointmentRoutes.listAppointments)).toEqual(
          appointments.slice(1, 3),
        );
        expect(await listItems(appointmentRoutes.listBusyDates)).toEqual(
          busyDates,
        );
      },
    );

    test("summarizes each location's own today", async ({
      server,
      tenant,
      onTestFinished,
    }) => {
      onTestFinished(() => server.clock.setTime(new Date()));
      // It is already 16 January in Warsaw.
      server.clock.setTime('2026-01-15T23:10:00Z');
      for (const { id: locationId } of [
        tenant.location,
        tenant.otherLocation,
      ]) {
        for (const [start, status] of [
          ['15T09:00', 'booked'],
          ['15T10:00', 'no_show'],
          ['15T23:00', 'booked'],
          ['16T09:00', 'arrived'],
        ]) {
          await createTestAppointment(tenant, {
            locationId,
            status,
            start: `2026-01-${start}:00Z`,
          });
        }
      }
      const { items } = await tenant.admin.api.callRoute(
        appointmentRoutes.listTodaySummaries,
      );
      expect(
        items.map(({ date, counts, nextAppointments }) => [
          date,
          counts,
          nextAppointments.map(({ start }) => start),
        ]),
      ).toEqual([
        ['2026-01-15', { booked: 2, no_show: 1 }, ['2026-01-15T23:00:00.000Z']],
        ['2026-01-16', { booked: 1, arrived: 1 }, ['2026-01-15T23:00:00.000Z']],
      ]);
    });
  },
);
