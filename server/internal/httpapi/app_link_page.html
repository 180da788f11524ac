<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <meta name="robots" content="noindex" />
    <title>{{.Title}}</title>
    <style>
      body { display: grid; place-items: center; min-height: 100vh; margin: 0; background: linear-gradient(#d2042d, #0a0a0a 60%); color: #fff; font: 16px/1.5 system-ui, sans-serif; }
      main { max-width: 360px; padding: 24px; }
      h1 { font-size: 34px; font-weight: 900; line-height: 1.1; }
      a { display: block; padding: 16px; border-radius: 16px; background: #fff; color: #1a1a1a; font-weight: 700; text-align: center; text-decoration: none; }
    </style>
  </head>
  <body>
    <main>
      <h1>{{.Title}}</h1>
      <a href="{{.FormatAppURL}}">Open Roundbook</a>
      <p>{{.Hint}}</p>
    </main>
  </body>
</html>
