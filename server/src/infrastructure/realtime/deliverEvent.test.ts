import { expect, test, vi } from 'vitest';
import { deliverEvent } from './deliverEvent.ts';
import { rooms } from './rooms.ts';

test('spreads a case event over 1.5 s, and tells those with the case open at once', () => {
  vi.useFakeTimers();
  const locationRoom = rooms.forLocation('tenant', 'location');
  const caseRoom = rooms.forCase('tenant', 'case');
  const socketIds = Array.from({ length: 100 }, (_, index) => `${index}`);
  const reachedIds = [];
  const sockets = new Map(
    socketIds.map((id) => [
      id,
      { rooms: new Set([locationRoom]), emit: () => reachedIds.push(id) },
    ]),
  );
  const adapter = {
    rooms: new Map([
      [locationRoom, new Set(socketIds)],
      [caseRoom, new Set(['99'])],
    ]),
  };

  deliverEvent(
    null,
    { sockets: { adapter, sockets } },
    {
      roomNames: [locationRoom, caseRoom],
      eventName: 'case:updated',
      payload: { caseId: 'case' },
    },
  );
  expect(reachedIds).toEqual(['0', '1', '99']);
  vi.advanceTimersByTime(750);
  expect(reachedIds).toHaveLength(51);
  vi.advanceTimersByTime(750);
  expect(reachedIds.toSorted()).toEqual(socketIds.toSorted());
});
