<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <meta name="theme-color" content="#1B5E20" />
    <meta name="color-scheme" content="only light" />
    <title>Field Survey</title>
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        overflow: hidden;
        background: #f5f5f5;
      }
      #root {
        display: flex;
      }
      /* Text fields show their focus with a green border. */
      input,
      textarea {
        outline: none;
      }
      :focus-visible:not(input, textarea) {
        outline: 2px solid #1565c0;
        outline-offset: 1px;
      }
    </style>
  </head>
  <body>
    <noscript>Field Survey needs JavaScript. Turn it on and reload this page.</noscript>
    <div id="root"></div>
  </body>
</html>
