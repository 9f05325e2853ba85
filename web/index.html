<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <meta name="description" content="A Pomodoro timer for people who work on a walking pad." />
    <meta name="theme-color" media="(prefers-color-scheme: light)" content="#ffffff" />
    <meta name="theme-color" content="#000000" />
    <title>Ambledoro</title>
    <link rel="icon" href="/favicon.png" />
    <link rel="apple-touch-icon" href="/apple-touch-icon.png" />
    <link rel="preload" href="../assets/fonts/Manrope-Medium.ttf" as="font" crossorigin />
    <link rel="preload" href="../assets/fonts/Manrope-Bold.ttf" as="font" crossorigin />
    <link rel="preload" href="../assets/fonts/Manrope-ExtraBold.ttf" as="font" crossorigin />
    <script>
      // The first use of each of these is slow. Here it overlaps with loading the app.
      indexedDB.databases();
      new Intl.DateTimeFormat().format();
      new Intl.NumberFormat().format(0);
    </script>
    <link rel="stylesheet" href="./page.css" />
    <script type="module" src="./main.tsx"></script>
  </head>
  <body>
    <main id="root"></main>
    <div id="splash">
      <img src="/splash.svg" alt="Ambledoro" width="96" height="96" />
      <noscript>Ambledoro needs JavaScript.</noscript>
    </div>
    <script>
      // Likewise, or the first layout would wait for each font to be decoded.
      document.fonts.forEach(font => font.load().catch(() => {}));
    </script>
  </body>
</html>
