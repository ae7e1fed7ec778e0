// A whole bank connector. Its bank is made up and lives in memory: put calls to your provider, and
// a table of your own, in its place. docs/rails.md says how to run it and check it.
import { randomInt } from 'node:crypto';
import { startConnector } from 'crypto-naira/rails';

const BANKS = [
    { code: '044', name: 'Access Bank' },
    { code: '058', name: 'Guaranty Trust Bank' },
    { code: '057', name: 'Zenith Bank' },
];

const payouts = new Map();
const virtualAccounts = new Map();
let floatKobo = 5_000_000_000;

const digits = (length) => Array.from({ length }, () => randomInt(10)).join('');

function findAccount({ bankCode, accountNumber }) {
    const exists = BANKS.some(({ code }) => code === bankCode) && !accountNumber.endsWith('0000');
    return exists ? { accountName: `EXAMPLE HOLDER ${accountNumber.slice(-4)}` } : null;
}

/** Say `failed` only if the money certainly will not move. Any doubt stays `pending`. */
function transfer(payout) {
    if (!findAccount(payout)) return { status: 'failed', reason: 'The bank has no such account.' };
    if (payout.amountKobo > floatKobo)
        return { status: 'failed', reason: 'We cannot pay out just now.' };
    floatKobo -= payout.amountKobo;
    return { status: 'paid', sessionId: digits(30) };
}

function finish(payout) {
    Object.assign(payout, transfer(payout), { changedAt: new Date() });
    connector.sendEvent('payout.updated', { reference: payout.reference });
}

const handlers = {
    banks: () => ({ banks: BANKS }),
    findAccount,
    float: () => ({ balanceKobo: floatKobo }),

    // When one of these is paid, list a `credit` on the statement and send `transfer.received`.
    virtualAccount({ ownerId }) {
        if (!virtualAccounts.has(ownerId))
            virtualAccounts.set(ownerId, { accountNumber: digits(10), bankName: 'Example Bank' });
        return virtualAccounts.get(ownerId);
    },

    sendPayout(request) {
        // Claim the reference before the bank hears of it, with no `await` between the look and the
        // claim, or two PUTs at once both pay. In a database, insert under a unique key.
        if (!payouts.has(request.reference)) {
            const payout = { ...request, kind: 'payout', status: 'pending', changedAt: new Date() };
            payouts.set(request.reference, payout);
            setTimeout(finish, 100, payout);
        }
        return payouts.get(request.reference);
    },

    // null tells the API that the payout never arrived, so throw if you cannot tell.
    findPayout: ({ reference }) => payouts.get(reference) ?? null,

    // For a long list, give a page with a `nextCursor`, which comes back as `cursor`.
    statement: ({ since }) => ({
        entries: [...payouts.values()].filter(({ changedAt }) => changedAt >= since),
    }),
};

// This bank says "paid" and pays nobody, so it must never answer a live API.
const connector = await startConnector(handlers, { mode: 'sandbox' });
console.log(`Start the API with MODE=sandbox RAILS_BANK_URL=${connector.url}`);
