import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { existsSync } from 'node:fs';
import { mkdtempDisposable, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { setTimeout } from 'node:timers/promises';
import which from 'which';
import { findFreePort } from '../production/findFreePort.ts';

export type OrthancPlugin =
  'DicomWeb' | 'PostgreSQLIndex' | 'PostgreSQLStorage';

export interface OrthancOptions {
  /** Options of `orthanc.json`. The ports and directories are always temporary ones. */
  configuration?: Record<string, unknown>;
  plugins?: OrthancPlugin[];
}

export interface Orthanc extends AsyncDisposable {
  url: string;
  /** Open only if `configuration` has a `DicomAet`. */
  dicomPort: number;
  storageDirectory: string;
  processId: number;
  /** The end of its log since the last start. */
  log: string;
  /** Ends the process and keeps its data, which only disposal deletes. */
  stop: (signal?: NodeJS.Signals) => Promise<void>;
  /** Starts it again after `stop`, on the same ports. */
  start: () => Promise<void>;
}

const START_TIMEOUT_MS = 60_000;
const MAX_LOG_LENGTH = 4000;

// Debian installs it in /usr/sbin, which an ordinary user's PATH lacks.
export const orthancPath = which.sync('Orthanc', {
  path: [process.env.PATH, '/usr/sbin'].join(path.delimiter),
  nothrow: true,
});

function getPluginPath(plugin: OrthancPlugin): string {
  return path.join(
    orthancPath ?? '',
    `../../share/orthanc/plugins/libOrthanc${plugin}.so`,
  );
}

export function hasOrthanc(plugins: OrthancPlugin[] = []): boolean {
  return orthancPath !== null && plugins.map(getPluginPath).every(existsSync);
}

/** Runs Orthanc on a temporary directory. It cannot bind to loopback, so it refuses remote HTTP clients instead. */
export async function startOrthanc({
  configuration = {},
  plugins = [],
}: OrthancOptions = {}): Promise<Orthanc> {
  if (!orthancPath) throw new Error('Orthanc is not on PATH or in /usr/sbin');
  await using resources = new AsyncDisposableStack();
  const directory = resources.use(
    await mkdtempDisposable(path.join(tmpdir(), 'sagitta-orthanc-')),
  );
  const httpPort = await findFreePort();
  const dicomPort = await findFreePort();
  const storageDirectory = path.join(directory.path, 'storage');
  const configurationPath = path.join(directory.path, 'orthanc.json');
  await writeFile(
    configurationPath,
    JSON.stringify({
      DicomServerEnabled: 'DicomAet' in configuration,
      ...configuration,
      HttpPort: httpPort,
      DicomPort: dicomPort,
      RemoteAccessAllowed: false,
      StorageDirectory: storageDirectory,
      IndexDirectory: storageDirectory,
      Plugins: plugins.map(getPluginPath),
    }),
  );

  const orthanc: Orthanc = {
    url: `http://127.0.0.1:${httpPort}`,
    dicomPort,
    storageDirectory,
    processId: NaN,
    log: '',
    stop: () => Promise.resolve(),
    start: async () => {
      const child = spawn(orthancPath, [configurationPath], {
        stdio: ['ignore', 'ignore', 'pipe'],
      });
      const closed = once(child, 'close');
      orthanc.processId = child.pid ?? NaN;
      orthanc.stop = async (signal) => {
        child.kill(signal);
        await closed;
      };
      orthanc.log = '';
      child.stderr.setEncoding('utf8').on('data', (text: string) => {
        orthanc.log = (orthanc.log + text).slice(-MAX_LOG_LENGTH);
      });
      const deadline = Date.now() + START_TIMEOUT_MS;
      while (!orthanc.log.includes('Orthanc has started')) {
        if (child.stderr.closed || Date.now() > deadline) {
          throw new Error(`Orthanc did not start:\n${orthanc.log}`);
        }
        await setTimeout(25);
      }
    },
    [Symbol.asyncDispose]: () => ownedResources.disposeAsync(),
  };
  resources.defer(() => orthanc.stop('SIGKILL'));
  await orthanc.start();
  const ownedResources = resources.move();
  return orthanc;
}
