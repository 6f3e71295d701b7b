<!doctype html>
<html lang="en-GB">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Wrenchline demo</title>
    <link rel="icon" href="/preview/mark.svg" />
    <link rel="stylesheet" href="/page.css" />
    <script type="module" src="/page.js"></script>
  </head>
  <body>
    <iframe title="Phone"></iframe>
    <main>
      <header>
        <img src="/preview/mark.svg" alt="" width="52" height="52" />
        <h1>Wrench<span>line</span> demo</h1>
      </header>
      <p>
        The walk-in cooler at Quayside Hotel is above 8 °C. In the demo’s first minute that becomes
        an urgent order for Tomas. Sign in as him to finish it.
      </p>
      <section aria-labelledby="logins-heading">
        <h2 id="logins-heading">Logins</h2>
        <ul id="logins"></ul>
      </section>
      <section>
        <label><input id="no-signal" type="checkbox" /> Take the phone out of signal</label>
      </section>
      <section aria-labelledby="inbox-heading">
        <h2 id="inbox-heading">Inbox</h2>
        <ul id="inbox" aria-live="polite"></ul>
      </section>
    </main>
    <template id="login">
      <li>
        <div><strong></strong><small></small></div>
        <button type="button"></button>
      </li>
    </template>
    <template id="mail">
      <li>
        <details>
          <summary><strong></strong><small></small></summary>
          <pre></pre>
        </details>
        <button type="button"></button>
      </li>
    </template>
  </body>
</html>
