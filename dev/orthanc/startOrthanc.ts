import { existsSync } from 'node:fs';
import { writeFile } from 'node:fs/promises';
import path from 'node:path';
import which from 'which';
import { createTemporaryDirectory } from '../system/createTemporaryDirectory.ts';
import { findFreePort } from '../system/findFreePort.ts';
import { ManagedProcess } from '../system/ManagedProcess.ts';

export type OrthancPlugin =
  'DicomWeb' | 'PostgreSQLIndex' | 'PostgreSQLStorage';

export interface OrthancOptions {
  /** Options of `orthanc.json`. The ports and directories are always temporary ones. */
  configuration?: Record<string, unknown>;
  plugins?: OrthancPlugin[];
}

/** `stop` keeps its data and ports for the next `start`. Disposal deletes the data. */
export interface Orthanc extends ManagedProcess {
  url: string;
  /** Open only if `configuration` has a `DicomAet`. */
  dicomPort: number;
  storageDirectory: string;
}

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
  const directory = resources.use(await createTemporaryDirectory('orthanc'));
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

  const orthanc = new ManagedProcess({
    commandLine: [orthancPath, configurationPath],
    workingDirectory: directory.path,
    environment: process.env,
    startPattern: /Orthanc has started/,
  });
  resources.defer(async () => void (await orthanc.stopProcess('SIGKILL')));
  await orthanc.startProcess();
  const ownedResources = resources.move();
  return Object.assign(orthanc, {
    url: `http://127.0.0.1:${httpPort}`,
    dicomPort,
    storageDirectory,
    [Symbol.asyncDispose]: () => ownedResources.disposeAsync(),
  });
}
