<!DOCTYPE html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover"
    />
    <link rel="icon" href="data:," />
    <title>Mac Control Pad</title>
    <style>
      html,
      body,
      #root {
        display: flex;
        flex: 1;
        height: 100%;
        min-width: 0;
        margin: 0;
        overflow: clip;
        background: #000;
      }
      /* The rules below remove browser behavior that a phone does not have. */
      body {
        user-select: none;
        -webkit-tap-highlight-color: transparent;
      }
      * {
        scrollbar-width: none;
      }
      svg {
        position: relative;
        flex-shrink: 0;
      }
      button {
        text-align: start;
      }
      input,
      textarea {
        outline: none;
      }
      [data-testid='drag-handle'] {
        touch-action: none;
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
    <script>
      // "?optimized" loads the bundle without development checks, as the benchmarks do.
      const isOptimized = new URLSearchParams(location.search).has('optimized');
      const script = document.createElement('script');
      script.src = `/dev/preview/index.bundle?platform=web&dev=${!isOptimized}&minify=false`;
      document.body.append(script);
    </script>
  </body>
</html>
