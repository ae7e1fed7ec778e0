import { NodeError } from '../node.js';
import { INDEX, tokenTransfers } from '../transferLogs.js';

// With EIP-7708, the chain itself logs each transfer of the coin as if this were its contract.
const SYSTEM_KEY = 'fffffffffffffffffffffffffffffffffffffffe';

function transfersOf({ from, to, value }, logs, innerTransfers) {
    return [
        ...(value > 0n ? [{ index: INDEX.topLevel, from, to, units: value }] : []),
        ...tokenTransfers(logs).filter(({ token }) => token !== SYSTEM_KEY),
        // Counted among those that moved the coin, as nodes differ in which other calls they list.
        ...innerTransfers.map((transfer, place) => ({
            ...transfer,
            index: INDEX.innerCall(place),
            traced: true,
        })),
    ];
}

/** All that a block moved, to anyone. One with no `token` is of the coin. `traces` may be null. */
export function transfersIn(block, receipts, traces) {
    return block.transactions.flatMap((transaction, place) => {
        const { hash: txid, from: signer } = transaction;
        const { status, logs } = receipts[place];
        const trace = traces?.[place];
        if (status !== 1) return [];
        if (trace?.failed)
            throw new NodeError(`The node's trace of ${txid} contradicts its receipt`);
        return transfersOf(transaction, logs, trace?.transfers ?? [])
            .filter(({ to }) => to)
            .map((transfer) => ({ ...transfer, txid, signer }));
    });
}

/** Those that pay us, less those that we made: gathering coins, and the gas sent for that. */
export async function depositsAmong(transfers, ours, ownSenders) {
    const receivers = await ours.keys([...new Set(transfers.map(({ to }) => to))]);
    const incoming = transfers.filter(({ to }) => receivers.has(to));
    if (incoming.length === 0) return [];
    // The signer counts too, since gas for many addresses is often sent through a contract.
    const sendersOf = ({ from, signer }) => [from, signer];
    const own = new Set([...ownSenders, ...(await ours.keys(incoming.flatMap(sendersOf)))]);
    return incoming.filter((transfer) => !sendersOf(transfer).some((key) => own.has(key)));
}
