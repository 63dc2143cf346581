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
      }
      input,
      textarea {
        outline: none;
      }
      #root {
        display: flex;
        height: 100vh;
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
    <script type="module" src="./phone-entry.tsx"></script>
  </body>
</html>
