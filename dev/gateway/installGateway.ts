import { writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import pWaitFor from 'p-wait-for';
import { build, type BuildOptions } from 'rolldown';
import bundlerConfig from '../../gateway/rolldown.config.ts';
import {
  createTemporaryDirectory,
  type TemporaryDirectory,
} from '../system/createTemporaryDirectory.ts';
import { ManagedProcess } from '../system/ManagedProcess.ts';

const SCRIPT_NAME = 'sagitta-gateway.mjs';

let bundle: Promise<string> | undefined;

async function buildBundle(): Promise<string> {
  const { output } = await build({
    ...(bundlerConfig as BuildOptions),
    write: false,
  });
  return output[0].code;
}

export class GatewayProcess extends ManagedProcess {
  /** Holds the script, `gateway.env` and `state/`. */
  readonly directory: TemporaryDirectory;

  constructor(directory: TemporaryDirectory) {
    super({
      commandLine: [process.execPath, path.join(directory.path, SCRIPT_NAME)],
      workingDirectory: tmpdir(),
      environment: {},
      startPattern: /"msg":"gateway started"/,
    });
    this.directory = directory;
  }

  listLogEntries(message: string): Record<string, unknown>[] {
    return this.logLines
      .filter((line) => line.includes(`"msg":"${message}`))
      .map((line) => JSON.parse(line) as Record<string, unknown>);
  }

  /** Waits until `count` lines, over all starts, have a `msg` that begins with `message`. */
  async waitForLog(
    message: string,
    { count = 1, timeoutMs = 90_000 } = {},
  ): Promise<void> {
    const isLogged = (): boolean =>
      this.listLogEntries(message).length >= count;
    await pWaitFor(() => isLogged() || !this.isRunning, {
      timeout: { milliseconds: timeoutMs, fallback: () => undefined },
    });
    if (!isLogged()) {
      throw new Error(`gateway did not log "${message}":\n${this.logTail}`);
    }
  }

  override async [Symbol.asyncDispose](): Promise<void> {
    await super[Symbol.asyncDispose]();
    await this.directory[Symbol.asyncDispose]();
  }
}

/** Puts the built gateway and its settings file in a temporary directory, far from node_modules. */
export async function installGateway(
  settings: Record<string, string | undefined>,
): Promise<GatewayProcess> {
  const code = await (bundle ??= buildBundle());
  const directory = await createTemporaryDirectory('gateway');
  await writeFile(path.join(directory.path, SCRIPT_NAME), code);
  await writeFile(
    path.join(directory.path, 'gateway.env'),
    Object.entries(settings).map(([name, value = '']) => `${name}=${value}\n`),
  );
  return new GatewayProcess(directory);
}
