import type { Config } from '@sagitta/server/config.ts';
import type { Adapters } from '@sagitta/server/services.ts';
import type { TestMemberName } from '../fixtures/tenants.ts';
import { startFixtureServer } from '../startFixtureServer.ts';
import { DEMO_ACCOUNTS } from './accounts.ts';
import { seedDemo } from './seedDemo.ts';

/** Seeds through the API of a temporary server, whose clock can be set into the past. */
export async function seedDemoOnce(
  config: Config,
  adapters: Adapters,
): Promise<void> {
  await using server = await startFixtureServer(
    { ...config, HOST: '127.0.0.1', PORT: 0 },
    adapters,
  );
  const demoAdmin = await server.ownerDb
    .selectFrom('users')
    .select('id')
    .where('email', '=', DEMO_ACCOUNTS.admin.email)
    .executeTakeFirst();
  if (demoAdmin) return;
  console.log('Seeding the demo…');
  const { tenant } = await seedDemo(server);

  // The logins get their addresses last, so that an interrupted run starts over.
  await server.ownerDb.transaction().execute(async (db) => {
    for (const [memberName, { email }] of Object.entries(DEMO_ACCOUNTS)) {
      const { userId } = tenant[memberName as TestMemberName];
      await db
        .updateTable('users')
        .set({ email })
        .where('id', '=', userId)
        .execute();
      // The seeding sessions would be listed as unknown signed-in devices.
      await db.deleteFrom('sessions').where('userId', '=', userId).execute();
    }
  });
}
