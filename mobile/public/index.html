<!doctype html>
<html lang="en">
    <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
        <meta name="color-scheme" content="light dark" />
        <meta name="theme-color" content="#FFFFFF" media="(prefers-color-scheme: light)" />
        <meta name="theme-color" content="#151518" media="(prefers-color-scheme: dark)" />
        <meta name="mobile-web-app-capable" content="yes" />
        <link rel="manifest" href="/manifest.json" />
        <link rel="apple-touch-icon" href="/icon.png" />
        <title>Gallery</title>
        <style>
            html,
            body,
            #root {
                height: 100%;
            }
            body {
                overflow: hidden;
                overscroll-behavior: none;
                background: rgb(var(--surface));
            }
            #root {
                display: flex;
                flex: 1;
            }
            input:focus,
            textarea:focus {
                outline: none;
            }
        </style>
    </head>
    <body>
        <noscript>Gallery needs JavaScript.</noscript>
        <div id="root"></div>
    </body>
</html>
