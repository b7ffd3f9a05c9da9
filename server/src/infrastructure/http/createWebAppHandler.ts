import { globSync } from 'node:fs';
import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { LINK_PAGE_FILES_PATH } from '@sagitta/core/sharing/rules.ts';
import express, { type Router } from 'express';
import serveCompressedFiles from 'express-static-gzip';
import { allowInlineScript } from './allowInlineScript.ts';

const BUILD_DIRECTORY = path.join(import.meta.dirname, '../../../../app/dist');
export const WEB_DIRECTORY = path.join(BUILD_DIRECTORY, 'web');
const LINK_PAGE_DIRECTORY = path.join(BUILD_DIRECTORY, 'linkPage');

/** By URL. The names of their files hold a content hash. */
const IMMUTABLE_DIRECTORIES = {
  '/app/_expo': path.join(WEB_DIRECTORY, '_expo'),
  '/app/assets': path.join(WEB_DIRECTORY, 'assets'),
  [LINK_PAGE_FILES_PATH]: LINK_PAGE_DIRECTORY,
};

// The API also runs without a web build.
const [linkPageScriptName = 'main.js'] = globSync('main-*.js', {
  cwd: LINK_PAGE_DIRECTORY,
});
export const LINK_PAGE_SCRIPT_PATH = `${LINK_PAGE_FILES_PATH}/${linkPageScriptName}`;

/** Serves the output of `npm run build` under /app, and the script of the share link's page. */
export function createWebAppHandler(): Router {
  const router = express.Router();
  for (const [url, directory] of Object.entries(IMMUTABLE_DIRECTORIES)) {
    router.use(
      url,
      serveCompressedFiles(directory, {
        enableBrotli: true,
        orderPreference: ['br'],
        index: false,
        serveStatic: { immutable: true, maxAge: '1y', fallthrough: false },
      }),
    );
  }
  router.use('/app', express.static(WEB_DIRECTORY, { index: false }));
  router.get('/favicon.ico', express.static(WEB_DIRECTORY));
  router.get('/app/{*page}', async (_request, response) => {
    // sendFile reports a missing build.
    const html = await readFile(
      path.join(WEB_DIRECTORY, 'index.html'),
      'utf8',
    ).catch(() => '');
    const [, script = ''] = /<script>(.*?)<\/script>/s.exec(html) ?? [];
    allowInlineScript(response, script).sendFile('index.html', {
      root: WEB_DIRECTORY,
    });
  });
  return router;
}
