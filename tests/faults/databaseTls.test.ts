import { appendFile, chown, stat, writeFile } from 'node:fs/promises';
import pg from 'pg';
import { expect, test } from 'vitest';
import { uploadTestStudy } from '../../dev/fixtures/studies.ts';
import { createTestTenant } from '../../dev/fixtures/tenants.ts';
import { writeTestCertificate } from '../../dev/production/certificate.ts';
import { startProductionServer } from '../../dev/production/startProductionServer.ts';
import {
  isInitdbInstalled,
  startDatabaseCluster,
} from './support/startDatabaseCluster.ts';

test.skipIf(!isInitdbInstalled)(
  'uses TLS for every database connection, and refuses an untrusted certificate',
  async () => {
    await using cluster = await startDatabaseCluster();
    const client = new pg.Client(cluster.superuserUrl);
    await client.connect();
    const { rows } = await client.query('SHOW data_directory');
    await client.end();
    const directory = rows[0].data_directory;
    const { certificateFile, keyFile } = await writeTestCertificate(directory);
    const { uid, gid } = await stat(directory);
    await chown(keyFile, uid, gid);
    await appendFile(
      `${directory}/postgresql.conf`,
      `ssl = on\nssl_cert_file = '${certificateFile}'\nssl_key_file = '${keyFile}'\n`,
    );
    await writeFile(
      `${directory}/pg_hba.conf`,
      'hostssl all all 127.0.0.1/32 scram-sha-256\n',
    );
    await cluster.stopProcess('fast');
    await cluster.startProcess();

    // The server adds this parameter by itself for any host but loopback.
    await using server = await startProductionServer(
      {},
      {
        databaseServerUrl: `${cluster.url}?sslmode=verify-full`,
        onLogLine: () => undefined,
      },
    );
    await uploadTestStudy(await createTestTenant(server));
    expect((await fetch(`${server.url}/health/ready`)).status).toBe(200);
    await expect(
      server.startProcess({ NODE_EXTRA_CA_CERTS: undefined }),
    ).rejects.toThrow(
      /Cannot connect to PostgreSQL at DATABASE_URL.*self-signed/,
    );
  },
);
