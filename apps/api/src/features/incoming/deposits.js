import { Decimal, MAX_KOBO, decimalPlaces } from '@crypto-naira/shared/amounts';
import { formatCrypto } from '@crypto-naira/shared/format';
import { recordChanges } from '../../db/changes.js';
import { HOUSE, move, posting, walletOf } from '../../ledger/postings.js';
import { flagForSupport, freezeUser, lockUser } from '../../money/holds.js';
import { depositNotice } from '../../money/notices.js';
import { advance, findTransaction, newTransaction } from '../../money/records.js';
import { findMarket, valueKoboOf } from '../prices/market.js';
import { findAddressOwner } from './destinations.js';

export function depositKey({ network, txid, index }) {
    return `deposit ${network} ${txid} ${index}`;
}

export function statusOfDeposit({ dropped, confirmations }, asset) {
    if (dropped) return 'failed';
    return confirmations >= asset.confirmations ? 'completed' : 'pending';
}

function whyNotCreditable(seen, owner, asset) {
    if (!owner) return 'the address is not one of ours';
    if (!asset) return `we do not support ${seen.assetCode}`;
    if (asset.network !== seen.network || owner.network !== seen.network) {
        return `we take ${asset.code} only at its own ${asset.networkName} address`;
    }
    if (Decimal(seen.amount).eq(0) || decimalPlaces(seen.amount) > asset.decimals) {
        return `that is not a possible amount of ${asset.code}`;
    }
    return null;
}

async function setAside(trx, at, seen, userId, reason) {
    const what = `${formatCrypto(seen.amount, seen.assetCode)} on ${seen.network}`;
    const isNew = await flagForSupport(trx, at, {
        key: depositKey(seen),
        kind: 'not_credited',
        summary: `${what} to ${seen.address} (${seen.txid}, output ${seen.index}) was not credited: ${reason}.`,
        userId,
    });
    if (!isNew || !userId) return;
    const body = `${what} reached your address, but ${reason}. Our support team can see it.`;
    await recordChanges(trx, {
        at,
        notifications: [{ userId, title: 'Deposit not credited', body }],
    });
}

function flagDeposit(trx, at, deposit, what) {
    return flagForSupport(trx, at, {
        key: `${deposit.reference} ${what}`,
        kind: 'contradiction',
        summary: `Deposit ${deposit.reference} of ${formatCrypto(deposit.cryptoAmount, deposit.assetCode)} ${what}.`,
        userId: deposit.userId,
        transactionId: deposit.id,
    });
}

async function openDeposit(trx, at, seen, userId, asset) {
    const deposit = newTransaction(at, {
        userId,
        type: 'deposit_crypto',
        direction: 'in',
        status: 'pending',
        assetCode: asset.code,
        cryptoAmount: seen.amount,
        nairaKobo: Math.min(valueKoboOf(seen.amount, asset), MAX_KOBO),
        sourceKey: depositKey(seen),
    });
    await recordChanges(trx, { at, transactions: [deposit] });
    return deposit;
}

async function followDeposit(trx, at, deposit, seen, asset) {
    const { network, txid, index, confirmations } = seen;
    const status = statusOfDeposit(seen, asset);
    const statuses = status === deposit.status ? [] : [status];
    const updated = await advance(trx, at, deposit, statuses, {
        failureReason: status === 'failed' ? 'The network dropped this deposit.' : null,
        details: {
            deposit: {
                network,
                txid,
                index,
                confirmations,
                requiredConfirmations: asset.confirmations,
            },
        },
    });
    if (statuses.length === 0 || status === 'pending') return;
    const credit = move(HOUSE.custody, walletOf(deposit.userId), seen.amount, asset.code);
    const postings = status === 'completed' ? [posting(deposit.id, 'open', [credit])] : [];
    await recordChanges(trx, { at, postings, notifications: [depositNotice(updated)] });
}

/** Applies a `deposit.seen` event. Returns the id of a transaction that it may have changed. */
export async function receiveDeposit(trx, at, seen) {
    const owner = await findAddressOwner(trx, seen.address, seen.network);
    const asset = await findMarket(trx, seen.assetCode);
    const reason = whyNotCreditable(seen, owner, asset);
    if (reason) return setAside(trx, at, seen, owner?.userId, reason);

    await lockUser(trx, owner.userId);
    const deposit =
        (await findTransaction(trx, { sourceKey: depositKey(seen) })) ??
        (await openDeposit(trx, at, seen, owner.userId, asset));
    const isSame =
        deposit.userId === owner.userId &&
        deposit.assetCode === asset.code &&
        Decimal(deposit.cryptoAmount).eq(seen.amount);

    if (!isSame) {
        await flagDeposit(trx, at, deposit, 'was reported again with other details');
    } else if (deposit.status !== 'completed') {
        await followDeposit(trx, at, deposit, seen, asset);
    } else if (
        seen.dropped &&
        (await flagDeposit(trx, at, deposit, 'was dropped after it was credited'))
    ) {
        // An event never undoes a credit.
        await freezeUser(trx, at, deposit);
    }
    return deposit.id;
}
