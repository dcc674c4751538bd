<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Delete your Timepoint account</title>
    <style>
      :root { color-scheme: light dark; --danger: #b3261e; }
      @media (prefers-color-scheme: dark) { :root { --danger: #ffb4ab; } }
      body { font: 1.0625rem/1.5 system-ui, sans-serif; max-width: 30rem; margin: 2.5rem auto; padding: 0 1.25rem; overflow-wrap: anywhere; }
      h1 { font-size: 1.75rem; line-height: 1.2; }
      label { display: block; font-weight: 600; margin-bottom: 0.25rem; }
      input, button { box-sizing: border-box; width: 100%; min-height: 3rem; padding: 0 0.75rem; border-radius: 0.5rem; font: inherit; }
      input { border: 1px solid GrayText; }
      button { margin-top: 1rem; border: 0; background: CanvasText; color: Canvas; font-weight: 600; cursor: pointer; }
      button:active { opacity: 0.8; }
      button.danger { background: var(--danger); }
      a { display: inline-block; padding: 0.75rem 0; color: inherit; }
      [role='alert'] { margin: 0.5rem 0 0; color: var(--danger); }
    </style>
  </head>
  <body>
    <main>
      {{- if .IsDeleted}}
      <h1>Your account is deleted</h1>
      <p>Timepoint no longer holds an account or any synced data for {{.Email}}. The routes on your devices are still there.</p>
      {{- else}}
      <h1>Delete your Timepoint account</h1>
      <p>This erases your email address and everything you have synced: routes, stops, timetables, holidays and favourites. It cannot be undone. The routes on your devices stay there.</p>
      <form method="post">
        {{- if .IsCodeSent}}
        <p>We sent a six-digit code to <strong>{{.Email}}</strong>.</p>
        <input type="hidden" name="email" value="{{.Email}}" />
        <label for="code">Code</label>
        <input id="code" name="code" inputmode="numeric" autocomplete="one-time-code" required autofocus />
        {{- template "error" .}}
        <button class="danger">Delete my account</button>
        <a href="delete">Ask for a new code</a>
        {{- else}}
        <label for="email">Email address</label>
        <input id="email" name="email" type="email" autocomplete="email" value="{{.Email}}" required />
        {{- template "error" .}}
        <button>Email me a code</button>
        {{- end}}
      </form>
      {{- end}}
    </main>
  </body>
</html>
{{- define "error"}}{{with .ErrorText}}<p role="alert">{{.}}</p>{{end}}{{end}}
