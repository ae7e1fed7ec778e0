import { hash, randomBytes } from 'node:crypto';

const FINAL_CONFIRMATIONS = { bitcoin: 3, ethereum: 12, tron: 20, bsc: 15 };
const STEP_MS = 700;
const STEPS = 3;

/** No real wallet will send to one of these. */
function addressFor(network, ownerId) {
    const body = hash('sha256', `${network} ${ownerId}`);
    if (network === 'bitcoin') return `bcrt1q${body.replace(/[1b]/g, 'q').slice(0, 38)}`;
    return network === 'tron' ? `test_T${body.slice(0, 33)}` : `test_0x${body.slice(0, 40)}`;
}

/** Deposit addresses, and deposits that gain their confirmations over about two seconds. */
export function createChain({ store, outbox, now }) {
    const addresses = store.table('addresses');
    const deposits = store.table('deposits');
    const mining = store.table('mining');

    function report(key, { kind, at, ...seen }) {
        outbox.add('deposit.seen', seen);
        return deposits.set(key, { kind: 'deposit', ...seen, at: now().toISOString() });
    }

    return {
        addresses: addresses.all,
        deposits: deposits.all,
        findAddress: addresses.get,
        addressOf(network, ownerId) {
            const address = addressFor(network, ownerId);
            return (
                addresses.get(address) ??
                addresses.set(address, { address, network, ownerId, at: now().toISOString() })
            );
        },
        /** With `confirmations` given, the deposit stays at that count. */
        send({ txid = randomBytes(32).toString('hex'), index = 0, confirmations, ...deposit }) {
            const key = `${deposit.network} ${txid} ${index}`;
            const sent = report(key, {
                ...deposit,
                txid,
                index,
                confirmations: confirmations ?? 0,
            });
            if (confirmations === undefined && !deposit.dropped) mining.set(key, now().getTime());
            else mining.delete(key);
            return sent;
        },
        tick() {
            for (const [key, startedAt] of mining.entries()) {
                const deposit = deposits.get(key);
                const step = Math.min(Math.floor((now() - startedAt) / STEP_MS), STEPS);
                const confirmations = Math.floor(
                    ((FINAL_CONFIRMATIONS[deposit.network] ?? 30) * step) / STEPS,
                );
                if (confirmations > deposit.confirmations)
                    report(key, { ...deposit, confirmations });
                if (step === STEPS) mining.delete(key);
            }
        },
    };
}
