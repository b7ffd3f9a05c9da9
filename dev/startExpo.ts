import { spawn } from 'node:child_process';
import type { Server } from 'node:http';
import { createRequire } from 'node:module';
import type { Socket } from 'node:net';
import path from 'node:path';
import { setTimeout } from 'node:timers/promises';
import { StartupError } from '@sagitta/server/infrastructure/startupErrors.ts';
import type { RequestHandler } from 'express';
import getPort from 'get-port';
import { createProxyMiddleware } from 'http-proxy-middleware';
import { PROJECT_DIRECTORY } from './config.ts';

const APP_DIRECTORY = path.join(PROJECT_DIRECTORY, 'app');
const METRO_DEFAULT_PORT = 8081;
/** Expo answers any other path with its page and status 200, which would hide the API's 404. */
const EXPO_PATH_PATTERN =
  /^\/(app|assets|_expo|symbolicate|open-stack-frame)(\/|$)|\.(bundle|map|ico)$/;

export interface ExpoServer extends Disposable {
  port: number;
  /** Forwards pages, bundles and assets, so that the app and the API share an origin. */
  proxyHandler: RequestHandler;
  /** Forwards the WebSockets of Fast Refresh. */
  proxyUpgrades: (httpServer: Server) => void;
  /** Resolves once the web bundle is built. */
  waitUntilReady: () => Promise<void>;
}

/** Starts Expo's development server, which bundles for browsers and phones. */
export async function startExpo(
  publicUrl: string,
  isLoopbackOnly: boolean,
): Promise<ExpoServer> {
  const port = await getPort({ port: METRO_DEFAULT_PORT, host: 'localhost' });
  const url = `http://localhost:${port}`;
  const cliPath = createRequire(`${APP_DIRECTORY}/`).resolve('expo/bin/cli');
  const hostFlag = isLoopbackOnly ? '--localhost' : '--lan';
  const child = spawn(
    process.execPath,
    [cliPath, 'start', hostFlag, '--port', `${port}`],
    {
      cwd: APP_DIRECTORY,
      stdio: ['ignore', 'ignore', 'inherit'],
      env: {
        ...process.env,
        EXPO_NO_TELEMETRY: '1',
        EXPO_NO_TYPESCRIPT_SETUP: '1',
        EXPO_OFFLINE: '1',
        EXPO_PUBLIC_SERVER_URL: publicUrl,
      },
    },
  );
  const proxy = createProxyMiddleware({
    target: url,
    // Expo serves public/ at the root, and only the export moves it under /app.
    pathRewrite: { '^/app(?=/serviceWorker\\.js$)': '' },
  });

  async function waitUntilReady(): Promise<void> {
    while (child.exitCode === null && child.signalCode === null) {
      const page = await fetch(`${url}/app/`).catch(() => null);
      if (page) {
        const bundlePath = /<script src="([^"]+)"/.exec(await page.text())?.[1];
        // A bundling error is shown in the browser, and is fixed without a restart.
        if (bundlePath) await (await fetch(new URL(bundlePath, url))).bytes();
        return;
      }
      await setTimeout(250);
    }
    throw new StartupError(`expo start exited with code ${child.exitCode}`);
  }

  return {
    port,
    waitUntilReady,
    proxyHandler(request, response, next) {
      if (!EXPO_PATH_PATTERN.test(request.path)) return next();
      // Fast Refresh evaluates code, which the production policy forbids.
      response.removeHeader('Content-Security-Policy');
      return proxy(request, response, next);
    },
    proxyUpgrades(httpServer) {
      httpServer.on('upgrade', (request, socket, head) => {
        if (request.url?.startsWith('/socket.io/')) return;
        proxy.upgrade(request, socket as Socket, head);
      });
    },
    [Symbol.dispose]: () => void child.kill(),
  };
}
