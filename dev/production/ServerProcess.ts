import type { Environment } from '@sagitta/server/config.ts';
import { PROJECT_DIRECTORY } from '../config.ts';
import { ManagedProcess } from '../system/ManagedProcess.ts';

/** One process of the production entry point. Its `LOG_LEVEL` must be info or debug. */
export class ServerProcess extends ManagedProcess {
  constructor(environment: Environment, onLogLine?: (line: string) => void) {
    super({
      commandLine: [process.execPath, 'server/src/main.ts'],
      workingDirectory: PROJECT_DIRECTORY,
      startPattern: /"msg":"server started"/,
      environment,
      onLogLine,
    });
  }

  get url(): string {
    const { TLS_CERTIFICATE_FILE, HOST, PORT } = this.environment;
    return `${TLS_CERTIFICATE_FILE ? 'https' : 'http'}://${HOST}:${PORT}`;
  }
}
