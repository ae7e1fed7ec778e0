import { SECOND } from '@crypto-naira/service/time';
import { NAIRA } from '@crypto-naira/shared/amounts';
import express from 'express';
import { sql } from 'kysely';
import { Gauge, Histogram, Registry, collectDefaultMetrics } from 'prom-client';
import { positions } from '../features/books/totals.js';
import { listConditions } from '../features/status/troubles.js';
import { replyWithError } from './errors.js';

/** Gauges that are named as counters, which Prometheus's own checker refuses. */
const MISNAMED = ['handles', 'requests', 'resources'].map((what) => `nodejs_active_${what}_total`);

/** Each gauge's help, its label names, and `(ctx) => [labels, value][]`. */
const GAUGES = {
    trouble: [
        'Whether a condition of the Status page holds',
        ['condition'],
        async ({ db }) =>
            (await listConditions(db)).map(({ kind, summary }) => [
                { condition: kind },
                summary ? 1 : 0,
            ]),
    ],
    float_naira: [
        'What the bank can still pay out, if it says',
        [],
        ({ float }) => [[{}, (float.balanceKobo() ?? NaN) / 100]],
    ],
    unfinished_payments: [
        'Payouts and bills that are still being sent or asked about',
        ['lane'],
        async ({ db }) => {
            const { rows } =
                await sql`select lane, count(*) from settlements group by lane`.execute(db);
            return rows.map(({ lane, count }) => [{ lane }, count]);
        },
    ],
    position: [
        'The figures of the Finance page, in naira or the coin',
        ['currency', 'account'],
        async ({ db }) =>
            (await positions(db)).flatMap(({ currency, ...accounts }) =>
                Object.entries(accounts).map(([account, amount]) => [
                    { currency, account },
                    amount / (currency === NAIRA ? 100 : 1),
                ]),
            ),
    ],
};

/** Gives the `app` that serves /metrics, and `timeRequest({route, status, ms})`. */
export function createMetrics(ctx) {
    const register = new Registry();
    const metric = (name, help, labelNames) => ({
        name: `crypto_naira_${name}`,
        help,
        labelNames,
        registers: [register],
    });
    collectDefaultMetrics({ register });
    for (const name of MISNAMED) register.removeSingleMetric(name);
    for (const [name, [help, labelNames, readAll]] of Object.entries(GAUGES)) {
        new Gauge({
            ...metric(name, help, labelNames),
            async collect() {
                const values = await readAll(ctx);
                this.reset();
                for (const [labels, value] of values) this.set(labels, value);
            },
        });
    }
    const requests = new Histogram({
        ...metric('request_duration_seconds', "This process's requests", [
            'method',
            'route',
            'status',
        ]),
        buckets: [0.01, 0.05, 0.25, 1, 5, 15],
    });
    return {
        timeRequest: ({ method, route = '', status, ms }) =>
            requests.observe({ method, route, status }, ms / SECOND),
        app: express()
            .get('/metrics', async (_req, res) =>
                res.type(register.contentType).send(await register.metrics()),
            )
            .use(replyWithError(ctx.log)),
    };
}
