import { NAIRA } from '@crypto-naira/shared/amounts';
import {
    frozenRefusal,
    payoutRefusal,
    pinLockedRefusal,
    transfersPausedRefusal,
} from '@crypto-naira/shared/holds';
import { balanceRefusal, limitRefusal, railMinimumRefusal } from '@crypto-naira/shared/limits';
import { Refusal } from '@crypto-naira/shared/refusal';
import { findWallet } from '../market/offered';

const OFFLINE = new Refusal('OFFLINE', 'You are offline, so payments are off for now.');

/**
 * The one place that works out why a payment cannot go now, from what is known now. Null if it can.
 * Each of its `needs` is optional:
 *
 *   type, nairaKobo   what counts against the limits
 *   cost              `[amount, currency]`, if it is not `nairaKobo` of naira
 *   payoutKobo        what a bank or biller is to be paid
 *   isToUser          whether it pays another user
 *   problem           a Refusal of the form's own, such as a closed market
 */
export function obstacleTo(needs, overview, isOnline) {
    if (!isOnline) return OFFLINE;
    if (!overview) return null;
    const {
        type,
        nairaKobo,
        cost: [amount, currency] = [nairaKobo, NAIRA],
        payoutKobo,
        isToUser,
        problem,
    } = needs;
    const { user, limits, wallets, serverTime } = overview;
    if (user.frozen) return frozenRefusal();
    if (user.pinLockedUntil > serverTime) return pinLockedRefusal(user.pinLockedUntil);
    if (isToUser && limits.transfersPaused) return transfersPausedRefusal();
    const stopped =
        problem ??
        (payoutKobo === undefined ? null : payoutRefusal(payoutKobo || 1, limits.mostPayableKobo));
    if (stopped || !nairaKobo) return stopped;
    const balance = currency === NAIRA ? overview.nairaKobo : findWallet(wallets, currency).balance;
    return (
        (payoutKobo && currency === NAIRA ? railMinimumRefusal(nairaKobo) : null) ??
        balanceRefusal(amount, balance, currency) ??
        limitRefusal(type, nairaKobo, limits)
    );
}
