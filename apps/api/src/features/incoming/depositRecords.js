import { CRYPTO_DIGITS, roundedDown } from '@crypto-naira/shared/amounts';
import { formatShortCrypto } from '@crypto-naira/shared/format';
import { sql } from 'kysely';
import { record } from '../../db/changes.js';
import { notify, refreshApps } from '../../db/notify.js';
import { HOUSE, move, post, posting, walletOf } from '../../ledger/postings.js';
import {
    addTransaction,
    advanced,
    newTransaction,
    saveTransaction,
} from '../../money/transactions.js';
import { afterReceiving, updateRequest } from '../requests/state.js';

// The owner's transaction for a deposit that can be credited.

export async function openDeposit(trx, at, arrival) {
    const { key, userId, currency, amount, decimals, worthKobo, request } = arrival;
    const deposit = newTransaction(at, {
        userId,
        type: 'deposit_crypto',
        direction: 'in',
        status: 'pending',
        assetCode: currency,
        cryptoAmount: roundedDown(amount, decimals),
        nairaKobo: worthKobo ?? 0,
        counterparty: request?.payerLabel,
        sourceKey: key,
        details: { reportedAmount: amount },
    });
    await record(trx, at, addTransaction(deposit));
    return deposit;
}

/** Takes an uncredited transaction out of history, and frees its key, when the deposit proves to be another. */
export function discardDeposit(trx, at, deposit) {
    const discarded = advanced(deposit, at, deposit.status === 'failed' ? [] : ['failed'], {
        failureReason: 'This deposit did not arrive as it was first reported.',
        listing: 'hidden',
        sourceKey: null,
    });
    return record(trx, at, saveTransaction(discarded), refreshApps({ userId: deposit.userId }));
}

/** Decimals past the asset's own cannot be credited, and stay with the house. */
function creditOf({ id, userId, assetCode, cryptoAmount }, reportedAmount) {
    return posting(id, 'open', [
        move(HOUSE.custody, HOUSE.trading, roundedDown(reportedAmount, CRYPTO_DIGITS), assetCode),
        move(HOUSE.trading, walletOf(userId), cryptoAmount, assetCode),
    ]);
}

function noticesOf(deposit, worthKobo) {
    const { id, userId, status, listing, cryptoAmount, assetCode, reference } = deposit;
    const { counterparty, details } = deposit;
    if (listing !== 'shown' || !details.wasMined) return [];
    const amount = formatShortCrypto(cryptoAmount, assetCode);
    const words =
        status === 'completed'
            ? {
                  title: `${assetCode} received`,
                  body: `${amount}${counterparty ? ` from ${counterparty}` : ''} is in your wallet.`,
                  message: {
                      kind: 'incoming',
                      worthKobo,
                      parts: ['', amount, ` is in your wallet. Ref ${reference}.`],
                  },
              }
            : { title: 'Deposit dropped', body: `The network dropped your deposit of ${amount}.` };
    return notify({ userId, transactionId: id, ...words });
}

/** A sender who raises the fee makes a new transaction, and may take the extra out of the amount. */
async function hideReplaced(trx, userId) {
    await sql`
        update transactions dropped set listing = 'hidden'
        where user_id = ${userId} and status = 'failed' and type = 'deposit_crypto'
            and listing <> 'hidden' and details->'wasMined' = 'false'
            and exists (
                select from transactions later
                where user_id = ${userId} and type = 'deposit_crypto' and status <> 'failed'
                    and (created_at, seq) > (dropped.created_at, dropped.seq)
                    and asset_code = dropped.asset_code
                    and details#>'{deposit,network}' = dropped.details#>'{deposit,network}'
                    and abs(crypto_amount - dropped.crypto_amount) <= dropped.crypto_amount / 10)
    `.execute(trx);
}

/** Takes an uncredited deposit to where its latest report puts it. */
export async function followDeposit(trx, at, deposit, arrival) {
    const { status, progress, isSpam, request } = arrival;
    const earlier = deposit.details.deposit;
    const hasMoved = status !== deposit.status;
    const updated = advanced(deposit, at, hasMoved ? [status] : [], {
        listing: isSpam ? 'quiet' : 'shown',
        failureReason: status === 'failed' ? 'The network dropped this deposit.' : null,
        details: {
            deposit: progress,
            requestId: request?.id,
            note: request?.description,
            wasMined:
                deposit.details.wasMined ||
                earlier?.confirmations > 0 ||
                progress.confirmations > 0,
        },
    });
    const isCredited = status === 'completed';
    await record(
        trx,
        at,
        saveTransaction(updated),
        !isSpam && refreshApps({ userId: deposit.userId }),
        isCredited && post(creditOf(updated, arrival.amount)),
        isCredited && request && updateRequest(afterReceiving(request, updated, at)),
        hasMoved && status !== 'pending' && noticesOf(updated, arrival.worthKobo),
    );
    if (!earlier || status === 'failed') await hideReplaced(trx, deposit.userId);
}
