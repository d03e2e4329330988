<!doctype html>
<html lang="%LANG_ISO_CODE%">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <meta name="color-scheme" content="dark" />
    <meta name="referrer" content="no-referrer" />
    <link rel="manifest" href="/manifest.webmanifest" />
    <link rel="apple-touch-icon" href="/icons/maskable.png" />
    <title>%WEB_TITLE%</title>
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        overflow: hidden;
        background: #0e1214;
      }
      #root {
        display: flex;
      }
      /* Inside the control, where a card's edge cannot cut it off. */
      :focus-visible {
        outline-offset: -3px;
      }
    </style>
  </head>
  <body>
    <noscript>Tuckwell needs JavaScript.</noscript>
    <div id="root"></div>
  </body>
</html>
