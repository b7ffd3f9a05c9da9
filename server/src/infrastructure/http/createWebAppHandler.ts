import path from 'node:path';
import { LINK_PAGE_SCRIPT_PATH } from '@sagitta/core/sharing/rules.ts';
import compression from 'compression';
import express, { type Router } from 'express';

export const WEB_DIRECTORY = path.join(
  import.meta.dirname,
  '../../../../app/dist/web',
);

/** Serves the output of `npm run build` under /app, and the script of the share link's page. */
export function createWebAppHandler(): Router {
  const router = express.Router();
  router.use('/app', compression());
  // File names in these directories hold a content hash.
  for (const directory of ['_expo', 'assets']) {
    router.use(
      `/app/${directory}`,
      express.static(path.join(WEB_DIRECTORY, directory), {
        immutable: true,
        maxAge: '1y',
        fallthrough: false,
      }),
    );
  }
  router.use('/app', express.static(WEB_DIRECTORY));
  router.get('/favicon.ico', express.static(WEB_DIRECTORY));
  router.get('/app/*page', (_request, response) => {
    response.sendFile('index.html', { root: WEB_DIRECTORY });
  });
  router.get(LINK_PAGE_SCRIPT_PATH, compression(), (_request, response) => {
    response.sendFile('main.js', {
      root: path.join(WEB_DIRECTORY, '../linkPage'),
    });
  });
  return router;
}
