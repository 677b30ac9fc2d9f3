<!doctype html>
<html>
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Sallang</title>
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      /* keep-all wraps Korean between words, as the app does on iOS. */
      body {
        overflow: hidden;
        word-break: keep-all;
      }
      #root {
        display: flex;
      }
      /* react-native-web ignores thumbColor while a switch is on. */
      div:has(+ input[role='switch']) {
        background-color: #fff !important;
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
  </body>
</html>
