// Usage: node sagitta-gateway.mjs [settings file]
import { existsSync } from 'node:fs';
import path from 'node:path';
import { parseConfig } from './config.ts';
import { readSettingsFile } from './readSettingsFile.ts';
import { StartupError } from './errors.ts';
import { createLogger } from './logger.ts';
import { runGateway } from './runGateway.ts';

// A service's working directory is arbitrary, so nothing is relative to it.
const defaultSettingsPath = path.join(import.meta.dirname, 'gateway.env');
const [settingsPath = defaultSettingsPath] = process.argv.slice(2);

const shutdown = new AbortController();
// SIGBREAK is Ctrl+Break on Windows.
for (const signalName of ['SIGINT', 'SIGTERM', 'SIGBREAK']) {
  process.on(signalName, () => shutdown.abort());
}

try {
  // Notepad may have saved it as gateway.env.txt, so its absence is reported.
  const needsSettingsFile =
    settingsPath !== defaultSettingsPath || !process.env.SAGITTA_URL;
  const fileSettings =
    needsSettingsFile || existsSync(settingsPath)
      ? readSettingsFile(settingsPath)
      : {};
  const config = parseConfig(
    [fileSettings, process.env],
    path.dirname(settingsPath),
  );
  await runGateway(config, createLogger(config.LOG_LEVEL), shutdown.signal);
} catch (error) {
  if (!(error instanceof StartupError)) throw error;
  console.error(error.message);
  process.exitCode = 1;
}
