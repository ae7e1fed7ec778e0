import { notFound } from '@crypto-naira/shared/refusal';
import express from 'express';
import helmet from 'helmet';
import { identifyUser, requireUser } from '../features/auth/signIns.js';
import { consoleRoutes } from '../features/console/routes.js';
import { healthRoute } from '../features/health/routes.js';
import { railsEventRoute } from '../features/incoming/routes.js';
import { payPageRoutes } from '../features/requests/payPage.js';
import { identifyAgent, requireAgent } from '../features/staff/shifts.js';
import { replyWithError } from './errors.js';
import { logRequests } from './logRequests.js';
import { mountRoutes } from './mountRoutes.js';
import { pages } from './pages.js';
import { createRateLimit } from './rateLimit.js';
import { appRoutes } from './routeTable.js';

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

/**
 * A listener for Node's server. JSON routes run on Express's router alone, since its app would give
 * each request another prototype, which slows all that touches it and doubles a held poll's memory.
 */
export function createApp(ctx, metrics) {
    const { settings, log } = ctx;
    const countRequest = createRateLimit(ctx);
    const app = express.Router();
    const mount = (base, routes, guard) => mountRoutes(app, ctx, { base, routes, ...guard });

    app.use(logRequests(log, metrics));
    mount('/api', appRoutes, {
        identify: (req) => identifyUser(ctx, req),
        countRequest,
        checkAccess: (req, access) => requireUser(ctx, req.auth, access),
    });
    mount('/api', [railsEventRoute, healthRoute]);
    app.use(securityHeaders(settings));
    mount('/console/api', consoleRoutes, {
        identify: (req) => identifyAgent(ctx, req),
        countRequest,
        checkAccess: requireAgent,
    });
    mount('/pay/api', payPageRoutes, { countRequest });
    app.use(['/api', '/console/api', '/pay/api'], noSuchRoute);
    app.use(pages(settings), noSuchRoute);
    app.use(replyWithError(log));
    return (req, res) => app(req, res, () => res.destroy());
}
