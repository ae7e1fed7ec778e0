import { payoutRefusal } from '@crypto-naira/shared/holds';
import { afterSpending, balanceRefusal, limitRefusal } from '@crypto-naira/shared/limits';
import { netted } from '../ledger/postings.js';
import { netKobo } from './transactions.js';

// What every plan must pass. Each throws a Refusal.

export function checkLimits({ transactions }, { user, limits }) {
    let left = limits;
    for (const { userId, direction, type, nairaKobo } of transactions) {
        if (userId !== user.id || direction !== 'out') continue;
        const refusal = limitRefusal(type, nairaKobo, left);
        if (refusal) throw refusal;
        left = afterSpending(left, type, nairaKobo);
    }
}

export function checkBalances({ postings }, { user, wallet: { balances } }) {
    for (const { userId, currency, amount } of netted(
        postings.flat().filter((entry) => entry.userId),
    )) {
        if (!amount.startsWith('-')) continue;
        if (userId !== user.id) throw new Error("a payment may debit only its payer's wallet");
        const refusal = balanceRefusal(amount.slice(1), balances[currency] ?? '0', currency);
        if (refusal) throw refusal;
    }
}

export function reserveFloat(float, transactions, { pauses }) {
    if (transactions.length === 0) return;
    const kobo = transactions.reduce((sum, transaction) => sum + netKobo(transaction), 0);
    const refusal = payoutRefusal(kobo, float.mostPayableKobo(pauses));
    if (refusal) throw refusal;
    float.promise(kobo);
}
