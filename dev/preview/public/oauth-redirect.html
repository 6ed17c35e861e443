<!doctype html>
<html lang="en">
    <head>
        <meta charset="utf-8" />
        <title>Returning to Marginbook</title>
        <link rel="icon" href="data:," />
    </head>
    <body>
        <p>Returning to Marginbook…</p>
        <script>
            window.opener.postMessage(location.href, location.origin);
        </script>
    </body>
</html>
