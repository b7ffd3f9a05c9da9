import { parseArgs } from 'node:util';
import { parseConfig } from '../config.ts';
import { systemClock as clock } from '../infrastructure/clock.ts';
import { connectToDatabase } from '../infrastructure/database/connectToDatabase.ts';
import { createOwnerDb } from '../infrastructure/database/createPool.ts';
import { Database } from '../infrastructure/database/Database.ts';
import { hasTable } from '../infrastructure/database/hasTable.ts';
import { createLogger } from '../infrastructure/logger.ts';
import { StartupError } from '../infrastructure/startupErrors.ts';
import { createBlobStore } from '../infrastructure/storage/createBlobStore.ts';
import { openEncryptedStore } from '../infrastructure/storage/openEncryptedStore.ts';
import type { Command } from './Command.ts';
import { deleteOrphansCommand } from './deleteOrphansCommand.ts';
import { rotateKeyCommand } from './rotateKeyCommand.ts';
import { verifyCommand } from './verifyCommand.ts';

const COMMANDS = new Map([
  ['delete-orphans', deleteOrphansCommand],
  ['rotate-key', rotateKeyCommand],
  ['verify', verifyCommand],
]);
/** 1 is a command's own finding. */
const FAILURE_EXIT_CODE = 2;

function parseOptions(
  { options }: Command,
  args: string[],
): Record<string, unknown> {
  try {
    return parseArgs({ options, args }).values;
  } catch (cause) {
    throw new StartupError((cause as Error).message, { cause });
  }
}

/** A command doesn't migrate: it would report success on an empty database that a failed restore left. */
async function requireMigratedDatabase(databaseUrl: string): Promise<void> {
  const client = await connectToDatabase(databaseUrl);
  const isMigrated = await hasTable(client, 'object_directories').finally(() =>
    client.end(),
  );
  if (isMigrated) return;
  throw new StartupError(
    'The database at DATABASE_URL is empty, or this version of the server has not been started on it yet.',
  );
}

async function dispatchCommand([
  name = '',
  ...args
]: string[]): Promise<number> {
  const command = COMMANDS.get(name);
  if (!command) {
    throw new StartupError(
      `Expected one of: ${[...COMMANDS.keys()].join(', ')}`,
    );
  }
  const options = parseOptions(command, args);
  const config = parseConfig(process.env);
  const logger = createLogger('error');
  await requireMigratedDatabase(config.DATABASE_URL);

  await using resources = new AsyncDisposableStack();
  const blobStore = await createBlobStore(config);
  const encryptedStore = resources.use(
    await openEncryptedStore(config, { blobStore, logger }),
  );
  const database = new Database(config.DATABASE_URL, clock, logger, 1);
  resources.defer(() => database.closePool());
  const ownerDb = resources.use(createOwnerDb(config.DATABASE_URL, logger));
  return await command.runCommand(
    { blobStore, clock, config, database, encryptedStore, logger, ownerDb },
    options,
    (line) => process.stdout.write(`${line}\n`),
  );
}

try {
  process.exitCode = await dispatchCommand(process.argv.slice(2));
} catch (error) {
  console.error(error instanceof StartupError ? error.message : error);
  process.exitCode = FAILURE_EXIT_CODE;
}
