import { spawn } from 'node:child_process';
import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { mkdtempDisposable, symlink } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { createInterface } from 'node:readline';
import { expect, test } from 'vitest';
import { PROJECT_DIRECTORY } from '../../../dev/config.ts';
import { createTemporaryDatabase } from '../../../dev/database/databases.ts';

test('stops gracefully when only npm receives SIGTERM, as in a container', async () => {
  await using database = await createTemporaryDatabase();
  // Away from the developer's .env.
  await using directory = await mkdtempDisposable(
    path.join(tmpdir(), 'sagitta-'),
  );
  for (const name of ['package.json', 'server']) {
    await symlink(
      path.join(PROJECT_DIRECTORY, name),
      path.join(directory.path, name),
    );
  }
  const npm = spawn('npm', ['start', '--silent', '--no-update-notifier'], {
    cwd: directory.path,
    env: {
      PATH: process.env.PATH,
      PGPASSWORD: process.env.PGPASSWORD,
      PROCESS_ROLE: 'worker',
      PUBLIC_URL: 'https://sagitta.test',
      DATABASE_URL: database.url,
      STORAGE_DIRECTORY: 'storage',
      STORAGE_ENCRYPTION_KEY: randomBytes(32).toString('base64'),
      SMTP_URL: 'smtp://127.0.0.1',
      MAIL_FROM: 'no-reply@sagitta.test',
    },
  });
  const messages = [];
  for await (const line of createInterface({ input: npm.stdout })) {
    const { msg, pid } = JSON.parse(line);
    messages.push(msg);
    if (msg !== 'server started') continue;
    npm.kill('SIGTERM');
    const [, signal] = await once(npm, 'exit');
    // npm ends by the signal if its shell did, which leaves the server running.
    if (signal) process.kill(pid, 'SIGKILL');
  }
  expect(messages.at(-1)).toBe('server stopped');
  expect(npm.exitCode).toBe(0);
});
