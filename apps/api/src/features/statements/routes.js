import { Readable } from 'node:stream';
import { toNairaText } from '@crypto-naira/shared/amounts';
import {
    formatLagosTime,
    lagosDate,
    lagosDayEnd,
    lagosDayStart,
} from '@crypto-naira/shared/lagosTime';
import { invalidField } from '@crypto-naira/shared/refusal';
import {
    MAX_STATEMENT_DAYS,
    periodRefusal,
    periodSchema,
} from '@crypto-naira/shared/schemas/period';
import { decimal, kobo, object, text } from '@crypto-naira/shared/schemas/replyFields';
import { z } from 'zod';
import { Transaction } from '../transactions/transactionReply.js';
import { asText, sendCsv } from './csv.js';
import { LINE_FIELDS, balancesOver, linesOver } from './queries.js';

/** A phone makes the PDF, and holds all of it at once. */
const MAX_PRINTED_LINES = 2000;

const naira = (field) => (line) => (line[field] ? toNairaText(line[field]) : '');
const coins = (field) => (line) => (line[field] === '0' ? '' : line[field]);

const COLUMNS = {
    'Date (Lagos)': ({ createdAt }) =>
        `${lagosDate(createdAt)} ${formatLagosTime(createdAt, { seconds: true })}`,
    Reference: (line) => line.reference,
    Type: (line) => line.type,
    Description: (line) => line.title,
    Status: (line) => line.status,
    Counterparty: (line) => asText(line.counterparty),
    Note: (line) => asText(line.note),
    'Amount (NGN)': naira('nairaKobo'),
    'Fee (NGN)': naira('feeKobo'),
    'Naira in': naira('nairaInKobo'),
    'Naira out': naira('nairaOutKobo'),
    Asset: (line) => line.assetCode,
    'Crypto in': coins('cryptoIn'),
    'Crypto out': coins('cryptoOut'),
};

const Line = Transaction.pick(Object.fromEntries(LINE_FIELDS.map((name) => [name, true]))).extend({
    nairaInKobo: kobo,
    nairaOutKobo: kobo,
    cryptoIn: decimal,
    cryptoOut: decimal,
});

/** With no dates, the month so far. */
function periodOf({ now }, { to = lagosDate(now()), from = `${to.slice(0, 8)}01` }) {
    const refusal = periodRefusal({ from, to }, MAX_STATEMENT_DAYS);
    if (refusal) throw refusal;
    return { from, to, start: lagosDayStart(from), end: lagosDayEnd(to) };
}

async function statementOf(db, userId, period) {
    const lines = [];
    for await (const page of linesOver(db, userId, period)) {
        if (lines.push(...page) > MAX_PRINTED_LINES)
            throw invalidField(
                'from',
                'That period has over 2,000 transactions. Choose a shorter one, or the CSV.',
            );
    }
    return {
        from: period.from,
        to: period.to,
        balances: await balancesOver(db, userId, period),
        lines,
    };
}

export const statementRoutes = [
    {
        method: 'get',
        path: '/statement',
        summary:
            'Get the opening and closing balances of up to 366 Lagos days, with up to 2,000 transactions',
        query: periodSchema,
        reply: object({
            from: text.date(),
            to: text.date(),
            balances: z
                .array(object({ currency: text, opening: decimal, closing: decimal }))
                .describe('Naira is in kobo'),
            lines: z.array(Line),
        }),
        handle: (ctx, { auth, query }) =>
            ctx.db
                .transaction()
                .setIsolationLevel('repeatable read')
                .execute((db) => statementOf(db, auth.userId, periodOf(ctx, query))),
    },
    {
        method: 'get',
        path: '/statement.csv',
        summary: 'Download the transactions of up to 366 Lagos days',
        query: periodSchema,
        download: 'text/csv',
        handle(ctx, { auth, query, res }) {
            const period = periodOf(ctx, query);
            const lines = Readable.from(linesOver(ctx.db, auth.userId, period)).flatMap(
                (page) => page,
            );
            return sendCsv(res, `statement-${period.from}-to-${period.to}`, COLUMNS, lines);
        },
    },
];
