import { found } from '@crypto-naira/shared/refusal';
import { decimal, list, object, text, time } from '@crypto-naira/shared/schemas/replyFields';
import { z } from 'zod';
import { findMarket, hasLivePrice, listMarkets, pricesUnavailable } from './market.js';

const Price = object({ assetCode: text, priceUsd: decimal, usdNgn: decimal, fetchedAt: time });

export const priceRoutes = [
    {
        method: 'get',
        path: '/prices',
        summary: 'Get the prices that are under 2 minutes old and not halted',
        reply: list('prices', Price, { tradingPaused: z.boolean(), serverTime: time }),
        async handle({ db, now }) {
            const serverTime = now();
            const fresh = (await listMarkets(db)).filter((market) =>
                hasLivePrice(market, serverTime),
            );
            if (fresh.length === 0) throw pricesUnavailable();
            const prices = fresh.map(({ code, priceUsd, usdNgn, fetchedAt }) => ({
                assetCode: code,
                priceUsd,
                usdNgn,
                fetchedAt,
            }));
            return { prices, tradingPaused: fresh[0].tradingPaused, serverTime };
        },
    },
    {
        method: 'get',
        path: '/prices/:assetCode/history',
        summary: "Get an asset's dollar price over the last 24 hours",
        reply: list('points', object({ at: time, priceUsd: decimal })),
        async handle({ db, rails }, { params }) {
            return rails.priceHistory(found(await findMarket(db, params.assetCode), 'asset').code);
        },
    },
];
