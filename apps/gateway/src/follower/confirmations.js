import { HOUR, MINUTE } from '@crypto-naira/service/time';
import { UNKNOWN } from '../chains/transferLogs.js';

// The gateway does not know how many confirmations the API asks for, so it never stops counting.
//
//   eager        up to this count, each new one is an event
//   young        under this count, a deposit is on every statement
//   staleAfterMs a node whose head is older has not caught up with its network
const SLOW = { eager: 6, young: 150, staleAfterMs: 2 * HOUR };
const FAST = { eager: 24, young: 1000, staleAfterMs: 10 * MINUTE };

export function paceOf(network) {
    return network === 'bitcoin' ? SLOW : FAST;
}

/** An immature coinbase output has none, so that no count in the API can credit it. */
function confirmationsOf({ state, height, maturity }, cursorHeight) {
    const count = state === 'mined' ? cursorHeight - height + 1 : 0;
    return count < maturity ? 0 : count;
}

function nextCount({ network, assetCode, maturity }, count) {
    const { eager } = paceOf(network);
    if (count < maturity) return maturity;
    if (assetCode === UNKNOWN) return count < eager ? eager : null;
    return count < eager ? count + 1 : count * 2;
}

/** The height at which a deposit that is reported now is next reported, or null for never. */
export function nextReportHeight(deposit, cursorHeight) {
    if (deposit.state !== 'mined') return null;
    const count = nextCount(deposit, cursorHeight - deposit.height + 1);
    return count && deposit.height + count - 1;
}

/** A deposit as the rails tell of it. */
export function describeDeposit(deposit, cursorHeight) {
    const { network, address, assetCode, txid, index, amount, contract, state } = deposit;
    return {
        network,
        address,
        assetCode,
        txid,
        index,
        amount,
        confirmations: confirmationsOf(deposit, cursorHeight),
        ...(contract && { contract }),
        ...(state === 'dropped' && { dropped: true }),
    };
}
