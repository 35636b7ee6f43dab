<!DOCTYPE html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <meta http-equiv="refresh" content="5" />
    <title>Dev inbox · Mac Control Pad</title>
    <style>
      body {
        max-width: 36rem;
        margin: 2.5rem auto;
        padding: 0 1.25rem;
        background: #000;
        color: #eee;
        font: 1rem/1.5 system-ui, sans-serif;
      }
      h2 {
        margin-top: 2rem;
        color: #999;
        font-size: 0.75rem;
        text-transform: uppercase;
      }
      article {
        margin: 0.5rem 0;
        padding: 0.9rem;
        border: 1px solid #222;
        border-radius: 1rem;
        background: #111;
      }
      strong {
        display: block;
        user-select: all;
      }
      .code {
        color: #2ed373;
        font-size: 2rem;
        font-weight: 300;
        letter-spacing: 0.15em;
      }
    </style>
  </head>
  <body>
    <h1>Dev inbox</h1>
    <p>
      Sign in with any address. Its code appears here, and no mail leaves this
      computer.
    </p>
    <h2>Sign-in codes</h2>
    {{range .}}
    <article>
      <strong class="code">{{.Code}}</strong> {{.Recipient}} ·
      {{.ReceivedAt.Format "15:04:05"}}
    </article>
    {{else}}
    <article>
      None yet. In the app, open Settings, then Pro &amp; Account.
    </article>
    {{end}}
    <h2>Test logins</h2>
    <article>
      <strong>pro@example.com</strong> Has Pro. Starts with both slots free.
    </article>
    <article>
      <strong>full@example.com</strong> Has Pro. Starts with both slots in use.
    </article>
  </body>
</html>
