import type { Environment } from '@sagitta/server/config.ts';
import { PROJECT_DIRECTORY } from '../config.ts';
import { NodeProcess } from '../NodeProcess.ts';

/** One process of the production entry point. */
export class ServerProcess extends NodeProcess {
  constructor(environment: Environment, onLogLine?: (line: string) => void) {
    super({
      commandLine: ['server/src/main.ts'],
      workingDirectory: PROJECT_DIRECTORY,
      startMessage: 'server started',
      environment,
      onLogLine,
    });
  }

  get url(): string {
    const { TLS_CERTIFICATE_FILE, HOST, PORT } = this.environment;
    return `${TLS_CERTIFICATE_FILE ? 'https' : 'http'}://${HOST}:${PORT}`;
  }
}
