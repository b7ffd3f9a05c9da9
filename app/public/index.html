<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content" />
    <title>Sagitta</title>
    <script>
      // On a case's URL, requests its first frame while the app loads. See fetchStream.web.ts.
      (() => {
        const [, caseId, viewerPath] =
          /\/cases\/([\da-f-]{36})(\/viewer)?$/.exec(location.pathname) ?? [];
        if (!caseId || !(viewerPath || matchMedia('(min-width: 75em)').matches))
          return;
        const session = JSON.parse(localStorage.getItem('sagitta.session'));
        const ownSession = JSON.parse(sessionStorage.getItem('sagitta.window'));
        const tenantId = ownSession?.tenantId ?? session?.tenantId;
        if (!session || !tenantId || session.isLocked || session.isExpired)
          return;
        const url = `${location.origin}/cases/${caseId}/first-frame`;
        const headers = {
          Accept: 'application/vnd.sagitta.frames;version=2',
          Authorization: `Bearer ${session.token}`,
          'X-Tenant-Id': tenantId,
        };
        const controller = new AbortController();
        const response = fetch(url, { headers, signal: controller.signal });
        response.catch(() => undefined);
        window.firstFrameRequest = { url, headers, controller, response };
      })();
    </script>
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      html {
        color-scheme: dark;
        background: light-dark(#ffffff, #0d0d0d);
      }
      body {
        margin: 0;
        overflow: hidden;
      }
      #root {
        display: flex;
      }
      * {
        scrollbar-width: thin;
      }
      input {
        text-overflow: ellipsis;
      }
      :focus-visible {
        outline: 2px solid light-dark(#017783, #46b7c6);
        outline-offset: 1px;
      }
      /* A field shows focus on its border, and a dialog or title isn't a control. */
      :is(input, textarea, h1, [role='dialog']):focus-visible {
        outline: none;
      }
      @media (prefers-reduced-motion: reduce) {
        * {
          animation: none !important;
          transition: none !important;
        }
      }
    </style>
  </head>
  <body>
    <noscript>Sagitta needs JavaScript.</noscript>
    <div id="root"></div>
  </body>
</html>
