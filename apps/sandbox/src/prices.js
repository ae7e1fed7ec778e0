import { Decimal } from '@crypto-naira/shared/amounts';

const PRICES_USD = {
    BTC: '60000',
    ETH: '3000',
    USDT: '1',
    USDC: '1',
    BUSD: '1',
    BNB: '600',
    TRX: '0.12',
};
const MINUTE = 60_000;
const HISTORY_POINTS = 48;

/** A price that has wandered by up to 3%, or by a fiftieth of that for a dollar coin. */
function wandered(assetCode, step) {
    const base = PRICES_USD[assetCode];
    const pace = 1 + (assetCode.charCodeAt(1) % 7) / 10;
    const swing = 0.02 * Math.sin((step * pace) / 9) + 0.01 * Math.sin((step * pace) / 2.3);
    return Decimal(base)
        .times((1 + (base === '1' ? swing / 50 : swing)).toFixed(6))
        .toFixed();
}

export function createPrices({ store, conditions, now }) {
    const switches = store.table('priceSwitch');
    const mode = () => switches.get('mode') ?? 'fixed';
    function current(assetCode) {
        const price =
            mode() === 'moving' ? wandered(assetCode, now() / 10_000) : PRICES_USD[assetCode];
        const movePercent = PRICES_USD[assetCode] === '1' ? 0 : conditions.get('priceMovePercent');
        return Decimal(price)
            .times(100 + movePercent)
            .div(100)
            .toFixed();
    }
    return {
        mode,
        setMode: (value) => switches.set('mode', value),
        feed: () => ({
            asOf: new Date(now() - (mode() === 'stale' ? 10 * MINUTE : 0)),
            usdNgn: conditions.get('usdNgn'),
            pricesUsd: Object.fromEntries(
                Object.keys(PRICES_USD).map((code) => [code, current(code)]),
            ),
        }),
        history(assetCode) {
            if (!Object.hasOwn(PRICES_USD, assetCode)) return null;
            const points = Array.from({ length: HISTORY_POINTS + 1 }, (_, place) => {
                const back = HISTORY_POINTS - place;
                const priceUsd = back === 0 ? current(assetCode) : wandered(assetCode, -back);
                return { at: new Date(now() - back * 30 * MINUTE), priceUsd };
            });
            return { points };
        },
    };
}
