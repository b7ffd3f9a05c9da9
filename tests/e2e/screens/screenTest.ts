import { renewSession } from '../../../dev/fixtures/users.ts';
import { test as browserTest } from '../../support/browserTest.ts';
import { catalogue } from './catalogue.ts';
import { ScreenDriver } from './ScreenDriver.ts';
import { seedScreens } from './seedScreens.ts';

export { expect } from '../../support/browserTest.ts';

/** Each worker has one `seed`, which `driver` shows in the test's page. */
export const test = browserTest.extend<
  { driver: ScreenDriver },
  { seed: Awaited<ReturnType<typeof seedScreens>> }
>({
  // Without animations, a screen settles in a few frames.
  reducedMotion: 'reduce',
  seed: [
    async ({ server }, use) => use(await seedScreens(server)),
    { scope: 'worker', timeout: 180_000 },
  ],
  driver: async ({ page, server, seed }, use) => {
    // The seed can be older than the idle lock.
    for (const userName of Object.keys(catalogue))
      if (userName in seed) await renewSession(server, seed[userName]);
    await use(new ScreenDriver(page, server, seed));
  },
});
