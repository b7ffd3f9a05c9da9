import { StartupError } from './startupErrors.ts';

/** Runs `startServices`, then releases what it registered on SIGINT, SIGTERM or its own failure. */
export async function runProcess(
  startServices: (resources: AsyncDisposableStack) => Promise<void>,
): Promise<void> {
  try {
    await using resources = new AsyncDisposableStack();
    const signalReceived = new Promise((resolve) => {
      process.on('SIGINT', resolve).on('SIGTERM', resolve);
    });
    await Promise.race([startServices(resources), signalReceived]);
    await signalReceived;
  } catch (error) {
    console.error(error instanceof StartupError ? error.message : error);
    process.exitCode = 1;
  }
  process.exit();
}
