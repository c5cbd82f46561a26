<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Arnika</title>
    <link rel="icon" href="data:," />
    <style>
      html {
        height: 100%;
        background: #dde3ea;
      }
      /* The transform keeps dialogs, which are fixed, inside the phone's width. */
      body {
        height: 100%;
        max-width: 430px;
        margin: 0 auto;
        overflow: clip;
        transform: translate(0);
      }
      #root {
        display: flex;
        height: 100%;
      }
      /* A phone detaches the screens that are not in front. Here they would stay in the focus order. */
      [aria-hidden='true']:has([tabindex]) {
        visibility: hidden;
      }
      /* A list on a screen with no layout reads its scroll position as 0, and comes back blank. */
      [style*='display: none']:has([tabindex]) {
        display: flex !important;
        visibility: hidden;
      }
      dialog {
        width: 240px;
        border: 3px dashed #92400e;
        border-radius: 12px;
        font:
          16px system-ui,
          sans-serif;
      }
      dialog button {
        display: block;
        width: 100%;
        min-height: 44px;
        margin-top: 8px;
        font: inherit;
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
  </body>
</html>
