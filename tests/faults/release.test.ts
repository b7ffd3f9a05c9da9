// Runs a copy of the project that has only what a release needs.
import { existsSync } from 'node:fs';
import { cp, glob, mkdir, readFile, rm, symlink } from 'node:fs/promises';
import { isBuiltin } from 'node:module';
import path from 'node:path';
import { allRoutes } from '@sagitta/core/api/routes.ts';
import ts from 'typescript';
import { expect, test } from 'vitest';
import { ApiClient } from '../../dev/ApiClient.ts';
import { PROJECT_DIRECTORY } from '../../dev/config.ts';
import { DEMO_ACCOUNTS } from '../../dev/demo/accounts.ts';
import { signTestReport } from '../../dev/fixtures/reports.ts';
import { uploadTestStudy } from '../../dev/fixtures/studies.ts';
import { createTestTenant } from '../../dev/fixtures/tenants.ts';
import { TEST_PASSWORD } from '../../dev/fixtures/users.ts';
import { startProductionServer } from '../../dev/production/startProductionServer.ts';
import { DEMO_FINDING_TEXT } from '../../dev/standIns/FakeImageAnalyzer.ts';
import { DEMO_TRANSCRIPT } from '../../dev/standIns/FakeTranscriber.ts';
import { createTemporaryDirectory } from '../../dev/system/createTemporaryDirectory.ts';

const WORKSPACES = ['core', 'server'];
const resolvePath = (...segments) => path.join(PROJECT_DIRECTORY, ...segments);

async function listDependencies(workspace) {
  const manifest = await readFile(
    resolvePath(workspace, 'package.json'),
    'utf8',
  );
  return Object.keys(JSON.parse(manifest).dependencies);
}

async function* readSourceFiles(patterns) {
  for await (const name of glob(patterns, {
    cwd: PROJECT_DIRECTORY,
    exclude: ['**/*.test.ts'],
  })) {
    yield [name, await readFile(resolvePath(name), 'utf8')];
  }
}

/** Each workspace of the copy resolves only the packages in its own `dependencies`. */
async function copyRelease(directory) {
  for (const name of [...WORKSPACES, 'app/dist', 'package.json']) {
    await cp(resolvePath(name), path.join(directory, name), {
      recursive: true,
      filter: (source) => source !== resolvePath(name, 'node_modules'),
    });
  }
  for (const workspace of WORKSPACES) {
    for (const name of await listDependencies(workspace)) {
      const target =
        name === '@sagitta/core'
          ? path.join(directory, 'core')
          : [workspace, '.']
              .map((parent) => resolvePath(parent, 'node_modules', name))
              .find(existsSync);
      const link = path.join(directory, workspace, 'node_modules', name);
      await mkdir(path.dirname(link), { recursive: true });
      await symlink(target, link);
    }
  }
}

test.for(WORKSPACES)(
  '%s imports only its own files and declared dependencies',
  async (workspace) => {
    const packageNames = new Set();
    for await (const [name, source] of readSourceFiles(
      `${workspace}/src/**/*.ts`,
    )) {
      for (const { fileName } of ts.preProcessFile(source, true, true)
        .importedFiles) {
        if (fileName.startsWith('.')) {
          expect(path.join(name, '..', fileName), name).toMatch(
            new RegExp(`^${workspace}/`),
          );
        } else if (!isBuiltin(fileName)) {
          packageNames.add(/^(@[^/]+\/)?[^/]+/.exec(fileName)[0]);
        }
      }
    }
    expect(packageNames).toContain('zod');
    expect(
      packageNames.difference(new Set(await listDependencies(workspace))),
    ).toEqual(new Set());
  },
);

test('has no test login, mailbox or fake in the web build or the server', async () => {
  const devTexts = [
    TEST_PASSWORD,
    '@sagitta.test',
    '/dev/mailbox',
    DEMO_TRANSCRIPT,
    DEMO_FINDING_TEXT,
  ];
  const files = await Array.fromAsync(
    readSourceFiles([
      'app/dist/{web,linkPage}/**/*.{js,html,json}',
      '{core,server}/{src,migrations}/**/*.{ts,sql}',
    ]),
  );
  expect(files.map(([name]) => name)).toContain('app/dist/web/index.html');
  for (const [name, source] of files) {
    expect(
      devTexts.filter((text) => source.includes(text)),
      name,
    ).toEqual([]);
  }
});

test('serves the app, images and reports without dev/, tests/, bench/ and development packages', async () => {
  await using directory = await createTemporaryDirectory('release');
  await copyRelease(directory.path);
  await using server = await startProductionServer(
    {},
    { onLogLine: () => undefined },
  );
  server.mainProcess.workingDirectory = directory.path;
  await server.mainProcess.restartProcess();

  expect(await (await fetch(server.url)).text()).toContain('<title>Sagitta');
  expect((await fetch(`${server.url}/dev/mailbox`)).status).toBe(404);
  await expect(
    new ApiClient(server.url).callRoute(allRoutes.signIn, {
      body: { email: DEMO_ACCOUNTS.admin.email, password: TEST_PASSWORD },
    }),
  ).rejects.toMatchObject({ code: 'invalid_credentials' });

  // Images and PDFs are made in worker threads, which load their packages at first use.
  const tenant = await createTestTenant(server);
  const { api } = tenant.radiologist;
  const { id } = await uploadTestStudy(tenant);
  const series = await server.ownerDb
    .selectFrom('series')
    .select('id')
    .executeTakeFirst();
  const thumbnail = await api.fetchRoute(allRoutes.getSeriesThumbnail, {
    params: series,
  });
  expect(thumbnail.headers.get('Content-Type')).toMatch(/^image\//);
  await signTestReport(tenant.radiologist, id);
  const pdf = await api.fetchRoute(allRoutes.exportReportPdf, {
    params: { id },
  });
  expect(await pdf.text()).toMatch(/^%PDF/);
  expect(await server.mainProcess.stopProcess()).toBe(0);

  await rm(path.join(directory.path, 'app'), { recursive: true });
  Object.assign(server.mainProcess.environment, {
    TLS_CERTIFICATE_FILE: '',
    TLS_KEY_FILE: '',
    SMTP_URL: '',
  });
  await expect(server.mainProcess.startProcess()).rejects.toThrow(
    /exited with 1.*\nInvalid settings\.\n {2}SMTP_URL: not set\n {2}TLS_CERTIFICATE_FILE: .*TRUSTED_PROXIES\n.*npm run build`$/,
  );
});
