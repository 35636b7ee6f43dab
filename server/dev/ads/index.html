<!DOCTYPE html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <meta name="color-scheme" content="dark light" />
    <title>Sample Lamp</title>
  </head>
  <body style="margin: 4rem 1rem; font-family: system-ui; text-align: center">
    <img src="icon.png" alt="" width="96" height="96" />
    <h1>Sample Lamp</h1>
    <p>An invented product, which the development build advertises.</p>
  </body>
</html>
