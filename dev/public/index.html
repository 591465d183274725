<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <link rel="icon" href="data:," />
    <title>%WEB_TITLE%</title>
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        margin: 0;
        overflow: hidden;
        background: #64748b;
      }
      #root {
        display: flex;
        overflow: hidden;
      }
      /* A phone draws no scroll bars, and its multi-line inputs grow with their text. */
      * {
        scrollbar-width: none;
      }
      textarea {
        field-sizing: content;
      }
      /* A swipeable row must not block vertical scrolling on a touch screen. */
      [style*='touch-action: none'] {
        touch-action: pan-y !important;
      }
      @media (hover: hover) and (min-width: 500px) {
        #root {
          width: 390px;
          margin: 0 auto;
          box-shadow: 0 0 48px rgb(0 0 0 / 30%);
        }
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
  </body>
</html>
