import { Decimal, MAX_KOBO, NAIRA, isMoreThan, plain } from '@crypto-naira/shared/amounts';
import { formatMoney } from '@crypto-naira/shared/format';
import { notify } from '../../db/notify.js';
import { HOUSE, netted, post, posting } from '../../ledger/postings.js';
import { balancesOf } from '../../ledger/queries.js';
import { addTransaction, newTransaction } from '../../money/transactions.js';
import { noticeAbout } from '../notifications/paymentNotices.js';
import { findMarket, worthKoboOf } from '../prices/market.js';
import { adjustmentTitle } from '../transactions/view.js';

/** Takes from a user at most their balance, and puts the rest in `losses`. */
async function capped(trx, entry) {
    const balance = (await balancesOf(trx, entry.userId))[entry.currency] ?? 0;
    const short = Decimal(balance).plus(entry.amount);
    if (short.gte(0)) return [entry];
    return [
        { ...entry, amount: plain(Decimal(balance).neg()) },
        { ...HOUSE.losses, currency: entry.currency, amount: plain(short) },
    ];
}

/** Installed apps know only the first release's types, so it shows as a deposit or as naira added. */
async function usersView(trx, { userId, currency, amount }) {
    const size = plain(Decimal(amount).abs());
    const direction = isMoreThan(amount, 0) ? 'in' : 'out';
    if (currency === NAIRA)
        return { userId, direction, type: 'fund_naira', nairaKobo: Number(size) };
    const worthKobo = worthKoboOf(size, await findMarket(trx, currency)) ?? 0;
    return {
        userId,
        direction,
        type: 'deposit_crypto',
        assetCode: currency,
        cryptoAmount: size,
        nairaKobo: Math.min(worthKobo, MAX_KOBO),
    };
}

/** The changes that post an adjustment's `entries`, of which one may be a user's. They are `told` why. */
export async function bookAdjustment(trx, at, id, { entries, told }) {
    const posted = [];
    for (const entry of netted(entries))
        posted.push(...netted(entry.userId ? await capped(trx, entry) : [entry]));
    const own = posted.find(({ userId }) => userId);
    const transaction = newTransaction(at, {
        ...(own
            ? await usersView(trx, own)
            : { type: 'adjustment', direction: 'in', nairaKobo: 0 }),
        status: 'completed',
        details: { adjustment: { id }, note: told },
    });
    const notice = own && {
        ...noticeAbout(
            transaction,
            adjustmentTitle(transaction),
            `${formatMoney(plain(Decimal(own.amount).abs()), own.currency)} was ${transaction.direction === 'in' ? 'added to' : 'taken from'} your wallet. ${told}`,
        ),
        message: { kind: 'outcome' },
    };
    return [
        addTransaction(transaction),
        post(posted.map((entry) => ({ ...entry, transactionId: transaction.id, step: 'open' }))),
        notice && notify(notice),
    ];
}

export const entriesOf = (...moves) => posting(null, 'open', moves);
