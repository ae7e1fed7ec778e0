import express from 'express';
import helmet from 'helmet';
import { requireUser } from './features/auth/sessions.js';
import { requireAgent } from './features/console/agents.js';
import { consoleRoutes } from './features/console/routes.js';
import { healthRoute } from './features/health/routes.js';
import { railsEventRoute } from './features/incoming/routes.js';
import { payPageRoute } from './features/requests/routes.js';
import { replyWithError } from './middleware/errors.js';
import { identify } from './middleware/identify.js';
import { logRequests } from './middleware/logRequests.js';
import { mountRoutes } from './middleware/mountRoutes.js';
import { limitRate } from './middleware/rateLimit.js';
import { pages } from './pages.js';
import { notFound } from './refusals.js';
import { appRoutes } from './routes.js';

const readJson = express.json({ limit: '64kb' });

function dataHeaders(_req, res, next) {
    res.setHeader('Cache-Control', 'no-store');
    res.setHeader('X-Content-Type-Options', 'nosniff');
    next();
}

function noSuchRoute() {
    throw notFound('address');
}

function securityHeaders({ mode }) {
    const isLive = mode === 'live';
    return helmet({
        strictTransportSecurity: isLive,
        xFrameOptions: isLive,
        contentSecurityPolicy: {
            directives: {
                imgSrc: ["'self'", 'data:', 'blob:'],
                connectSrc: ["'self'", 'data:', 'blob:'],
                // The sandbox runs over plain HTTP, and its control page frames the app.
                ...(!isLive && { upgradeInsecureRequests: null, frameAncestors: ['*'] }),
            },
        },
    });
}

export function createApp(ctx) {
    const { settings, log } = ctx;
    const limit = limitRate(settings.rateLimitPerMinute);
    const app = express()
        .set('trust proxy', settings.trustProxy)
        .disable('etag')
        .disable('x-powered-by');

    const api = express.Router().use(dataHeaders);
    mountRoutes(api, ctx, [railsEventRoute, healthRoute]);
    api.use(identify(ctx.accessTokens), limit, readJson);
    mountRoutes(api, ctx, appRoutes, (req, access) => requireUser(ctx, req.auth, access));

    const consoleApi = express.Router().use(dataHeaders, limit, readJson);
    mountRoutes(consoleApi, ctx, consoleRoutes, (req) => requireAgent(ctx, req));

    const payApi = express.Router().use(dataHeaders, limit);
    mountRoutes(payApi, ctx, [payPageRoute]);

    app.use(logRequests(log));
    app.use('/api', api, noSuchRoute);
    app.use(securityHeaders(settings));
    app.use('/console/api', consoleApi, noSuchRoute);
    app.use('/pay/api', payApi, noSuchRoute);
    app.use(pages(settings), noSuchRoute);
    app.use(replyWithError(log));
    return app;
}
