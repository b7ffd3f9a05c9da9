import { parseConfig } from './config.ts';
import { createModelAdapters } from './createModelAdapters.ts';
import { createServer } from './createServer.ts';
import { systemClock } from './infrastructure/clock.ts';
import { createWebAppHandler } from './infrastructure/http/createWebAppHandler.ts';
import { TlsTransport } from './infrastructure/http/TlsTransport.ts';
import { createLogger } from './infrastructure/logger.ts';
import { SmtpMailer } from './infrastructure/mail/SmtpMailer.ts';
import { runProcess } from './infrastructure/runProcess.ts';
import { createBlobStore } from './infrastructure/storage/createBlobStore.ts';
import { requireMatchingStore } from './maintenance/requireMatchingStore.ts';
import { productionChecks } from './productionChecks.ts';
import { createPushSender } from './push/createPushSender.ts';
import { LOAD_BALANCER_REQUIREMENTS } from './system/loadBalancerRequirements.ts';

/** For closing connections and threads, after the requests have been aborted. */
const EXIT_GRACE_SECONDS = 2;

await runProcess(async (resources) => {
  const config = parseConfig(process.env, {}, productionChecks);
  const logger = createLogger(config.LOG_LEVEL);
  // Node would print the error's message, which may quote patient data.
  process.on('uncaughtException', (error) => {
    logger.error({ error }, 'uncaught exception');
    process.exit(1);
  });
  const blobStore = await createBlobStore(config);
  await requireMatchingStore(config, blobStore);
  const server = await createServer(
    config,
    {
      ...createModelAdapters(config),
      transport: new TlsTransport(config, logger),
      mailer: new SmtpMailer(config.SMTP_URL, config.MAIL_FROM),
      pushSender: resources.use(createPushSender(config, systemClock)),
      blobStore,
      clock: systemClock,
      logger,
    },
    createWebAppHandler(),
  );
  resources.defer(async () => {
    logger.info('server stopping');
    const timeoutSeconds =
      config.SHUTDOWN_DELAY_SECONDS +
      config.SHUTDOWN_TIMEOUT_SECONDS +
      EXIT_GRACE_SECONDS;
    setTimeout(() => {
      logger.error(
        'server stopped at SHUTDOWN_TIMEOUT_SECONDS, unfinished jobs will run again',
      );
      process.exit(1);
    }, timeoutSeconds * 1000);
    await server.closeServer();
    logger.info('server stopped');
  });
  const { url, metricsUrl } = server;
  logger.info(
    {
      role: config.PROCESS_ROLE,
      url,
      metricsUrl,
      loadBalancer: url && LOAD_BALANCER_REQUIREMENTS,
    },
    'server started',
  );
});
