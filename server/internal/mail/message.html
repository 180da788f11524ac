<!doctype html>
<html lang="en">
  <body style="margin: 0; padding: 24px; background: #f4f3f0; color: #1a1a1a; font: 16px/1.5 system-ui, sans-serif">
    <div style="max-width: 440px; margin: auto; padding: 28px; background: #ffffff; border-radius: 20px">
      <p style="margin: 0; color: #c0032a; font-size: 24px; font-weight: 900">Roundbook</p>
      {{range .Paragraphs}}<p>{{.}}</p>{{end}}
      {{if .ActionURL}}
      <a href="{{.ActionURL}}" style="display: block; padding: 14px; background: #d2042d; color: #ffffff; border-radius: 16px; font-weight: 700; text-align: center; text-decoration: none">{{.ActionLabel}}</a>
      {{end}}
      {{if .Code}}
      <p>{{.CodeLabel}}</p>
      <p style="font: 700 28px monospace; letter-spacing: 4px; text-align: center">{{.Code}}</p>
      {{end}}
      <p style="margin-bottom: 0; color: #666666; font-size: 13px">{{.Footer}}</p>
    </div>
  </body>
</html>
