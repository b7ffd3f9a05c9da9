import type { ParseArgsOptionsConfig } from 'node:util';
import type { MaintenanceServices } from '../maintenance/MaintenanceServices.ts';

export interface Command {
  options: ParseArgsOptionsConfig;
  /** Returns the exit code. */
  runCommand: (
    services: MaintenanceServices,
    options: Record<string, unknown>,
    printLine: (line: string) => void,
  ) => Promise<number>;
}
