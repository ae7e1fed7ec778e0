import { NAIRA } from '@crypto-naira/shared/amounts';
import { formatMoney } from '@crypto-naira/shared/format';
import { frozenRefusal } from '@crypto-naira/shared/holds';
import { railMinimumRefusal } from '@crypto-naira/shared/limits';
import { priceTrade } from '@crypto-naira/shared/pricing';
import { Refusal } from '@crypto-naira/shared/refusal';
import { logAction } from '../../db/auditLog.js';
import { record } from '../../db/changes.js';
import { balancesOf } from '../../ledger/queries.js';
import { forfeit } from '../../money/forfeit.js';
import { findTransaction } from '../../money/transactions.js';
import { endSignIns } from '../auth/devices.js';
import { proveOwnPassword } from '../auth/passwords.js';
import { withPin } from '../auth/pins.js';
import { listMarkets } from '../prices/market.js';
import { closeOpenRequests } from '../requests/requests.js';
import { contactOf, updateUser } from '../users/queries.js';

function isTooSmallToSell(cryptoAmount, market) {
    if (!market?.priceUsd) return false;
    try {
        priceTrade({ side: 'sell', cryptoAmount }, market, market);
        return false;
    } catch (refusal) {
        return refusal.code === 'BELOW_MINIMUM';
    }
}

/** The balances that closing would give up. Throws unless the account can close. */
export async function leftoversOf(db, user) {
    if (user.frozen) throw frozenRefusal();
    if (await findTransaction(db, { userId: user.id, status: 'pending', listing: 'shown' }))
        throw new Refusal(
            'ACCOUNT_NOT_EMPTY',
            'A payment or deposit is still on its way. Close your account once it ends.',
        );
    const markets = await listMarkets(db);
    const held = Object.entries(await balancesOf(db, user.id)).filter(
        ([, amount]) => amount !== '0',
    );
    const movable = held.filter(([currency, amount]) =>
        currency === NAIRA
            ? !railMinimumRefusal(Number(amount))
            : !isTooSmallToSell(
                  amount,
                  markets.find(({ code }) => code === currency),
              ),
    );
    if (movable.length > 0) {
        const amounts = movable.map(([currency, amount]) => formatMoney(amount, currency));
        throw new Refusal(
            'ACCOUNT_NOT_EMPTY',
            `You still have ${amounts.join(' and ')}. Sell or withdraw it first.`,
        );
    }
    return held.map(([currency, amount]) => ({ currency, amount }));
}

/** The ledger and the old contact stay, for support. */
export async function closeAccount(ctx, userId, { password, pin }) {
    await proveOwnPassword(ctx, userId, password);
    return withPin(ctx, userId, pin, async (trx, at, user) => {
        const leftovers = await leftoversOf(trx, user);
        await closeOpenRequests(trx, at, userId);
        await updateUser(trx, userId, {
            closedAt: at,
            closedContact: contactOf(user),
            phone: null,
            email: null,
        });
        await endSignIns(trx, at, { userId, why: 'closed' });
        await record(
            trx,
            at,
            leftovers.map((money) => forfeit(at, { userId, ...money })),
            logAction({ actor: 'the user', userId, action: 'closed the account' }),
        );
        return { leftovers };
    });
}
