<!doctype html>
<html lang="en">
    <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <link rel="icon" href="../mobile/assets/icon.svg" />
        <title>Crypto Naira</title>
        <script type="module" src="./src/main.jsx"></script>
    </head>
    <body>
        <div id="root"></div>
    </body>
</html>
