import { SECOND } from '@crypto-naira/service/time';
import { isPriceFresh } from '@crypto-naira/shared/pricing';
import { DEFAULT_PAIRS, ROUTES } from '../protocol.js';
import { Skip, demand } from './verdicts.js';

const MAX_AHEAD_MS = 5 * SECOND;

// A feed may price many more, whose charts nobody asks for.
const OUR_ASSETS = [...DEFAULT_PAIRS.map(({ assetCode }) => assetCode), 'USDC'];

export function priceChecks({ probe }) {
    return {
        async 'gives prices and a dollar rate'() {
            const { usdNgn, pricesUsd } = await probe.ask(ROUTES.prices);
            const priced = Object.entries(pricesUsd).filter(([, price]) => price);
            demand(priced.length > 0, 'no asset has a price');
            for (const [name, price] of [...priced, ['usdNgn', usdNgn]])
                demand(Number(price) > 0, `${name} is zero`);
            return priced.map(([assetCode]) => assetCode).join(', ');
        },
        async 'is fresh enough to trade on'() {
            const { asOf } = await probe.ask(ROUTES.prices);
            const now = new Date();
            demand(asOf - now <= MAX_AHEAD_MS, `asOf is in the future: ${asOf.toISOString()}`);
            demand(isPriceFresh(asOf, now), `asOf is too old: ${asOf.toISOString()}`);
        },
        async 'has a history of each price'() {
            const { pricesUsd } = await probe.ask(ROUTES.prices);
            const assetCodes = OUR_ASSETS.filter((assetCode) => pricesUsd[assetCode]);
            if (assetCodes.length === 0) throw new Skip("it prices none of the wallet's assets");
            for (const assetCode of assetCodes) await probe.ask(ROUTES.priceHistory, { assetCode });
        },
    };
}
