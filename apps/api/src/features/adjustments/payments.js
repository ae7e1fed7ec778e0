import { findRow } from '@crypto-naira/service/db/findRow';
import { NAIRA } from '@crypto-naira/shared/amounts';
import { formatMoney, formatNaira } from '@crypto-naira/shared/format';
import { priceTrade } from '@crypto-naira/shared/pricing';
import { found, invalidField } from '@crypto-naira/shared/refusal';
import { optionalText } from '@crypto-naira/shared/schemas/fields';
import { formatDebit } from '@crypto-naira/shared/transactions';
import { sql } from 'kysely';
import { closeItems } from '../../db/attention.js';
import { record } from '../../db/changes.js';
import { lockUser } from '../../db/userLocks.js';
import { HOUSE, move, walletOf } from '../../ledger/postings.js';
import { reversalOf } from '../../ledger/queries.js';
import { reversal } from '../../money/endings.js';
import { askRails, railOf } from '../../money/kinds.js';
import { promptCheck } from '../../money/settlementQueue.js';
import { findTransaction, saveTransaction } from '../../money/transactions.js';
import { changed } from '../console/routeKinds.js';
import { lostKey } from '../incoming/payments.js';
import { findMarket } from '../prices/market.js';
import { entriesOf } from './bookings.js';
import {
    ledgerAmount,
    lockNamedUser,
    typedCurrency,
    typedReference,
    typedUser,
    userInWords,
} from './fields.js';

const fields = { reference: typedReference };

/** What the rails say of a payment: null if they never had it, and undefined if they do not answer. */
async function askAbout(ctx, { reference }) {
    const transaction = await findTransaction(ctx.db, { reference });
    return railOf(ctx, transaction) && askRails(ctx, transaction).catch(() => undefined);
}

function checkIsPaid(reference, said) {
    if (said?.status === 'paid') return;
    const words = said === undefined ? 'are not answering about' : 'do not say that they paid';
    throw changed(`The rails ${words} ${reference}.`);
}

async function lockTransaction(trx, reference) {
    const userId = found((await findTransaction(trx, { reference }))?.userId, 'transaction');
    const user = await lockUser(trx, userId);
    return { user, transaction: await findTransaction(trx, { reference }) };
}

/** The entries that undo one step. What a refund took out of transit has really left the bank. */
async function undoing(trx, { id }, step) {
    const entries = await trx
        .selectFrom('ledgerEntries')
        .select(['account', 'currency', 'userId', sql`trim_scale(-amount)`.as('amount')])
        .where((is) => is.and({ transactionId: id, step }))
        .execute();
    return entries.map((entry) =>
        entry.account === HOUSE.inTransit.account ? { ...entry, ...HOUSE.bank } : entry,
    );
}

/** A refund that was also paid, or a credit whose money never came. */
export const takeBack = {
    fields,
    ask: askAbout,
    async assess(trx, _at, { reference }, { said }) {
        const { user, transaction } = await lockTransaction(trx, reference);
        const { id, status, direction, sourceKey } = transaction;
        const isRefund = status === 'reversed';
        if (isRefund) checkIsPaid(reference, said);
        else if (!(status === 'completed' && direction === 'in' && sourceKey))
            throw changed(`${reference} is neither a refund nor a credited deposit.`);
        const entries = await undoing(trx, transaction, isRefund ? 'reverse' : 'open');
        const { amount, currency } = found(
            entries.find(({ userId }) => userId),
            'credit',
        );
        const why = `${reference} ${isRefund ? 'was given back, and then paid after all' : 'was credited for money that did not come'}.`;
        return {
            matter: reference,
            user,
            summary: `Take ${formatMoney(amount.slice(1), currency)} back from ${userInWords(user)}. ${why}`,
            told: why,
            entries,
            finish: (_trx, at) => closeItems(trx, at, { transactionId: id }),
        };
    },
};

export const failPayout = {
    fields,
    ask: askAbout,
    async assess(trx, at, { reference }, { ctx, said }) {
        const { user, transaction } = await lockTransaction(trx, reference);
        const rail = found(railOf(ctx, transaction), 'payout or bill');
        if (transaction.status === 'reversed') throw changed(`${reference} is already reversed.`);
        if (said?.status === 'paid') throw changed(`The rails say that ${reference} is paid.`);
        return {
            matter: reference,
            user,
            summary: `Fail the ${transaction.status} payment ${reference}, and give ${formatDebit(transaction)} back to ${userInWords(user)}.`,
            async finish(_trx, _at, id) {
                const entries = await reversalOf(trx, transaction.id);
                const details = { adjustment: { id } };
                const { ended, changes } = reversal(rail, transaction, at, {
                    entries,
                    user,
                    details,
                });
                // The rails may yet pay it, so they are still asked.
                await record(trx, at, saveTransaction(ended), changes, promptCheck(rail, ended));
            },
        };
    },
};

const lostItem = async (db, reference) =>
    found(await findRow(db, 'attentionItems', { key: lostKey(reference) }), 'lost payment');

/** The backup lacks the sale's rate too, so without an amount it is priced as of now. */
async function coinsFor(trx, { currency, amount }, payoutKobo) {
    if (amount) return ledgerAmount(trx, amount, currency);
    const market = await findMarket(trx, currency);
    if (!market?.priceUsd)
        throw invalidField('amount', `We have no price for ${currency}, so give the amount.`);
    return priceTrade({ side: 'sell', payoutKobo }, { ...market, minTrade: 0 }, market)
        .cryptoAmount;
}

/** A payment that a restored backup lacks. With no user to charge, it is a loss. */
export const bookLostPayment = {
    fields: {
        ...fields,
        user: typedUser,
        currency: typedCurrency.default(NAIRA),
        amount: optionalText(60),
    },
    async ask(ctx, { reference }) {
        const { facts } = await lostItem(ctx.db, reference);
        return ctx.rails[`${facts.kind}s`].find(reference).catch(() => undefined);
    },
    async assess(trx, _at, input, { said }) {
        const { reference, currency } = input;
        checkIsPaid(reference, said);
        const { key, facts } = await lostItem(trx, reference);
        const payFrom = (account) => move(account, HOUSE.bank, facts.amountKobo);
        const what = `Book the lost ${facts.kind} ${reference} of ${formatNaira(facts.amountKobo)}`;
        const common = { matter: reference, finish: (_trx, at) => closeItems(trx, at, { key }) };
        if (!input.user)
            return {
                ...common,
                summary: `${what} as a loss.`,
                entries: entriesOf(payFrom(HOUSE.losses)),
            };

        const user = await lockNamedUser(trx, input);
        const isSale = currency !== NAIRA;
        const amount = isSale ? await coinsFor(trx, input, facts.amountKobo) : facts.amountKobo;
        return {
            ...common,
            user,
            kept: isSale && { amount },
            summary: `${what}, and take ${formatMoney(amount, currency)} from ${userInWords(user)}.`,
            told: `It is for ${reference}, which paid ${formatNaira(facts.amountKobo)} and was missing from your history.`,
            entries: entriesOf(
                move(walletOf(user.id), HOUSE.trading, amount, currency),
                payFrom(HOUSE.trading),
            ),
        };
    },
};
