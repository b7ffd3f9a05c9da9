import { expect, test, vi } from 'vitest';
import { CaseEventPacer } from './CaseEventPacer.ts';
import { rooms } from './rooms.ts';

vi.useFakeTimers();

const LOCATION_ROOM = rooms.forLocation('tenant', 'location');

/** The last socket has case `a` open. */
function createAudience(socketCount) {
  const receivedIds = Array.from({ length: socketCount }, () => []);
  const sockets = new Map(
    receivedIds.map((caseIds, index) => [
      `${index}`,
      { emit: (_eventName, { caseId }) => caseIds.push(caseId) },
    ]),
  );
  const adapter = {
    rooms: new Map([
      [LOCATION_ROOM, new Set(sockets.keys())],
      [rooms.forCase('tenant', 'a'), new Set([`${socketCount - 1}`])],
    ]),
  };
  const pacer = new CaseEventPacer({ sockets: { adapter, sockets } });
  return {
    receivedIds,
    countReached: () => receivedIds.filter(({ length }) => length).length,
    updateCase: (caseId) =>
      pacer.emitEvent([LOCATION_ROOM], {
        roomNames: [LOCATION_ROOM, rooms.forCase('tenant', caseId)],
        eventName: 'case:updated',
        payload: { caseId },
      }),
  };
}

test('tells a small audience at once', () => {
  const { receivedIds, updateCase } = createAudience(5);
  updateCase('b');
  expect(receivedIds).toEqual(Array(5).fill(['b']));
});

test('tells a large audience of every event within 5 s, and a socket with the case open at once', () => {
  const { receivedIds, countReached, updateCase } = createAudience(100);
  updateCase('a');
  updateCase('b');
  expect(receivedIds.at(-1)).toEqual(['a']);
  expect(countReached()).toBe(2);
  vi.advanceTimersByTime(2500);
  expect(countReached()).toBe(52);
  vi.advanceTimersByTime(2500);
  expect(receivedIds).toEqual(Array(100).fill(['a', 'b']));
});
