import { execFile } from 'node:child_process';
import { hash, randomBytes } from 'node:crypto';
import { glob, readFile, rm, utimes } from 'node:fs/promises';
import path from 'node:path';
import { promisify } from 'node:util';
import { sql } from 'kysely';
import { expect, test } from 'vitest';
import { PROJECT_DIRECTORY } from '../../dev/config.ts';
import {
  replaceDatabaseName,
  runMaintenanceStatement,
} from '../../dev/database/databases.ts';
import { buildTestStudy } from '../../dev/dicom/buildTestStudy.ts';
import { createTestInvoice } from '../../dev/fixtures/invoices.ts';
import { setTestLogo } from '../../dev/fixtures/logos.ts';
import { uploadTestStudy } from '../../dev/fixtures/studies.ts';
import { createTestTenant } from '../../dev/fixtures/tenants.ts';
import { waitForJobs } from '../../dev/fixtures/waitForJobs.ts';
import { startProductionServer } from '../../dev/production/startProductionServer.ts';
import { createTemporaryDirectory } from '../../dev/system/createTemporaryDirectory.ts';
import { createReportedCase, readCaseContent } from '../support/caseContent.ts';
import {
  isInitdbInstalled,
  startDatabaseCluster,
} from './support/startDatabaseCluster.ts';

/** What every running process writes to. */
const PROCESS_TABLES = [
  'master_key_holders',
  'scheduled_check_runs',
  'worker_heartbeats',
  'rate_limits',
  'reauth_tokens',
  'study_exports',
];

const manual = await readFile(
  path.join(PROJECT_DIRECTORY, 'docs/backup.md'),
  'utf8',
);
const [backupScript, ...restoreScripts] = manual
  .matchAll(/^( *)```sh\n(.*?)^\1```/gms)
  .map(([, indentation, script]) =>
    script.replaceAll(RegExp(`^${indentation}`, 'gm'), ''),
  );
const verifyScript = restoreScripts.pop();

function runScript(script, env) {
  return promisify(execFile)('sh', ['-ec', script], {
    cwd: PROJECT_DIRECTORY,
    env,
  });
}

async function selectAllRows({ ownerDb }) {
  const { rows } = await sql`SELECT tablename FROM pg_tables
    WHERE schemaname = 'public' AND tablename <> ALL (${PROCESS_TABLES}) ORDER BY 1`.execute(
    ownerDb,
  );
  return Array.fromAsync(rows, async ({ tablename }) => [
    tablename,
    (
      await sql`SELECT t::text FROM ${sql.table(tablename)} AS t ORDER BY 1`.execute(
        ownerDb,
      )
    ).rows,
  ]);
}

async function listStoredFiles({ environment }) {
  return (
    await Array.fromAsync(glob(`${environment.STORAGE_DIRECTORY}/*/*`))
  ).sort();
}

test.skipIf(!isInitdbInstalled)(
  'restores every study and report with the commands of docs/backup.md',
  async () => {
    await using directory = await createTemporaryDirectory('backup');
    await using cluster = await startDatabaseCluster();
    await using original = await startProductionServer(
      {},
      { databaseServerUrl: cluster.url },
    );
    const cases = [];
    for (const tenant of [
      await createTestTenant(original),
      await createTestTenant(original),
    ]) {
      await setTestLogo(tenant);
      await createTestInvoice(tenant);
      const { files } = buildTestStudy();
      const id = await createReportedCase(tenant, files);
      const content = await readCaseContent(tenant.admin.api, id);
      expect(content.originalHashes).toEqual(
        files.map(({ bytes }) => hash('sha256', bytes)).sort(),
      );
      expect(content.frameHashes).toHaveLength(files.length);
      cases.push({ tenant, id, content });
    }
    await waitForJobs(original);
    const rows = await selectAllRows(original);
    const BACKUP_DIRECTORY = path.join(directory.path, 'nightly backup');
    await runScript(backupScript, {
      ...original.environment,
      BACKUP_DIRECTORY,
    });
    const fileCount = (await listStoredFiles(original)).length;

    await uploadTestStudy(cases[0].tenant);
    await waitForJobs(original);
    await original.mainProcess.stopProcess();

    await using newCluster = await startDatabaseCluster();
    await runMaintenanceStatement(newCluster.superuserUrl, 'DROP ROLE sagitta');
    const settings = {
      DATABASE_URL: replaceDatabaseName(newCluster.url, 'sagitta'),
      STORAGE_DIRECTORY: path.join(directory.path, 'storage'),
      STORAGE_ENCRYPTION_KEY: original.environment.STORAGE_ENCRYPTION_KEY,
    };
    for (const script of restoreScripts) {
      await runScript(script, {
        ...settings,
        PATH: process.env.PATH,
        BACKUP_DIRECTORY,
        ADMIN_DATABASE_URL: newCluster.superuserUrl,
        DATABASE_PASSWORD: new URL(newCluster.url).password,
      });
    }
    await using restored = await startProductionServer(settings, {
      databaseServerUrl: newCluster.url,
    });
    const { stdout } = await runScript(verifyScript, restored.environment);
    expect(stdout).toContain(
      `Total: ${fileCount} intact, 0 to restore, 0 queued`,
    );
    expect(await selectAllRows(restored)).toEqual(rows);
    for (const { tenant, id, content } of cases) {
      for (const { api } of [tenant.admin, tenant.staff, tenant.radiologist])
        api.url = restored.url;
      expect(await readCaseContent(tenant.admin.api, id)).toEqual(content);
      await createReportedCase(tenant, buildTestStudy().files);
    }

    // The restored database meets the original store, which has a newer study, a month later.
    await waitForJobs(restored);
    const newerFiles = await listStoredFiles(original);
    for (const file of newerFiles) await utimes(file, 0, 0);
    await sql`UPDATE object_directories SET created_at = now() - interval '1 month'`.execute(
      restored.ownerDb,
    );
    const cleanup = await runScript('npm run storage:delete-orphans', {
      ...restored.environment,
      STORAGE_DIRECTORY: original.environment.STORAGE_DIRECTORY,
    });
    expect(cleanup.stdout).toContain('Unreferenced files: 0 deleted');
    expect(newerFiles.length).toBeGreaterThan(fileCount);
    expect(await listStoredFiles(original)).toEqual(newerFiles);
  },
);

test('rotates the key under a running server, and then refuses the old key', async () => {
  await using server = await startProductionServer(
    {},
    { onLogLine: () => undefined },
  );
  const { mainProcess, environment } = server;
  const tenant = await createTestTenant(server);
  const id = await createReportedCase(tenant, buildTestStudy().files);
  const content = await readCaseContent(tenant.admin.api, id);
  Object.assign(mainProcess.environment, {
    STORAGE_ENCRYPTION_KEY: randomBytes(32).toString('base64'),
    STORAGE_PREVIOUS_ENCRYPTION_KEY: environment.STORAGE_ENCRYPTION_KEY,
  });
  const runCommand = (name) =>
    runScript(`npm run storage:${name}`, mainProcess.environment);
  await expect(runCommand('rotate-key')).rejects.toMatchObject({
    code: 2,
    stderr: expect.stringContaining(`pid ${mainProcess.processId}`),
  });

  await mainProcess.restartProcess();
  await runCommand('rotate-key');
  const laterTenant = await createTestTenant(server);
  await uploadTestStudy(laterTenant);
  await expect(server.startProcess()).rejects.toThrow(
    /exited with 1[^]*STORAGE_ENCRYPTION_KEY is not the key of this database/,
  );

  delete mainProcess.environment.STORAGE_PREVIOUS_ENCRYPTION_KEY;
  await mainProcess.restartProcess();
  expect(await readCaseContent(tenant.admin.api, id)).toEqual(content);
  const { objectKey } = await server.ownerDb
    .selectFrom('attachments')
    .selectAll()
    .executeTakeFirstOrThrow();
  await rm(path.join(environment.STORAGE_DIRECTORY, objectKey));
  const { code, stdout } = await runCommand('verify').catch((error) => error);
  expect(code).toBe(1);
  expect(stdout).toContain('original: 24 intact');
  expect(stdout).toContain(`missing attachment ${objectKey}`);
});
