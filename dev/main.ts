import { parseArgs } from 'node:util';
import { LINK_PAGE_FILES_PATH } from '@sagitta/core/sharing/rules.ts';
import { createServer } from '@sagitta/server/createServer.ts';
import { systemClock } from '@sagitta/server/infrastructure/clock.ts';
import { createLogger } from '@sagitta/server/infrastructure/logger.ts';
import { SmtpMailer } from '@sagitta/server/infrastructure/mail/SmtpMailer.ts';
import { runProcess } from '@sagitta/server/infrastructure/runProcess.ts';
import { createBlobStore } from '@sagitta/server/infrastructure/storage/createBlobStore.ts';
import { createPushSender } from '@sagitta/server/push/createPushSender.ts';
import type { Adapters } from '@sagitta/server/services.ts';
import express from 'express';
import { parseDevConfig } from './config.ts';
import { createDatabaseIfMissing } from './database/databases.ts';
import { DEMO_ACCOUNTS } from './demo/accounts.ts';
import { seedDemoOnce } from './demo/seedDemoOnce.ts';
import { TEST_PASSWORD } from './fixtures/users.ts';
import { createMailboxHandler } from './mail/createMailboxHandler.ts';
import { startMailReceiver } from './mail/startMailReceiver.ts';
import { sendLinkPageScript } from './sendLinkPageScript.ts';
import { FakeImageAnalyzer } from './standIns/FakeImageAnalyzer.ts';
import { FakeTranscriber } from './standIns/FakeTranscriber.ts';
import { MemoryMailer } from './standIns/MemoryMailer.ts';
import { plainHttpTransport } from './standIns/plainHttpTransport.ts';
import { startExpo } from './startExpo.ts';

const { values: options } = parseArgs({
  options: { client: { type: 'boolean', default: true } },
  allowNegative: true,
});

await runProcess(async (resources) => {
  const config = parseDevConfig({ PROCESS_ROLE: 'all' });
  await createDatabaseIfMissing(config.DATABASE_URL);

  const mailReceiver = resources.use(
    await startMailReceiver(({ to, subject }) => {
      console.log(`Mail to ${to}: ${subject}`);
    }),
  );
  const adapters: Adapters = {
    transport: plainHttpTransport,
    mailer: new SmtpMailer(mailReceiver.smtpUrl, config.MAIL_FROM),
    transcriber: new FakeTranscriber(),
    imageAnalyzer: new FakeImageAnalyzer(),
    pushSender: resources.use(createPushSender(config, systemClock)),
    blobStore: await createBlobStore(config),
    clock: systemClock,
    logger: createLogger(config.LOG_LEVEL),
  };
  const isLoopbackOnly = config.HOST === '127.0.0.1';
  const expo = options.client
    ? resources.use(await startExpo(config.PUBLIC_URL, isLoopbackOnly))
    : null;
  await seedDemoOnce(config, { ...adapters, mailer: new MemoryMailer() });

  const webHandler = express.Router();
  webHandler.get('/dev/mailbox', createMailboxHandler(mailReceiver.messages));
  webHandler.get(`${LINK_PAGE_FILES_PATH}/:fileName`, sendLinkPageScript);
  if (expo) webHandler.use(expo.proxyHandler);
  const server = await createServer(config, adapters, webHandler);
  resources.defer(server.closeServer);
  if (expo && server.httpServer) {
    console.log('Bundling the web app…');
    expo.proxyUpgrades(server.httpServer);
    await expo.waitUntilReady();
  }

  const logins = Object.values(DEMO_ACCOUNTS).map(
    ({ email, description }) => `  ${email.padEnd(28)}${description}`,
  );
  console.log(`
Sagitta is running at ${config.PUBLIC_URL}

Test logins, all with the password ${TEST_PASSWORD}
${logins.join('\n')}

Sign-in codes are printed here and listed at /dev/mailbox.
`);
});
