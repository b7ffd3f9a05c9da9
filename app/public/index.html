<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content" />
    <title>Sagitta</title>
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
