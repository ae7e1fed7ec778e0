import { findRow } from '@crypto-naira/service/db/findRow';
import { NAIRA } from '@crypto-naira/shared/amounts';
import { formatMoney, formatNaira } from '@crypto-naira/shared/format';
import { priceTrade } from '@crypto-naira/shared/pricing';
import { found, invalidField } from '@crypto-naira/shared/refusal';
import { optionalText } from '@crypto-naira/shared/schemas/fields';
import { closeItems } from '../../db/attention.js';
import { HOUSE, move, walletOf } from '../../ledger/postings.js';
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
import { checkIsPaid } from './payments.js';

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
        reference: typedReference,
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
