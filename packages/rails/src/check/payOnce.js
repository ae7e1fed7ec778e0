import { setTimeout as sleep } from 'node:timers/promises';
import { MINUTE, plus } from '@crypto-naira/service/time';
import { formatNaira } from '@crypto-naira/shared/format';
import { ROUTES } from '../protocol.js';
import { isCheckReference, sampleFor } from './samples.js';
import { statementPages } from './statement.js';
import { demand } from './verdicts.js';

// Nobody outside sees a connector pay. A second payment shows as a second session id or token, a
// second entry on the statement, or a float that fell too far.

const CLOCK_SLACK_MS = MINUTE;
const POLL_MS = 200;

/** Reads until `isDone`, or until patience runs out, and gives the last reading. */
async function poll({ patienceMs }, read, isDone) {
    const deadline = Date.now() + patienceMs;
    for (;;) {
        const reading = await read();
        if (isDone(reading) || Date.now() >= deadline) return reading;
        await sleep(POLL_MS);
    }
}

async function readBooks(probe, since) {
    const payments = [];
    for await (const { entries } of statementPages(probe, ['bank', 'bills'], since))
        payments.push(...entries.filter(({ reference }) => reference));
    // A broken float has its own check.
    const float = await probe.find(ROUTES.float).catch(() => null);
    return { payments, floatKobo: float?.balanceKobo };
}

function demandOneStory(outcomes) {
    for (const field of ['sessionId', 'token']) {
        const { size } = new Set(outcomes.map((outcome) => outcome[field]).filter(Boolean));
        demand(size <= 1, `it paid more than once: one reference got ${size} different ${field}s`);
    }
    const said = (status) => outcomes.some((outcome) => outcome.status === status);
    demand(!(said('paid') && said('failed')), 'it called one reference both paid and failed');
}

function demandOnePayment({ reference, amountKobo }, before, after) {
    const earlier = new Set(before.payments.map((entry) => entry.reference));
    const added = after.payments.filter((entry) => !earlier.has(entry.reference));
    // The second may be listed under a reference of the provider's own.
    const isOurs = (entry) =>
        entry.reference === reference ||
        (entry.amountKobo === amountKobo && !isCheckReference(entry.reference));
    const { length } = added.filter(isOurs);
    demand(
        length === 1,
        `it paid more than once, or says so: the statement has ${length} entries for ${reference}`,
    );

    if (before.floatKobo === undefined || after.floatKobo === undefined) return;
    const fall = before.floatKobo - after.floatKobo;
    const listed = added.reduce((sum, entry) => sum + entry.amountKobo, 0);
    demand(
        fall < listed + amountKobo,
        `it paid more than once: the float fell by ${formatNaira(fall)} for ${formatNaira(listed)}`,
    );
}

/**
 * Makes one new payment with `put(payment, ended)`, which gives the outcomes that it was told, and
 * holds the connector to having made it once. Returns how it stands.
 */
export async function payOnce(run, { kind, send, find, newPayment }, put) {
    const { probe } = run;
    const payment = { ...sampleFor(send), ...(await newPayment()) };
    const { reference, amountKobo, accountNumber } = payment;
    const since = plus(new Date(), -CLOCK_SLACK_MS);

    async function requery() {
        const outcome = await probe.find(find, payment);
        demand(outcome, `it took ${reference}, and then answered 404 for it`);
        return outcome;
    }
    let ending;
    const ended = () => (ending ??= poll(run, requery, ({ status }) => status !== 'pending'));

    async function readAfter() {
        const books = await readBooks(probe, since);
        const entry = books.payments.findLast((each) => each.reference === reference);
        return { books, entry, outcome: await requery() };
    }

    const before = await readBooks(probe, since);
    const told = [...(await put(payment, ended)), await ended()];
    const { books, entry, outcome } = await poll(
        run,
        readAfter,
        (read) => read.entry?.status === read.outcome.status,
    );

    demandOneStory([...told, outcome]);
    demand(entry, `the statement since a minute ago has no readable entry for ${reference}`);
    demandOnePayment(payment, before, books);
    const expected = {
        kind,
        status: outcome.status,
        amountKobo,
        ...(kind === 'payout' && { accountNumber }),
    };
    for (const [field, value] of Object.entries(expected))
        demand(
            entry[field] === value,
            `the statement gives ${field} as ${entry[field]}, not ${value}`,
        );
    return outcome;
}
