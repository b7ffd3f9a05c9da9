import { spawn, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';

const START_TIMEOUT_MS = 180_000;
const TAIL_LINE_COUNT = 20;

interface ManagedProcessOptions {
  commandLine: [program: string, ...args: string[]];
  workingDirectory: string;
  environment: NodeJS.ProcessEnv;
  /** Matches the log line that ends the start. */
  startPattern: RegExp;
  onLogLine?: (line: string) => void;
}

/** A child process whose output is kept, and which can be started again after it has exited. */
export class ManagedProcess implements AsyncDisposable {
  /** A change takes effect at the next start. */
  readonly environment: NodeJS.ProcessEnv;
  /** A change takes effect at the next start. */
  workingDirectory: string;
  /** The lines of stdout and stderr, of every start. */
  readonly logLines: string[] = [];
  readonly #options: ManagedProcessOptions;
  #child?: ChildProcess;
  #closed?: Promise<unknown>;

  constructor(options: ManagedProcessOptions) {
    this.environment = options.environment;
    this.workingDirectory = options.workingDirectory;
    this.#options = options;
  }

  get processId(): number {
    return this.#child?.pid ?? NaN;
  }

  get isRunning(): boolean {
    return this.#child?.exitCode === null && this.#child.signalCode === null;
  }

  get logTail(): string {
    return this.logLines.slice(-TAIL_LINE_COUNT).join('\n');
  }

  /** Resolves once a log line matches `startPattern`. */
  async startProcess(): Promise<void> {
    const { commandLine, startPattern, onLogLine } = this.#options;
    const firstLineIndex = this.logLines.length;
    const [program, ...args] = commandLine;
    const child = spawn(program, args, {
      cwd: this.workingDirectory,
      stdio: ['ignore', 'pipe', 'pipe'],
      env: this.environment,
    });
    this.#child = child;
    const started = Promise.withResolvers<boolean>();
    this.#closed = once(child, 'close').finally(() => started.resolve(false));
    for (const input of [child.stdout, child.stderr]) {
      createInterface({ input }).on('line', (line) => {
        this.logLines.push(line);
        onLogLine?.(line);
        if (startPattern.test(line)) started.resolve(true);
      });
    }
    const timer = setTimeout(() => child.kill('SIGKILL'), START_TIMEOUT_MS);
    if (!(await started.promise.finally(() => clearTimeout(timer)))) {
      const output = this.logLines.slice(firstLineIndex).join('\n');
      throw new Error(
        `${commandLine.join(' ')} exited with ${child.exitCode ?? child.signalCode} before it started:\n${output}`,
      );
    }
  }

  /** Returns the exit code, or null if the signal ended the process. */
  async stopProcess(
    signal: NodeJS.Signals = 'SIGTERM',
  ): Promise<number | null> {
    this.#child?.kill(signal);
    await this.#closed;
    return this.#child?.exitCode ?? null;
  }

  async restartProcess(signal?: NodeJS.Signals): Promise<void> {
    await this.stopProcess(signal);
    await this.startProcess();
  }

  async [Symbol.asyncDispose](): Promise<void> {
    await this.stopProcess('SIGKILL');
  }
}
