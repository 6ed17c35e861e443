<!doctype html>
<html lang="en">
    <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <meta name="robots" content="noindex" />
        <title>{{.Title}} · Marginbook</title>
        <style>
            :root {
                color-scheme: light dark;
                --header: #0d47a1;
                --background: #f3f6fa;
                --card: #ffffff;
                --text: #14202e;
                --muted: #5a6878;
                --accent: #1565c0;
                --on-accent: #ffffff;
                --tint: #e5f0fc;
            }
            @media (prefers-color-scheme: dark) {
                :root {
                    --header: #103f78;
                    --background: #0d141d;
                    --card: #17212e;
                    --text: #edf2f8;
                    --muted: #9baabb;
                    --accent: #7db9f7;
                    --on-accent: #0d141d;
                    --tint: #162f4b;
                }
            }
            body {
                margin: 0;
                padding: 0 1rem 2rem;
                background: linear-gradient(var(--header) 11rem, transparent 0) no-repeat
                    var(--background);
                color: var(--text);
                font:
                    1rem/1.55 Poppins,
                    system-ui,
                    sans-serif;
                text-align: center;
            }
            header {
                padding: 2.25rem 0 1.5rem;
                color: #ffffff;
                font-size: 1.25rem;
                font-weight: 600;
            }
            main {
                max-width: 24rem;
                margin: auto;
                padding: 2rem 1.5rem;
                border-radius: 1.25rem;
                background: var(--card);
                box-shadow: 0 0.5rem 2rem rgb(10 20 50 / 12%);
            }
            svg {
                width: 2rem;
                height: 2rem;
                padding: 1rem;
                border-radius: 50%;
                background: var(--tint);
                fill: none;
                stroke: var(--accent);
                stroke-width: 2;
                stroke-linecap: round;
                stroke-linejoin: round;
            }
            h1 {
                margin: 0.75rem 0;
                font-size: 1.375rem;
                line-height: 1.3;
            }
            p {
                margin: 0.75rem 0 0;
                color: var(--muted);
            }
            .address {
                color: var(--text);
                font-weight: 600;
                overflow-wrap: anywhere;
            }
            button {
                width: 100%;
                min-height: 3rem;
                margin-top: 1.5rem;
                border: 0;
                border-radius: 0.75rem;
                background: var(--accent);
                color: var(--on-accent);
                font: inherit;
                font-weight: 600;
                cursor: pointer;
            }
            button:hover,
            button:active {
                opacity: 0.88;
            }
            button:focus-visible {
                outline: 2px solid var(--accent);
                outline-offset: 3px;
            }
        </style>
    </head>
    <body>
        <header>Marginbook</header>
        <main>
            <svg viewBox="0 0 24 24" aria-hidden="true">
                {{if eq .Icon "check"}}
                <path d="M4 12.5l5 5L20 6.5" />
                {{else if eq .Icon "mail"}}
                <rect x="2.5" y="5" width="19" height="14" rx="2" />
                <path d="M3 7l9 6.5L21 7" />
                {{else if eq .Icon "pause"}}
                <path d="M8.5 5v14M15.5 5v14" />
                {{else}}
                <circle cx="12" cy="12" r="9.5" />
                <path d="M12 7.5v5M12 16.5v.01" />
                {{end}}
            </svg>
            <h1>{{.Title}}</h1>
            {{if .Address}}
            <p class="address">{{.Address}}</p>
            {{end}}
            <p>{{.Text}}</p>
            {{if .Action}}
            <form method="post" action="{{.Action}}?token={{.Token}}">
                <button>{{.ButtonText}}</button>
            </form>
            {{end}}
        </main>
    </body>
</html>
