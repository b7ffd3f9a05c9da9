import type { Logger } from 'pino';
import type { Config } from './config.ts';
import type { Backlog } from './forwarding/Backlog.ts';
import type { OrthancClient } from './orthanc/OrthancClient.ts';
import type { SagittaClient } from './sagitta/SagittaClient.ts';
import type { StateDirectory } from './state/StateDirectory.ts';

export interface Services {
  config: Config;
  logger: Logger;
  orthanc: OrthancClient;
  sagitta: SagittaClient;
  state: StateDirectory;
  backlog: Backlog;
}
