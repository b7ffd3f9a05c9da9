import { spawn, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import type { Environment } from '@sagitta/server/config.ts';
import { PROJECT_DIRECTORY } from '../config.ts';

const START_TIMEOUT_MS = 180_000;

/** One process of the production entry point, which can be started again after it has exited. */
export class ServerProcess implements AsyncDisposable {
  /** A change takes effect at the next start. */
  readonly environment: Environment;
  /** The checkout to run. A change takes effect at the next start. */
  projectDirectory = PROJECT_DIRECTORY;
  /** The lines of stdout and stderr, of every start. */
  readonly logLines: string[] = [];
  /** The address that it has logged at its start. */
  url = '';
  readonly #onLogLine?: (line: string) => void;
  #child?: ChildProcess;
  #closed?: Promise<unknown>;

  constructor(environment: Environment, onLogLine?: (line: string) => void) {
    this.environment = environment;
    this.#onLogLine = onLogLine;
  }

  get processId(): number {
    return this.#child?.pid ?? NaN;
  }

  get isRunning(): boolean {
    return this.#child?.exitCode === null && this.#child.signalCode === null;
  }

  /** Resolves once the process has logged its start, so `LOG_LEVEL` must be info or debug. */
  async start(): Promise<void> {
    const firstLineIndex = this.logLines.length;
    const child = spawn(process.execPath, ['server/src/main.ts'], {
      cwd: this.projectDirectory,
      stdio: ['ignore', 'pipe', 'pipe'],
      env: this.environment,
    });
    this.#child = child;
    const started = Promise.withResolvers<boolean>();
    this.#closed = once(child, 'close').finally(() => started.resolve(false));
    for (const input of [child.stdout, child.stderr]) {
      createInterface({ input }).on('line', (line) => {
        this.logLines.push(line);
        this.#onLogLine?.(line);
        if (!line.includes('"msg":"server started"')) return;
        this.url = (JSON.parse(line) as { url?: string }).url ?? '';
        started.resolve(true);
      });
    }
    const timer = setTimeout(() => child.kill('SIGKILL'), START_TIMEOUT_MS);
    if (!(await started.promise.finally(() => clearTimeout(timer)))) {
      const output = this.logLines.slice(firstLineIndex).join('\n');
      throw new Error(
        `server exited with ${child.exitCode ?? child.signalCode} before it started:\n${output}`,
      );
    }
  }

  /** Returns the exit code, or null if the signal ended the process. */
  async stop(signal: NodeJS.Signals = 'SIGTERM'): Promise<number | null> {
    this.#child?.kill(signal);
    await this.#closed;
    return this.#child?.exitCode ?? null;
  }

  async restart(signal?: NodeJS.Signals): Promise<void> {
    await this.stop(signal);
    await this.start();
  }

  async [Symbol.asyncDispose](): Promise<void> {
    await this.stop('SIGKILL');
  }
}
