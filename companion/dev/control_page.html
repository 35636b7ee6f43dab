<!DOCTYPE html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Stand-in computer</title>
    <style>
      body {
        margin: 0;
        padding: 24px;
        background: #000;
        color: #eee;
        font: 14px system-ui, sans-serif;
      }
      main {
        display: grid;
        grid-template-columns: repeat(auto-fit, minmax(340px, 1fr));
        gap: 16px;
        align-items: start;
      }
      section {
        padding: 4px 18px 18px;
        border: 1px solid #222;
        border-radius: 16px;
        background: #111;
      }
      h2 {
        margin: 18px 0 8px;
        color: #999;
        font-size: 11px;
        letter-spacing: 0.5px;
        text-transform: uppercase;
      }
      button {
        margin: 0 6px 6px 0;
        padding: 8px 14px;
        border: 1px solid #333;
        border-radius: 20px;
        background: #1a1a1a;
        color: inherit;
        font: inherit;
        cursor: pointer;
      }
      button:active {
        border-color: #2ed373;
        background: #1a3a2a;
      }
      #pairing-code {
        color: #2ed373;
        font-size: 52px;
        font-weight: 200;
        letter-spacing: 8px;
      }
      #events {
        max-height: 80vh;
        margin: 0;
        overflow: auto;
        line-height: 1.6;
      }
    </style>
  </head>
  <body>
    <h1>Stand-in computer</h1>
    <main>
      <section id="controls">
        <h2>Pairing code</h2>
        <div id="pairing-code"></div>
      </section>
      <section>
        <h2>Recorded events, newest first</h2>
        <pre id="events"></pre>
      </section>
    </main>
    <script type="module">
      const POLL_INTERVAL_MS = 250;
      const VISIBLE_EVENT_COUNT = 200;
      const readValue = async name => (await fetch(`/api/${name}`)).json();
      const createElement = (tagName, properties) =>
        Object.assign(document.createElement(tagName), properties);

      for (const [group, buttons] of Map.groupBy(
        await readValue('buttons'),
        button => button.group,
      )) {
        document.querySelector('#controls').append(
          createElement('h2', { textContent: group }),
          ...buttons.map(({ label, name, body }) =>
            createElement('button', {
              textContent: label,
              onclick: () =>
                fetch(`/api/${name}`, {
                  method: 'POST',
                  body: JSON.stringify(body),
                }),
            }),
          ),
        );
      }

      setInterval(async () => {
        document.querySelector('#pairing-code').textContent =
          (await readValue('pairing-code')) ?? '––––––';
        document.querySelector('#events').textContent = (
          await readValue('events')
        )
          .slice(-VISIBLE_EVENT_COUNT)
          .reverse()
          .map(
            ({ type, value }) => `${type.padEnd(12)} ${JSON.stringify(value)}`,
          )
          .join('\n');
      }, POLL_INTERVAL_MS);
    </script>
  </body>
</html>
