import assert from 'node:assert/strict';
import { eventually } from '../../../../scripts/eventually.js';

const becomes = (read) => (expected) =>
    eventually(async () => assert.deepEqual(await read(), expected));

/** A user with their `address` for an asset, and ways to wait for what reaches it. */
export async function asReceiver(user, gateway, assetCode) {
    const { address } = await user.api('GET', `/wallets/${assetCode}/address`);

    async function holdings() {
        const { wallets } = await user.api('GET', '/wallets');
        const held = wallets.filter(({ balance }) => balance !== '0');
        return Object.fromEntries(held.map((wallet) => [wallet.assetCode, wallet.balance]));
    }

    async function deposits() {
        const { transactions } = await user.api('GET', '/transactions?type=deposit_crypto');
        return transactions.map(({ status, deposit }) =>
            status === 'pending'
                ? `${deposit.confirmations} of ${deposit.requiredConfirmations}`
                : status,
        );
    }

    return {
        ...user,
        address,
        /** Waits until these are all their balances. */
        holds: becomes(holdings),
        /** Waits until their deposits, newest first, read so: '3 of 12', 'completed' or 'failed'. */
        sees: becomes(deposits),
        /** What the gateway's statement lists for them. */
        async reported() {
            const { body } = await gateway.call('GET', '/statement?since=2020-01-01T00:00:00Z');
            return body.entries.filter((entry) => entry.address === address);
        },
    };
}
