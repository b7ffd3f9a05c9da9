import type { LaunchOptions } from '@playwright/test';
import which from 'which';

// The headless shell opens a page in a third of the time.
const EXECUTABLE_NAMES = [
  'chromium-headless-shell',
  'chromium',
  'chromium-browser',
  'google-chrome',
];

/** Launch options for the Chromium in `CHROMIUM_PATH` or on PATH. */
export function getChromiumOptions(): LaunchOptions {
  const executablePath =
    process.env.CHROMIUM_PATH ||
    EXECUTABLE_NAMES.map((name) => which.sync(name, { nothrow: true })).find(
      Boolean,
    );
  if (!executablePath) {
    throw new Error('Chromium is not on PATH; set CHROMIUM_PATH');
  }
  return {
    executablePath,
    args: [
      '--disable-gpu-compositing',
      '--disable-gpu-rasterization',
      '--disable-accelerated-2d-canvas',
      '--disable-quic',
    ],
  };
}
