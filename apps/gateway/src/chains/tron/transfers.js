import { read } from '../evm/replies.js';
import { INDEX, tokenTransfers } from '../transferLogs.js';
import { keyOfHex } from './addresses.js';
import * as replies from './replies.js';

const TRANSFER_TYPES = {
    TransferContract: replies.coinTransfer,
    TransferAssetContract: replies.trc10Transfer,
};

// Others, such as delegating energy, also name a receiver and an amount.
const PAYING_NOTES = ['call', 'suicide'];

function succeeded({ ret, info }) {
    const verdicts = [ret[0]?.contractRet, info.receipt.result];
    return (
        info.result !== 'FAILED' && verdicts.every((verdict = 'SUCCESS') => verdict === 'SUCCESS')
    );
}

function topLevelTransfers(txid, { type, parameter }) {
    if (!TRANSFER_TYPES[type]) return [];
    const sent = read(TRANSFER_TYPES[type], parameter.value, `transaction ${txid}`);
    const { owner_address: from, to_address: to, amount: units, asset_name: trc10 } = sent;
    return [{ index: INDEX.topLevel, from, to, units, trc10 }];
}

/** Counted among those that paid, as a node's settings decide which others it lists. */
function internalTransfers(internals) {
    return internals
        .filter(({ rejected, note }) => !rejected && PAYING_NOTES.includes(note))
        .flatMap(({ caller_address: from, transferTo_address: to, callValueInfo }) =>
            callValueInfo.map(({ callValue, tokenId }) => ({
                from,
                to,
                units: callValue,
                trc10: tokenId,
            })),
        )
        .filter(({ units }) => units > 0n)
        .map((transfer, place) => ({ ...transfer, index: INDEX.innerCall(place) }));
}

/** All that a block moved, to anyone: a TRC20 `token`, a `trc10` one or, with neither, TRX. */
export function transfersIn({ transactions }) {
    return transactions.filter(succeeded).flatMap(({ txID: txid, raw_data, info }) => {
        const [action] = raw_data.contract;
        const signer = keyOfHex(action.parameter.value?.owner_address);
        return [
            ...topLevelTransfers(txid, action),
            ...tokenTransfers(info.log),
            ...internalTransfers(info.internal_transactions),
        ]
            .filter(({ to, units }) => to && units > 0n)
            .map((transfer) => ({ ...transfer, txid, signer }));
    });
}
