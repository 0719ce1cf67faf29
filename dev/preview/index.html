<!doctype html>
<html lang="en-GB">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width" />
    <title>Rallykin demo</title>
    <link rel="icon" href="data:," />
    <style>
      body {
        margin: 0;
        padding: 16px;
        background: #e3e9ed;
        color: #1f2937;
        font:
          16px system-ui,
          sans-serif;
        text-align: center;
      }
      h1 {
        margin: 0;
        font-size: 22px;
      }
      p {
        margin: 4px 0 12px;
      }
      a {
        color: #006b7c;
      }
      main {
        display: flex;
        flex-wrap: wrap;
        justify-content: center;
        gap: 24px;
      }
      figure {
        margin: 0;
      }
      figcaption {
        display: flex;
        justify-content: space-between;
        padding: 0 16px 8px;
      }
      iframe {
        width: 375px;
        height: clamp(640px, 100vh - 150px, 844px);
        border: 6px solid #161c24;
        border-radius: 32px;
        background: #007b8e;
      }
    </style>
  </head>
  <body>
    <h1>Rallykin</h1>
    <p>
      On Martin’s phone, open Team and press “Call the team”. Or start afresh on a
      <a href="/app/" target="_blank">signed-out phone</a>.
    </p>
    <main></main>
    <template>
      <figure>
        <figcaption>
          <strong></strong>
          <label><input type="checkbox" /> Use my camera</label>
        </figcaption>
        <iframe allow="camera; microphone; autoplay; clipboard-write"></iframe>
      </figure>
    </template>
    <script type="module" src="./sideBySide.ts"></script>
  </body>
</html>
