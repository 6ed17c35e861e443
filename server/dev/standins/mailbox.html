<!doctype html>
<html lang="en">
    <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <meta http-equiv="refresh" content="5" />
        <title>Development mailbox · Marginbook</title>
        <style>
            :root {
                color-scheme: light dark;
            }
            body {
                max-width: 44rem;
                margin: auto;
                padding: 1rem;
                background: light-dark(#f3f5fa, #0b1120);
                font:
                    1rem/1.5 system-ui,
                    sans-serif;
                overflow-wrap: anywhere;
            }
            article {
                margin: 1rem 0;
                padding: 1.25rem;
                border-radius: 1rem;
                background: light-dark(#ffffff, #171f33);
            }
            h2 {
                margin: 0;
                font-size: 1.125rem;
            }
            pre {
                font: inherit;
                white-space: pre-wrap;
            }
            .details {
                margin: 0;
                color: light-dark(#515d75, #a9b4cb);
            }
            a {
                display: inline-block;
                margin-right: 0.5rem;
                padding: 0.625rem 1rem;
                border-radius: 0.625rem;
                background: light-dark(#e6edfd, #222f4f);
                color: light-dark(#1d4ed8, #8fb2ff);
                font-weight: 600;
                text-decoration: none;
            }
        </style>
    </head>
    <body>
        <h1>Development mailbox</h1>
        <p class="details">Mail from the development server stops here. The page reloads itself.</p>
        {{range $message := .}}
        <article>
            <h2>{{.Subject}}</h2>
            <p class="details">To {{.To}} · {{.ReceivedAt.Format "2 Jan 15:04:05"}}</p>
            <pre>{{.Text}}</pre>
            {{range .Attachments}}
            <a href="/messages/{{$message.ID}}/attachment">{{.FileName}}</a>
            {{end}} {{range .Links}}
            <a href="{{.}}">Open the link</a>
            {{end}}
        </article>
        {{else}}
        <article>No mail yet. Turn on “Email last month’s report” on the Reports screen.</article>
        {{end}}
    </body>
</html>
