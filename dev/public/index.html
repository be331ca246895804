<!doctype html>
<html lang="en-GB">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <link rel="icon" href="data:," />
    <title>Rinktrace preview</title>
    <style>
      html,
      body,
      #root {
        height: 100%;
        margin: 0;
        overflow: hidden;
      }
      #root {
        display: flex;
      }
    </style>
  </head>
  <!--
    Undocumented Expo behaviour: it inserts the script for package.json's "main" before the body's closing tag.
    This file omits that tag so that only the preview entry point loads. test/e2e/preview.spec.ts covers it.
  -->
  <body>
    <div id="root"></div>
    <script src="/dev/index.bundle?platform=web&dev=true" defer></script>
