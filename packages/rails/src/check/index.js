import { SECOND } from '@crypto-naira/service/time';
import { PARTS, ROUTES } from '../protocol.js';
import { accessChecks, checkEveryRoute } from './access.js';
import { bankChecks } from './bank.js';
import { billChecks } from './bills.js';
import { chainChecks } from './chains.js';
import { findParts, findWelcome } from './discovery.js';
import { messageChecks } from './messages.js';
import { priceChecks } from './prices.js';
import { createProbe } from './probe.js';
import { statementChecks } from './statement.js';
import { demand, verdictOf } from './verdicts.js';

/** Each gives its checks by name, in the order to run them. */
const CHECKS_OF_PART = {
    chains: chainChecks,
    prices: priceChecks,
    messages: messageChecks,
    bank: bankChecks,
    bills: billChecks,
};

const MAX_DETAIL = 400;

/** Yields each check's verdict, and returns whether none failed. */
async function* runChecks({ token }, subject, checks) {
    let isSound = true;
    for (const [name, check] of Object.entries(checks)) {
        const { result, detail = '' } = await verdictOf(check);
        isSound &&= result !== 'failed';
        // It may quote the connector, which may quote the token.
        const shown = detail
            .replaceAll(token, '…')
            .replace(/\p{Cc}/gu, ' ')
            .slice(0, MAX_DETAIL);
        yield { subject, name, result, detail: shown };
    }
    return isSound;
}

function leftOut({ probe, parts }, subject) {
    const unseen = probe.mayCall(ROUTES.address)
        ? 'not served'
        : 'reading alone shows no sign of it';
    return {
        subject,
        name: 'every check',
        result: 'skipped',
        detail: parts ? 'not asked for' : unseen,
    };
}

async function* runAll(run) {
    let welcome;
    yield* runChecks(run, 'connector', {
        async [`answers in ${run.mode} mode`]() {
            welcome = await findWelcome(run);
        },
    });
    if (!welcome) return;

    // One that takes any mode, or any token, may be a live connector whatever we were told.
    const isGuarded = yield* runChecks(run, 'connector', accessChecks(run, welcome));
    if (isGuarded && run.mode === 'sandbox') run.probe.allowWrites();

    const parts = run.parts ?? (await findParts(run));
    yield* runChecks(run, 'connector', {
        'has parts to check'() {
            demand(parts.length > 0, 'it serves no part of the rails');
            return parts.join(', ');
        },
    });
    for (const part of PARTS) {
        if (!parts.includes(part)) yield leftOut(run, part);
        else
            yield* runChecks(run, part, {
                'guards every route': () => checkEveryRoute(run, part),
                ...CHECKS_OF_PART[part](run),
            });
    }
    const listing = parts.filter((part) => ROUTES.statement.parts.includes(part));
    if (listing.length > 0) yield* runChecks(run, 'statement', statementChecks(run, listing));
}

/**
 * Tests the connector at `url`, and yields `{subject, name, result, detail}` for each check. The
 * result is passed, failed or skipped. Besides `url`, `token` and `mode`:
 *
 *   parts        the parts that it must serve; without it, those that it does
 *   account      `{code, number}` of a bank account to look up and pay
 *   customer     `{code, number}` of a biller's customer
 *   to           phone numbers and e-mail addresses to send to
 *   patienceMs   how long a payment has to end, and then to reach the statement
 */
export async function* checkRails({ patienceMs = 10 * SECOND, ...options }) {
    const probe = createProbe(options);
    try {
        yield* runAll({ ...options, patienceMs, probe });
    } finally {
        await probe.close();
    }
}
