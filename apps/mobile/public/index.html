<!doctype html>
<html lang="en">
    <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
        <meta name="color-scheme" content="light dark" />
        <title>Crypto Naira</title>
        <style>
            html,
            body,
            #root {
                height: 100%;
                margin: 0;
            }
            body {
                overflow: hidden;
            }
            #root {
                display: flex;
            }
            #root > p {
                margin: auto;
                color: #15803d;
                font:
                    700 24px system-ui,
                    sans-serif;
            }
        </style>
    </head>
    <body>
        <div id="root"><p>Crypto Naira</p></div>
    </body>
</html>
