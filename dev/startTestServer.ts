import type { Environment } from '@sagitta/server/config.ts';
import { createLogger } from '@sagitta/server/infrastructure/logger.ts';
import type { Adapters } from '@sagitta/server/services.ts';
import { parseDevConfig } from './config.ts';
import { createMigratedDatabase } from './database/createMigratedDatabase.ts';
import { createTemporaryDatabase } from './database/databases.ts';
import { FakeImageAnalyzer } from './standIns/FakeImageAnalyzer.ts';
import { FakeTranscriber } from './standIns/FakeTranscriber.ts';
import { MemoryBlobStore } from './standIns/MemoryBlobStore.ts';
import { MemoryMailer } from './standIns/MemoryMailer.ts';
import { MemoryPushSender } from './standIns/MemoryPushSender.ts';
import { plainHttpTransport } from './standIns/plainHttpTransport.ts';
import {
  startFixtureServer,
  type FixtureServer,
} from './startFixtureServer.ts';

export interface TestServer extends FixtureServer {
  mailer: MemoryMailer;
  pushSender: MemoryPushSender;
  blobStore: MemoryBlobStore;
  closeServer: () => Promise<void>;
}

export interface TestServerOptions {
  /** A `DATABASE_URL` here names the PostgreSQL server and the user who runs the migrations, not the database. */
  settings?: Environment;
  /** Replace the in-memory adapters. */
  adapters?: Partial<Omit<Adapters, 'clock'>>;
}

/** Runs the real routes in this process, with in-memory adapters, on a temporary database. */
export async function startTestServer({
  settings,
  adapters,
}: TestServerOptions = {}): Promise<TestServer> {
  await using resources = new AsyncDisposableStack();
  const database = resources.use(
    settings?.DATABASE_URL
      ? await createTemporaryDatabase(settings.DATABASE_URL)
      : await createMigratedDatabase(),
  );
  const config = parseDevConfig({
    DATABASE_POOL_SIZE: '6',
    HOST: '127.0.0.1',
    PORT: '0',
    SIGNUP_ALLOWLIST: '*',
    ...settings,
    DATABASE_URL: database.url,
  });
  const standIns = {
    mailer: new MemoryMailer(),
    transcriber: new FakeTranscriber(),
    imageAnalyzer: new FakeImageAnalyzer(),
    pushSender: new MemoryPushSender(),
    blobStore: new MemoryBlobStore(),
  };
  const server = await startFixtureServer(config, {
    ...standIns,
    transport: plainHttpTransport,
    logger: createLogger(config.LOG_LEVEL),
    ...adapters,
  });
  resources.use(server);

  const ownedResources = resources.move();
  const closeServer = (): Promise<void> => ownedResources.disposeAsync();
  return Object.assign(server, standIns, {
    closeServer,
    [Symbol.asyncDispose]: closeServer,
  });
}
