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
        <!-- The app's first two calls, which need not wait for its script. -->
        <link rel="preload" href="/api/ping" as="fetch" crossorigin />
        <link rel="preload" href="/api/me" as="fetch" crossorigin />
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
                /* That of React Native's text, for the grid's plain elements. */
                font-family: -apple-system, BlinkMacSystemFont, "Segoe UI", Roboto, Helvetica, Arial, sans-serif;
                background: rgb(var(--surface));
            }
            #root {
                display: flex;
                flex: 1;
            }
            /* Focusing a field in a sheet that is still sliding in would scroll the sheet's host. */
            [style*="overflow: hidden"]:has([role="dialog"]) {
                /* biome-ignore lint/complexity/noImportantStyles: the host's style is inline */
                overflow: clip !important;
            }
            /* On a screen that another covers, rows would measure 0, and a list would draw them all. */
            [aria-hidden="true"][style*="display: none"] {
                /* biome-ignore lint/complexity/noImportantStyles: the navigator's style is inline */
                display: flex !important;
                visibility: hidden;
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
