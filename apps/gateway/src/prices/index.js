import { ConnectorError } from '@crypto-naira/rails/serve';
import { NAIRA } from '@crypto-naira/shared/amounts';
import { addToChart, chartOf } from './chart.js';
import { clearDollarRate, keepFeedRate, rateInUse, setDollarRate } from './dollarRate.js';
import { createFeeds } from './feeds.js';

export function createPrices(ctx) {
    const { log, now } = ctx;
    const feeds = createFeeds(ctx);
    const loggedFaults = new Map();

    function readings() {
        const all = feeds.readings();
        const coins = all.filter(({ name }) => name !== NAIRA);
        return {
            naira: all.find(({ name }) => name === NAIRA),
            coins,
            good: coins.filter(({ fault }) => !fault),
        };
    }

    /** A fault can last for months, so it is logged when it begins and when it ends. */
    function logChange(subject, fault) {
        if (fault === loggedFaults.get(subject)) return;
        loggedFaults.set(subject, fault);
        if (fault) log.warn({ reason: fault }, `${subject} stopped`);
        else log.info(`${subject} resumed`);
    }

    async function read() {
        await feeds.read();
        const { naira, coins, good } = readings();
        for (const { name, fault } of coins) logChange(`the ${name} feed`, fault);
        logChange('prices', (await rateInUse(ctx, naira)).fault);
        await keepFeedRate(ctx, naira);
        await addToChart(ctx, good);
    }

    async function prices() {
        const { naira, good } = readings();
        const rate = await rateInUse(ctx, naira);
        if (rate.fault) throw new ConnectorError(503, rate.fault);
        const headTimes = [rate, ...good].flatMap(({ headTime }) => headTime ?? []);
        return {
            asOf: new Date(Math.min(now(), ...headTimes)),
            usdNgn: rate.usdNgn,
            pricesUsd: Object.fromEntries(good.map(({ name, price }) => [name, price])),
        };
    }

    async function priceHistory({ assetCode }) {
        const reading = readings().coins.find(({ name }) => name === assetCode);
        return reading ? { points: await chartOf(ctx, assetCode, reading) } : null;
    }

    return {
        read,
        handlers: { prices, priceHistory },
        setDollarRate: (input) => setDollarRate(ctx, input),
        clearDollarRate: () => clearDollarRate(ctx),
    };
}
