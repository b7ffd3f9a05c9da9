import { once } from 'node:events';
import { HEARTBEAT_INTERVAL_SECONDS } from '@sagitta/core/reception/limits.ts';
import type { Logger } from 'pino';
import manifest from '../package.json' with { type: 'json' };
import type { Config } from './config.ts';
import { Backlog } from './forwarding/Backlog.ts';
import { TaskRunner } from './forwarding/TaskRunner.ts';
import { ChangeFeed } from './orthanc/ChangeFeed.ts';
import { OrthancClient } from './orthanc/OrthancClient.ts';
import { Poller } from './Poller.ts';
import { SagittaClient } from './sagitta/SagittaClient.ts';
import { lockDirectory } from './state/lockDirectory.ts';
import { StateDirectory } from './state/StateDirectory.ts';

const CHANGE_POLL_INTERVAL_MS = 500;
const MIN_HEARTBEAT_INTERVAL_MS = 1000;

/** Forwards until `signal` aborts. The state is consistent at every moment, so transfers are simply cut. */
export async function runGateway(
  config: Config,
  logger: Logger,
  signal: AbortSignal,
): Promise<void> {
  const aborted = once(signal, 'abort');
  await using _lock = await lockDirectory(config.STATE_DIRECTORY);
  const state = new StateDirectory(config.STATE_DIRECTORY);
  const backlog = new Backlog(state, config.ORTHANC_STABLE_AGE_SECONDS * 1000);
  const clients = new DisposableStack();
  const orthanc = clients.use(new OrthancClient(config));
  const sagitta = clients.use(new SagittaClient(config));
  const services = { config, logger, orthanc, sagitta, state, backlog };
  const { version } = manifest;

  const feed = new ChangeFeed(services);
  const changePoller = new Poller({
    serviceName: 'Orthanc',
    pollService: () => feed.readPage(),
    intervalMs: CHANGE_POLL_INTERVAL_MS,
    minIntervalMs: 0,
    logger,
  });
  const heartbeatPoller = new Poller({
    serviceName: 'Sagitta',
    pollService: () =>
      sagitta.sendHeartbeat({
        version,
        isOrthancReachable: changePoller.isAvailable,
        hasStalledStudy: backlog.hasStalledStudy(),
        backlogStudyCount: backlog.studyCount,
        backlogInstanceCount: backlog.countInstances(),
        ...state.refusals,
      }),
    intervalMs: HEARTBEAT_INTERVAL_SECONDS * 1000,
    minIntervalMs: MIN_HEARTBEAT_INTERVAL_MS,
    logger,
  });
  const runner = new TaskRunner(services, {
    canStartTasks: () =>
      !signal.aborted &&
      changePoller.isAvailable &&
      heartbeatPoller.isAvailable,
    onFailure: ({ study, instance }, error) => {
      if (signal.aborted) return;
      logger.warn(
        { studyId: study.id, instanceId: instance?.id, error },
        'transfer failed; retrying',
      );
      heartbeatPoller.suspendService(error);
    },
  });

  backlog.on('task', () => runner.startTasks());
  backlog.on('change', () => heartbeatPoller.requestPoll());
  changePoller.on('outage', () => heartbeatPoller.requestPoll());
  changePoller.on('recovery', () => {
    backlog.restartInactivityTimers();
    heartbeatPoller.requestPoll();
  });
  for (const poller of [changePoller, heartbeatPoller]) {
    poller.on('recovery', () => backlog.resumeAllStudies());
    poller.on('success', () => runner.startTasks());
  }

  logger.info({ version, studyCount: backlog.studyCount }, 'gateway started');
  // The first heartbeat has to know whether Orthanc is reachable.
  const firstPoll = Promise.race([
    once(changePoller, 'success'),
    once(changePoller, 'outage'),
    aborted,
  ]);
  await Promise.all([
    changePoller.runPolls(signal),
    firstPoll.then(() => heartbeatPoller.runPolls(signal)),
    aborted.then(() => clients.dispose()),
  ]);
  await runner.waitForTasks();
  logger.info('gateway stopped');
}
