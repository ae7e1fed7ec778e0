import { fileURLToPath } from 'node:url';
import express from 'express';
import serveCompressed from 'express-static-gzip';

const WEB_BUILD = fileURLToPath(new URL('../../../web/dist', import.meta.url));
const APP_BUILD = fileURLToPath(new URL('../../../mobile/dist', import.meta.url));

export function serveBuild(folder) {
    return serveCompressed(folder, {
        enableBrotli: true,
        orderPreference: ['br'],
        serveStatic: {
            // Every file but a page has a hash of its content in its name.
            setHeaders: (res, file) =>
                res.setHeader(
                    'Cache-Control',
                    /\.html\b/.test(file) ? 'no-cache' : 'max-age=31536000, immutable',
                ),
        },
    });
}

/** The console, the pay page and, in the sandbox only, the web build of the phone app. */
export function pages({ mode }) {
    const app = express().disable('x-powered-by');
    app.use('/web', serveBuild(WEB_BUILD));
    app.get(['/console{/*rest}', '/pay{/*rest}'], (_req, res) => {
        res.set('X-Robots-Tag', 'noindex').sendFile('index.html', { root: WEB_BUILD }, (error) => {
            if (error && !res.headersSent)
                res.status(503).type('text').send('Run npm run build first.');
        });
    });
    if (mode === 'sandbox') app.use(serveBuild(APP_BUILD));
    return app;
}
