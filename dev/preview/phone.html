<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Gatelight</title>
    <link rel="icon" href="data:," />
    <style>
      * {
        scrollbar-width: none;
      }
      body {
        margin: 0;
        overflow: hidden;
        background: #000;
      }
      input,
      textarea {
        outline: none;
      }
      #root {
        display: flex;
        height: 100vh;
      }
      #splash {
        margin: auto;
        color: #c5c5c5;
        font-family: system-ui, sans-serif;
      }
    </style>
  </head>
  <body>
    <div id="root"><p id="splash">Starting Gatelight…</p></div>
    <script type="module" src="./phone-entry.tsx"></script>
  </body>
</html>
