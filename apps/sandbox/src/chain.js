import { hash, randomBytes } from 'node:crypto';

const NETWORKS = new Map([
    ['bitcoin', { confirmations: 3, coin: 'BTC', tokens: [] }],
    ['tron', { confirmations: 20, coin: 'TRX', tokens: ['USDT'] }],
    ['bsc', { confirmations: 15, coin: 'BNB', tokens: ['USDT', 'USDC', 'BUSD'], twin: 'ethereum' }],
    ['ethereum', { confirmations: 12, coin: 'ETH', tokens: ['USDT', 'USDC'], twin: 'bsc' }],
]);
const STEP_MS = 700;
const STEPS = 3;

export const PAIRS = [...NETWORKS].flatMap(([network, { coin, tokens }]) =>
    [coin, ...tokens].map((assetCode) => ({ assetCode, network })),
);

/** No real wallet will send to one of these. */
function addressFor(network, ownerId) {
    const body = hash('sha256', `${network} ${ownerId}`);
    if (network === 'bitcoin') return `bcrt1q${body.replace(/[1b]/g, 'q').slice(0, 38)}`;
    return network === 'tron' ? `test_T${body.slice(0, 33)}` : `test_0x${body.slice(0, 40)}`;
}

const twinKey = (address) => `${address} on its twin`;

function contractOf({ network, assetCode }) {
    return assetCode === NETWORKS.get(network)?.coin ? undefined : addressFor(network, assetCode);
}

/** Deposit addresses, and deposits that gain their confirmations over about two seconds. */
export function createChain({ store, statement, outbox, now }) {
    const addresses = store.table('addresses');
    const deposits = statement.table('deposits');
    const mining = store.table('mining');

    function report(key, { kind, at, ...seen }) {
        outbox.add('deposit.seen', seen, key);
        return deposits.set(key, { kind: 'deposit', ...seen, at: now().toISOString() });
    }

    return {
        addresses: addresses.all,
        /** The network that a sender who names none must mean. */
        networkFor({ address, assetCode }) {
            const first = addresses.get(address)?.network ?? 'ethereum';
            const second = addresses.get(twinKey(address))?.network;
            const takesIt = (network) =>
                PAIRS.some((pair) => pair.network === network && pair.assetCode === assetCode);
            return [first, second].find(takesIt) ?? first;
        },
        /** An owner's address on Ethereum or BSC is theirs on the other too, unless they have one there. */
        addressOf(network, ownerId) {
            const own = addressFor(network, ownerId);
            const twin = addresses.get(addressFor(NETWORKS.get(network)?.twin, ownerId));
            const address = addresses.get(own) || !twin ? own : twin.address;
            const key = address === own ? address : twinKey(address);
            return (
                addresses.get(key) ??
                addresses.set(key, { address, network, ownerId, at: now().toISOString() })
            );
        },
        /** With `confirmations` given, the deposit stays at that count. */
        send({ txid = randomBytes(32).toString('hex'), index = 0, confirmations, ...deposit }) {
            const key = `${deposit.network} ${txid} ${index}`;
            const sent = report(key, {
                contract: contractOf(deposit),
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
                    ((NETWORKS.get(deposit.network)?.confirmations ?? 30) * step) / STEPS,
                );
                if (confirmations > deposit.confirmations)
                    report(key, { ...deposit, confirmations });
                if (step === STEPS) mining.delete(key);
            }
        },
    };
}
