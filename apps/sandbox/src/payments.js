import { hash } from 'node:crypto';
import { newSessionId, randomDigits } from './digits.js';

/*
 * How the bank or biller treats a new payment:
 *   status   what it is at first, or nothing if the call never arrives
 *   later    what it becomes after the switch's delay, with an event
 *   reply    'lost' drops the connection, 'never' leaves it hanging, 'late' takes 2 to 8 seconds,
 *            'error' answers 503, and 'wait' answers 429
 */
export const BEHAVIOURS = {
    completed: { status: 'paid' },
    failed: { status: 'failed' },
    silent: { status: 'pending' },
    slow: { status: 'pending', later: 'paid' },
    'lost-reply': { status: 'paid', reply: 'lost' },
    timeout: { status: 'paid', reply: 'never' },
    outage: { reply: 'error' },
    hanging: { reply: 'never' },
    throttled: { reply: 'wait' },
    sluggish: { status: 'paid', reply: 'late' },
    'late-token': { status: 'paid', later: 'paid', holdsToken: true },
    'returned-later': { status: 'paid', later: 'returned' },
};

/** With the switch on 'mixed', one payment in five meets one of these. */
const FAULTS = ['failed', 'slow', 'lost-reply', 'outage', 'returned-later'];

const REASONS = {
    payout: { failed: 'The bank declined the transfer.', returned: 'The bank returned the money.' },
    bill: {
        failed: 'The provider declined the payment.',
        returned: 'The provider refunded the payment.',
    },
};

/** Payouts or bills, as `kind` says. `inspect(instruction)` gives `{rejection?, hasToken?}`. */
export function createPayments(kind, { store, statement, outbox, conditions, now }, inspect) {
    const payments = statement.table(`${kind}s`);
    const switches = store.table(`${kind}Switches`);
    const scheduled = store.table(`${kind}Changes`);
    const turnedAway = new Set();

    // The bank or biller of each reference that was turned away, whose re-queries fare the same.
    const payees = new Map();

    const payeeOf = (payment) => payment?.bankCode ?? payment?.providerCode;
    const switchFor = (payee) =>
        switches.get(payee) ?? switches.get('all') ?? { mode: 'completed' };

    function mixedMode(reference) {
        const draw = hash('sha256', reference, 'buffer').readUInt32BE() % (FAULTS.length * 5);
        const mode = FAULTS[draw] ?? 'completed';
        if (mode !== 'outage') return mode;
        // This outage passes: the second call gets through.
        if (turnedAway.delete(reference)) return 'completed';
        turnedAway.add(reference);
        return mode;
    }

    function save(payment, status, { reason = REASONS[kind][status], holdsToken } = {}) {
        const needsToken = status === 'paid' && !payment.token && inspect(payment).hasToken;
        const token = needsToken && !holdsToken ? randomDigits(20) : payment.token;
        const floatKobo = conditions.get('floatKobo');
        const taken = (state) => (['pending', 'paid'].includes(state) ? payment.amountKobo : 0);
        if (floatKobo !== null)
            conditions.set({ floatKobo: floatKobo + taken(payment.status) - taken(status) });
        return payments.set(payment.reference, {
            ...payment,
            status,
            reason,
            token,
            at: now().toISOString(),
        });
    }

    function change(reference, status, { notify = true } = {}) {
        const changed = save(payments.get(reference), status);
        if (notify) outbox.add(`${kind}.updated`, { reference });
        scheduled.delete(reference);
        return changed;
    }

    return {
        all: payments.all,
        get: payments.get,
        change,
        switches: () => ({ all: switchFor('all'), ...Object.fromEntries(switches.entries()) }),
        setSwitch({ bankCode = 'all', ...position }) {
            if (position.mode) switches.set(bankCode, position);
            else switches.delete(bankCode);
        },
        /** Answers a re-query with `{payment?, reply?}`. */
        find(reference) {
            const payment = payments.get(reference);
            const behaviour = BEHAVIOURS[switchFor(payeeOf(payment) ?? payees.get(reference)).mode];
            return behaviour && !behaviour.status ? { reply: behaviour.reply } : { payment };
        },
        /** Answers a PUT with `{payment?, reply?}`. A reference is paid at most once. */
        receive(reference, instruction) {
            if (payments.get(reference)) return this.find(reference);
            const { mode, delayMs = 20_000 } = switchFor(payeeOf(instruction));
            const { status, later, reply, holdsToken } =
                BEHAVIOURS[mode === 'mixed' ? mixedMode(reference) : mode];
            if (!status) {
                payees.set(reference, payeeOf(instruction));
                return { reply };
            }
            const sessionId = kind === 'payout' ? newSessionId(now()) : undefined;
            const received = { kind, reference, ...instruction, sessionId };
            const isShort = (conditions.get('floatKobo') ?? Infinity) < instruction.amountKobo;
            const { rejection = isShort && 'Insufficient funds' } = inspect(instruction);
            if (rejection) return { payment: save(received, 'failed', { reason: rejection }) };
            const payment = save(received, status, { holdsToken });
            if (later)
                scheduled.set(reference, { status: later, dueAt: now().getTime() + delayMs });
            return { payment, reply };
        },
        tick() {
            for (const [reference, { status, dueAt }] of scheduled.entries()) {
                if (dueAt <= now()) change(reference, status);
            }
        },
    };
}
