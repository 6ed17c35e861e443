<!doctype html>
<html lang="en">
    <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <title>Marginbook preview</title>
        <link rel="icon" href="data:," />
    </head>
    <body>
        <div id="root">
            <p style="margin: 40vh 0; font: 14px system-ui; text-align: center">
                Starting the preview…
            </p>
        </div>
        <script type="module" src="./main.js"></script>
    </body>
</html>
