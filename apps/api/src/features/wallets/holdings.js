import { plain } from '@crypto-naira/shared/amounts';
import { balancesOf, nairaKoboOf } from '../../ledger/queries.js';
import { listPairs } from '../incoming/networks.js';
import { listMarkets, worthKoboOf } from '../prices/market.js';

function walletView(market, balance, pairs) {
    const { code, name, decimals, enabled } = market;
    const priced = Boolean(market.priceUsd);
    const [usual] = pairs;
    return {
        assetCode: code,
        balance,
        valueKobo: worthKoboOf(balance, market) ?? 0,
        asset: {
            code,
            name,
            network: usual?.network ?? null,
            networkName: usual?.name ?? null,
            decimals,
            confirmations: usual?.confirmations ?? null,
            enabled,
            priced,
            minTrade: plain(market.minTrade),
        },
        networks: pairs
            .filter(({ watched }) => watched && priced)
            .map(({ assetCode, watched, ...offered }) => offered),
    };
}

/** A user's naira and wallets. Wallets are valued at the last good price. */
export async function holdingsOf(db, userId) {
    const [markets, pairs, balances] = await Promise.all([
        listMarkets(db),
        listPairs(db),
        balancesOf(db, userId),
    ]);
    const wallets = markets.map((market) =>
        walletView(
            market,
            balances[market.code] ?? '0',
            pairs.filter(({ assetCode }) => assetCode === market.code),
        ),
    );
    return { nairaKobo: nairaKoboOf(balances), wallets };
}
