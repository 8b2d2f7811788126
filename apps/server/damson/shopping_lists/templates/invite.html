<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <meta name="robots" content="noindex" />
    <meta property="og:title" content="Join a shopping list on Damson" />
    <title>Join a shopping list on Damson</title>
    <style>
      :root {
        color-scheme: light dark;
        --background: #fafafa;
        --text: #171717;
        --muted-text: #666670;
        --primary: #6d28d9;
        --primary-tint: #f1ebfd;
        --on-primary: #ffffff;
      }
      @media (prefers-color-scheme: dark) {
        :root {
          --background: #141415;
          --text: #ededed;
          --muted-text: #a1a1a8;
          --primary: #b69cfb;
          --primary-tint: #2b2440;
          --on-primary: #1b1033;
        }
      }
      body {
        display: grid;
        place-items: center;
        min-height: 100dvh;
        margin: 0;
        background: var(--background);
        color: var(--text);
        font:
          1rem/1.5 system-ui,
          sans-serif;
        text-align: center;
      }
      main {
        max-width: 22rem;
        padding: 1.5rem;
      }
      h1 {
        margin: 0;
        font-size: 1.75rem;
        line-height: 1.2;
      }
      p {
        color: var(--muted-text);
      }
      .brand {
        color: var(--primary);
        font-size: 1.25rem;
        font-weight: 700;
      }
      .code {
        margin: 1.5rem 0 1rem;
        padding: 1.25rem 0.5rem;
        border-radius: 1rem;
        background: var(--primary-tint);
        color: var(--primary);
        font-size: min(2rem, 8vw);
        font-weight: 700;
        letter-spacing: 0.12em;
        -webkit-user-select: all;
        user-select: all;
      }
      a {
        display: block;
        padding: 0.875rem;
        border-radius: 1rem;
        background: var(--primary);
        color: var(--on-primary);
        font-weight: 600;
        text-decoration: none;
      }
    </style>
  </head>
  <body>
    <main>
      <p class="brand">Damson</p>
      <h1>You’re invited to a shopping list</h1>
      <p>Add items together and see each other’s ticks as you shop.</p>
      <p class="code">{{ code }}</p>
      <a href="damson://join/{{ code }}">Open in Damson</a>
      <p>No app yet? Install Damson, then join a list with this code. It works once, within 48&nbsp;hours.</p>
    </main>
  </body>
</html>
