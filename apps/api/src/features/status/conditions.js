import { HOUR, SECOND, plus } from '@crypto-naira/service/time';
import { formatNaira } from '@crypto-naira/shared/format';
import { sql } from 'kysely';
import { sharedLimiter } from '../../db/throttles.js';
import { readUpkeep } from '../../db/upkeep.js';
import { pausesQuery } from '../../money/pauses.js';
import { stuckOnly } from '../../money/settlementQueue.js';
import { sharedAllowances } from '../auth/codeAllowances.js';
import { healthOf, recentOutcomes } from '../banks/health.js';
import { hasLivePrice, listMarkets } from '../prices/market.js';

// All that can be wrong. Each `find(ctx, facts)` gives a sentence while it is so, and otherwise nothing.

const UNANSWERED_MS = 30 * SECOND;
const WORKER_GONE_MS = 30 * SECOND;
const NEAR_CAP = 0.8;

const listed = (names) => new Intl.ListFormat('en-GB').format(names);
const sentences = (list) => list.filter(Boolean).join(' ');
const countOf = async (query) =>
    (await query.select(sql`count(*)`.as('count')).executeTakeFirst()).count;

async function failingBanks({ db, now, rails }) {
    const { banks } = await rails.banks().catch(() => ({ banks: [] }));
    const outcomes = await recentOutcomes(
        db,
        banks.map(({ code }) => code),
        now(),
    );
    const failing = banks.filter(
        ({ code }) => healthOf(outcomes.filter(({ bankCode }) => bankCode === code)) === 'failing',
    );
    if (failing.length > 0)
        return `Payouts to ${listed(failing.map(({ name }) => name))} are failing.`;
    return healthOf(outcomes) === 'failing' && 'Payouts are failing across banks.';
}

async function stuckPayments({ db, now }) {
    const count = await countOf(
        stuckOnly(db.selectFrom('transactions'), now()).where(sql`not unsent`),
    );
    return count > 0 && `Payments pending for over 10 minutes: ${count}.`;
}

async function pauses({ db }) {
    const paused = Object.entries(await pausesQuery(db).executeTakeFirst())
        .filter(([, isPaused]) => isPaused)
        .map(([name]) => name.replace('Paused', ''));
    return paused.length > 0 && `Paused: ${listed(paused)}.`;
}

function lowFloat({ float, settings }) {
    const kobo = float.balanceKobo();
    return (
        kobo !== null &&
        kobo < settings.lowFloatNaira * 100 &&
        `The bank's float is down to ${formatNaira(kobo)}.`
    );
}

function marketsWhere(isSo, what) {
    return ({ now }, { markets }) => {
        const codes = markets
            .filter((market) => market.enabled && market.priceUsd && isSo(market, now()))
            .map(({ code }) => code);
        return codes.length > 0 && `${listed(codes)} cannot be traded: ${what}.`;
    };
}

function silentConnectors(_ctx, { probes }) {
    const parts = probes.filter(({ isUp }) => !isUp).flatMap((probe) => probe.parts);
    return parts.length > 0 && `No answer from the connector for ${listed(parts)}.`;
}

/** A connector may answer while the bank behind it does not. */
async function unansweredPayments({ db, now }) {
    const count = await countOf(
        db
            .selectFrom('settlements')
            .innerJoin('transactions', 'id', 'transactionId')
            .where(sql`status = 'pending' and sent_at is null`)
            .where('firstCheckAt', '<', plus(now(), -UNANSWERED_MS)),
    );
    return count > 0 && `Payments that the bank or biller has not acknowledged: ${count}.`;
}

/** One or two are more likely wrong numbers. */
async function failingMessages({ db, now }) {
    const count = await countOf(
        db
            .selectFrom('unsentMessages')
            .where((is) =>
                is.between('firstFailedAt', plus(now(), -HOUR), plus(now(), -UNANSWERED_MS)),
            ),
    );
    return count > 2 && `Messages that cannot be sent: ${count}.`;
}

function noWorker({ now, startedAt }, { upkeep }) {
    const isGone = now() - Math.max(upkeep.workerSeenAt, startedAt) > WORKER_GONE_MS;
    return isGone && 'No worker is running, so no payout is being sent.';
}

async function codesNearCap(ctx) {
    const near = [];
    for (const allowance of sharedAllowances(ctx.settings)) {
        const used = await sharedLimiter(ctx, allowance).get(allowance.key);
        if (used?.consumedPoints >= allowance.limit * NEAR_CAP)
            near.push(
                `${used.consumedPoints} of this hour's ${allowance.limit} ${allowance.key} are used.`,
            );
    }
    return sentences(near);
}

async function booksDiffer({ db }, { upkeep: { differenceCount } }) {
    const items = await countOf(
        db
            .selectFrom('attentionItems')
            .where('handledAt', 'is', null)
            .where('kind', 'in', ['contradiction', 'lost_payment']),
    );
    return sentences([
        items > 0 && `Reports from the rails that contradict the ledger: ${items}.`,
        differenceCount > 0 && `Differences at the last reconcile: ${differenceCount}.`,
    ]);
}

export const CONDITIONS = {
    books_differ: { name: 'The books', find: booksDiffer },
    no_worker: { name: 'Workers', find: noWorker },
    connector_down: { name: 'Connectors', find: silentConnectors },
    payments_unanswered: { name: 'Banks and billers', find: unansweredPayments },
    paused: { name: 'Pauses', find: pauses },
    float_low: { name: 'The float', find: lowFloat },
    payouts_failing: { name: 'Payouts', find: failingBanks },
    payouts_stuck: { name: 'Pending payments', find: stuckPayments },
    prices_halted: {
        name: 'Price jumps',
        find: marketsWhere(({ isHalted }) => isHalted, 'the price has jumped'),
    },
    prices_stale: {
        name: 'The price feed',
        find: marketsWhere(
            (market, now) => !market.isHalted && !hasLivePrice(market, now),
            'the price is stale',
        ),
    },
    chain_behind: {
        name: 'Chains',
        find: (_ctx, { probes }) =>
            sentences(
                probes
                    .flatMap(({ behind }) => behind)
                    .map(({ network, reason }) => `${network}: ${reason}`),
            ),
    },
    messages_failing: { name: 'SMS and e-mail', find: failingMessages },
    codes_near_cap: { name: 'One-time codes', find: codesNearCap },
};

/** What is wrong now, as `{kind, summary}`. */
export async function findTroubles(ctx) {
    const probes = await ctx.rails.probe();
    const [markets, upkeep] = await Promise.all([listMarkets(ctx.db), readUpkeep(ctx.db)]);
    const troubles = [];
    for (const [kind, { find }] of Object.entries(CONDITIONS)) {
        const summary = await find(ctx, { probes, markets, upkeep });
        if (summary) troubles.push({ kind, summary });
    }
    return troubles;
}
