<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <title>Boat Captain Assistant</title>
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      /* Black until the theme is known, and nothing of the browser's own that is white or blue at night. */
      body {
        margin: 0;
        overflow: hidden;
        background: #000;
      }
      #root {
        display: flex;
      }
      * {
        scrollbar-width: none;
        -webkit-tap-highlight-color: transparent;
      }
      :focus-visible {
        outline: 2px solid var(--accent);
      }
      ::selection {
        background: var(--accent);
        color: var(--page);
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
  </body>
</html>
