import { plain } from '@crypto-naira/shared/amounts';
import { balancesOf, nairaKoboOf } from '../../ledger/queries.js';
import { listMarkets, valueKoboOf } from '../prices/market.js';

/** A user's naira and wallets. Wallets are valued at the last good price. */
export async function holdingsOf(db, userId) {
    const [markets, balances] = await Promise.all([listMarkets(db), balancesOf(db, userId)]);
    const wallets = markets.map((market) => {
        const { code, name, network, networkName, decimals, confirmations, enabled } = market;
        const balance = balances[code] ?? '0';
        return {
            assetCode: code,
            balance,
            valueKobo: valueKoboOf(balance, market),
            asset: {
                code,
                name,
                network,
                networkName,
                decimals,
                confirmations,
                enabled,
                minTrade: plain(market.minTrade),
            },
        };
    });
    return { nairaKobo: nairaKoboOf(balances), wallets };
}
