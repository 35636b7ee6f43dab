<!DOCTYPE html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <meta name="color-scheme" content="dark light" />
    <title>Privacy · Mac Control Pad</title>
    <style>
      body {
        max-width: 42rem;
        margin: 3rem auto;
        padding: 0 1.25rem;
        font: 1rem/1.55 system-ui, sans-serif;
      }
      h2 {
        margin-top: 2rem;
        font-size: 1.15rem;
      }
      dt {
        margin-top: 0.75rem;
        font-weight: 600;
      }
      dd {
        margin: 0;
      }
    </style>
  </head>
  <body>
    <h1>Privacy at Mac Control Pad</h1>
    <p>
      Your layouts, macros, keys, themes, plugins and voice commands stay on
      your device and your computer. This server never receives them. You need
      an account only for Pro.
    </p>

    <h2>What this server stores</h2>
    <dl>
      <dt>Your e-mail address</dt>
      <dd>
        To send sign-in codes and to hold your purchase. An account with no
        purchase and no signed-in device is deleted within two days.
      </dd>
      <dt>Your signed-in devices</dt>
      <dd>
        Each one's name, an identifier used by this app alone, and when it last
        checked Pro. A device is removed when you sign out or release it, or
        after a year without contact.
      </dd>
      <dt>Your purchase</dt>
      <dd>
        The store's reference to it, which is checked with Apple or Google for
        refunds. The server never sees your payment details.
      </dd>
      <dt>Request counts</dt>
      <dd>
        To prevent abuse, under a keyed hash of your network or e-mail address,
        for up to two days.
      </dd>
    </dl>

    <h2>Weather</h2>
    <p>
      The app sends a city, or your position rounded to about a kilometre,
      without your account. The server passes it to its weather source without
      your network address. Locations are held in a temporary cache, and are
      never written to the database or the logs.
    </p>

    <h2>Deleting your data</h2>
    <p>
      In the app, open Settings, then Pro &amp; Account, then Delete account.
      Your address and devices are removed at once. Only the reference to a
      refunded purchase is kept, with no link to you.
    </p>
  </body>
</html>
