import { execFile } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { globSync } from 'node:fs';
import { chown } from 'node:fs/promises';
import path from 'node:path';
import { promisify } from 'node:util';
import pg from 'pg';
import which from 'which';
import { createTemporaryDirectory } from '../../../dev/system/createTemporaryDirectory.ts';
import { findFreePort } from '../../../dev/system/findFreePort.ts';

const NOBODY_ID = 65_534;

// Debian keeps the server's programs off PATH.
const initdbPath =
  which.sync('initdb', { nothrow: true }) ??
  globSync('/usr/lib/postgresql/*/bin/initdb').sort().at(-1);

export const isInitdbInstalled = initdbPath !== undefined;

/** A durable PostgreSQL cluster on loopback. The user of `url` is the one that the README creates. */
export async function startDatabaseCluster() {
  await using resources = new AsyncDisposableStack();
  const { path: directory } = resources.use(
    await createTemporaryDirectory('cluster'),
  );
  // PostgreSQL refuses to run as root.
  const user = process.getuid() === 0 && { uid: NOBODY_ID, gid: NOBODY_ID };
  if (user) await chown(directory, user.uid, user.gid);
  const runProgram = (name, ...options) =>
    promisify(execFile)(
      path.join(path.dirname(initdbPath), name),
      ['--pgdata=data', ...options],
      { ...user, cwd: directory, env: { LC_ALL: 'C' } },
    );
  const port = await findFreePort();
  let isRunning = false;
  async function startProcess() {
    const options = `--options=-h 127.0.0.1 -p ${port} -k '${directory}'`;
    await runProgram('pg_ctl', '--log=log', options, 'start');
    isRunning = true;
  }
  /** `mode` is `fast`, or `immediate` for a crash. */
  async function stopProcess(mode) {
    if (isRunning) await runProgram('pg_ctl', `--mode=${mode}`, 'stop');
    isRunning = false;
  }

  await runProgram(
    'initdb',
    '--username=postgres',
    '--auth-local=trust',
    '--auth-host=scram-sha-256',
    '--encoding=UTF8',
    '--no-sync',
  );
  await startProcess();
  resources.defer(() => stopProcess('immediate'));
  const password = randomUUID();
  const client = new pg.Client({
    host: directory,
    port,
    user: 'postgres',
    database: 'postgres',
  });
  await client.connect();
  await client.query(
    `CREATE ROLE sagitta LOGIN CREATEDB CREATEROLE PASSWORD '${password}'`,
  );
  await client.end();
  return Object.assign(resources.move(), {
    url: `postgresql://sagitta:${password}@127.0.0.1:${port}/postgres`,
    superuserUrl: `postgresql:///postgres?user=postgres&host=${directory}&port=${port}`,
    startProcess,
    stopProcess,
  });
}
