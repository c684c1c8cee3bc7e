<!doctype html>
<html lang="ko">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <meta name="color-scheme" content="only light" />
    <meta name="theme-color" content="#0f172a" />
    <title>Guesthouse</title>
    <link rel="icon" href="/app/icons/192.png" />
    <link rel="apple-touch-icon" href="/app/icons/maskable.png" />
    <link rel="manifest" href="/app/manifest.json" />
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        overflow: hidden;
        background: #f8fafc;
        /* Korean wraps between words, as it is read. */
        word-break: keep-all;
      }
      #root {
        display: flex;
      }
      :focus-visible {
        outline: 2px solid #f97316;
        outline-offset: -2px;
      }
      /* A dialog's backdrop takes the focus first. */
      [aria-hidden="true"]:focus-visible {
        outline: none;
      }
    </style>
  </head>
  <body>
    <noscript>JavaScript가 필요합니다. This app needs JavaScript.</noscript>
    <div id="root"></div>
  </body>
</html>
