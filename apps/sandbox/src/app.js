import { fileURLToPath } from 'node:url';
import { railsRouter } from '@crypto-naira/rails/serve';
import express from 'express';
import { ZodError } from 'zod';
import { controlRoutes } from './controlRoutes.js';
import { railsHandlers } from './handlers.js';

/** `elsewhere` lists the parts that the API takes from another connector. */
export function createSandboxApp(world, { token, appUrl, elsewhere = [] }) {
    return express()
        .disable('etag')
        .use(
            '/control',
            express.json({ limit: '64kb' }),
            controlRoutes(world, { appUrl, elsewhere }),
        )
        .get(
            ['/', '/control.js', '/control.css'],
            express.static(fileURLToPath(new URL('../public', import.meta.url))),
        )
        .get('/favicon.ico', (_req, res) => res.status(204).end())
        .use(railsRouter(railsHandlers(world), { token, mode: 'sandbox' }))
        .use((error, _req, res, _next) => {
            const isInput = error instanceof ZodError;
            res.status(isInput ? 400 : (error.status ?? 500)).json({
                message: isInput ? error.issues[0].message : error.message,
            });
        });
}
