import { Logger } from 'graphile-worker';

/** graphile-worker's own messages quote error text; its events are logged instead. */
export const silentWorkerLogger = new Logger(() => () => undefined);
