import { parseConfig } from './config.ts';
import { createModelAdapters } from './createModelAdapters.ts';
import { createServer } from './createServer.ts';
import { systemClock } from './infrastructure/clock.ts';
import { createWebAppHandler } from './infrastructure/http/createWebAppHandler.ts';
import { createLogger } from './infrastructure/logger.ts';
import { SmtpMailer } from './infrastructure/mail/SmtpMailer.ts';
import { runProcess } from './infrastructure/runProcess.ts';
import { createBlobStore } from './infrastructure/storage/createBlobStore.ts';
import { createPushSender } from './push/createPushSender.ts';

await runProcess(async (resources) => {
  const config = parseConfig(process.env);
  const server = await createServer(
    config,
    {
      ...createModelAdapters(config),
      mailer: new SmtpMailer(config.SMTP_URL, config.MAIL_FROM),
      pushSender: resources.use(createPushSender(config, systemClock)),
      blobStore: await createBlobStore(config),
      clock: systemClock,
      logger: createLogger(config.LOG_LEVEL),
    },
    createWebAppHandler(),
  );
  resources.defer(server.close);
  server.services.logger.info({ url: server.url }, 'server started');
});
