import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { RecordCache } from './RecordCache.ts';

function createStorage(items) {
  return {
    readItem: async (name) => items.get(name) ?? null,
    writeItem: async (name, text) => void items.set(name, text),
    removeItem: async (name) => void items.delete(name),
    listNames: async (prefix = '') =>
      [...items.keys()].filter((name) => name.startsWith(prefix)),
  };
}

test('stays under 1 MB of base64, keeps the pinned record, and never returns an outdated one', async () => {
  const writesArbitrary = fc.array(
    fc.tuple(fc.constantFrom('a', 'ab', 'b', 'c', 'd'), fc.nat(450_000)),
  );
  await fc.assert(
    fc.asyncProperty(writesArbitrary, async (writes) => {
      const items = new Map();
      const cache = new RecordCache(createStorage(items), 'pinned');
      await cache.writeRecord('pinned', 'memberships', () => true);
      for (const [key, length] of writes) {
        await cache.writeRecord(key, 'ż'.repeat(length), () => true);
        const storedLength = (await cache.readRecord(key))?.length;
        expect(length < 370_000 ? [length] : [length, undefined]).toContain(
          storedLength,
        );
        expect(
          Buffer.byteLength([...items.values()].join('')) * (4 / 3),
        ).toBeLessThan(1_000_000);
      }
      expect(await cache.readRecord('pinned')).toBe('memberships');
    }),
    { numRuns: 20 },
  );
});
