import { randomBytes } from 'node:crypto';
import { mkdir } from 'node:fs/promises';
import path from 'node:path';
import type { Environment } from '@sagitta/server/config.ts';
import { createOwnerDb } from '@sagitta/server/infrastructure/database/createPool.ts';
import { createLogger } from '@sagitta/server/infrastructure/logger.ts';
import { createOrdinaryOwner } from '../database/createOrdinaryOwner.ts';
import { createTemporaryDatabase } from '../database/databases.ts';
import {
  startMailReceiver,
  type MailReceiver,
} from '../mail/startMailReceiver.ts';
import { AdjustableClock } from '../standIns/AdjustableClock.ts';
import type { FixtureTarget } from '../startFixtureServer.ts';
import { createTemporaryDirectory } from '../system/createTemporaryDirectory.ts';
import { writeTestCertificate } from './certificate.ts';
import { findFreePort } from '../system/findFreePort.ts';
import { ServerProcess } from './ServerProcess.ts';

/** The settings in a developer's .env may name real services, so they aren't inherited. */
const INHERITED_VARIABLE_PATTERN = /^(PATH|HOME|TMPDIR|NODE_\w+|PG\w+)$/;
/** pino's levels up to warn. */
export const NON_ERROR_LINE_PATTERN = /^\{"level":([1-4]0|"(debug|info|warn)")/;

export interface ProductionServerOptions {
  /** The PostgreSQL server on which to create the database. By default, that of `DATABASE_URL`. */
  databaseServerUrl?: string;
  /** Receives the output of every process. By default, errors are printed. */
  onLogLine?: (line: string) => void;
}

export interface ProductionServer extends FixtureTarget, AsyncDisposable {
  /** The process that serves `url`. */
  mainProcess: ServerProcess;
  /** Of `mainProcess`, until it is restarted. */
  processId: number;
  processes: ServerProcess[];
  /** Starts another process on the same database and store, with a port of its own. */
  startProcess: (settings?: Environment) => Promise<ServerProcess>;
  /** The environment of `mainProcess`. `NODE_EXTRA_CA_CERTS` names the certificate. */
  environment: Environment;
  mailReceiver: MailReceiver;
}

function printErrorLine(line: string): void {
  if (!NON_ERROR_LINE_PATTERN.test(line)) console.error(line);
}

/**
 * Runs the production entry point over HTTPS on loopback, with an SMTP server,
 * a temporary directory, and a temporary database whose owner isn't a superuser.
 */
export async function startProductionServer(
  settings: Environment = {},
  {
    databaseServerUrl,
    onLogLine = printErrorLine,
  }: ProductionServerOptions = {},
): Promise<ProductionServer> {
  await using resources = new AsyncDisposableStack();
  const owner = resources.use(await createOrdinaryOwner(databaseServerUrl));
  const databaseUrl =
    settings.DATABASE_URL ??
    resources.use(await createTemporaryDatabase(owner.url)).url;
  const { path: directory } = resources.use(
    await createTemporaryDirectory('production'),
  );
  const storageDirectory = path.join(directory, 'storage');
  await mkdir(storageDirectory);
  const { certificateFile, keyFile } = await writeTestCertificate(directory);
  const mailReceiver = resources.use(await startMailReceiver());
  const port = settings.PORT ?? `${await findFreePort()}`;
  const environment: Environment = {
    ...Object.fromEntries(
      Object.entries(process.env).filter(([name]) =>
        INHERITED_VARIABLE_PATTERN.test(name),
      ),
    ),
    NODE_ENV: undefined,
    NODE_EXTRA_CA_CERTS: certificateFile,
    DATABASE_URL: databaseUrl,
    HOST: '127.0.0.1',
    PORT: port,
    PUBLIC_URL: `https://127.0.0.1:${port}`,
    TLS_CERTIFICATE_FILE: certificateFile,
    TLS_KEY_FILE: keyFile,
    STORAGE_DIRECTORY: settings.S3_BUCKET ? undefined : storageDirectory,
    STORAGE_ENCRYPTION_KEY: randomBytes(32).toString('base64'),
    SMTP_URL: mailReceiver.smtpUrl,
    MAIL_FROM: 'no-reply@sagitta.test',
    ...settings,
  };

  const processes: ServerProcess[] = [];
  const processResources = resources.use(new AsyncDisposableStack());
  const startProcess = async (
    processSettings: Environment = {},
  ): Promise<ServerProcess> => {
    const serverProcess = new ServerProcess(
      { ...environment, PORT: `${await findFreePort()}`, ...processSettings },
      onLogLine,
    );
    processes.push(processResources.use(serverProcess));
    await serverProcess.startProcess();
    return serverProcess;
  };
  const mainProcess = await startProcess({ PORT: port });

  const ownerDb = resources.use(
    createOwnerDb(databaseUrl, createLogger('error'), 2),
  );
  return Object.assign(resources.move(), {
    url: mainProcess.url,
    mainProcess,
    processId: mainProcess.processId,
    processes,
    startProcess,
    environment,
    mailReceiver,
    clock: new AdjustableClock(),
    ownerDb,
  });
}
