import { ConnectorError, railsRouter } from '@crypto-naira/rails/serve';
import express from 'express';
import { dollarRateRoutes } from './dollarRateRoutes.js';
import { statementPage } from './follower/index.js';
import { NETWORKS } from './mainNetworks.js';

function chainHandlers(ctx, networks) {
    const pairs = Object.entries(ctx.config.networks).flatMap(([network, { tokens }]) =>
        [NETWORKS[network].coin, ...Object.keys(tokens)].map((assetCode) => ({
            assetCode,
            network,
        })),
    );
    return {
        // Served even when empty, since to the API a 404 here means "the usual six".
        networks() {
            const behind = [...networks]
                .map(([network, { whyBehind }]) => ({ network, reason: whyBehind() }))
                .filter(({ reason }) => reason);
            return { pairs, ...(behind.length > 0 && { behind }) };
        },
        statement: (query) => statementPage(ctx, query),
        async address({ network, ownerId }) {
            if (!networks.has(network)) return null;
            if (!networks.get(network).isOpen()) {
                throw new ConnectorError(
                    503,
                    `The ${network} node is not ready. The gateway's log says why.`,
                );
            }
            return { address: await ctx.addresses.addressOf(network, ownerId), memo: null };
        },
    };
}

/** `prices` and `messages` are left out when they are not configured. */
export function createApp(ctx, { networks, prices, messages }) {
    const access = { token: ctx.settings.railsToken, mode: ctx.settings.mode, log: ctx.log };
    const handlers = {
        ...chainHandlers(ctx, networks),
        ...prices?.handlers,
        sendMessage: messages?.sendMessage,
    };
    const app = express().disable('x-powered-by');
    if (prices) app.use('/dollar-rate', dollarRateRoutes(prices, access));
    return app.use(railsRouter(handlers, access));
}
