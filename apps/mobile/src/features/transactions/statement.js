import { formatCrypto, formatMoney, formatNaira } from '@crypto-naira/shared/format';
import { formatLagosDate, formatLagosDateTime } from '@crypto-naira/shared/lagosTime';
import escape from 'lodash/escape';
import { api } from '../../api/client';
import { shareCsv, sharePdf } from '../../platform/share';
import { printedPage, printedRow } from './printed';

function moved(kobo, coins, assetCode) {
    return [kobo > 0 && formatNaira(kobo), coins !== '0' && formatCrypto(coins, assetCode)]
        .filter(Boolean)
        .join('\n');
}

function lineRow(line) {
    const status = line.status !== 'completed' && ` (${line.status})`;
    return [
        formatLagosDateTime(line.createdAt).replace(', ', '\n'),
        [line.title + (status || ''), line.counterparty, line.note, line.reference]
            .filter(Boolean)
            .join('\n'),
        moved(line.nairaInKobo, line.cryptoIn, line.assetCode),
        moved(line.nairaOutKobo, line.cryptoOut, line.assetCode),
    ];
}

const table = (name, head, rows) =>
    `<table class="${name}"><thead>${printedRow(head)}</thead>${rows.map(printedRow).join('')}</table>`;

export async function shareStatementPdf(period, me) {
    const { from, to, balances, lines } = await api.get('/statement', period);
    const name = `Statement ${from} to ${to}`;
    const totals = balances.map(({ currency, opening, closing }) => [
        currency,
        formatMoney(opening, currency),
        formatMoney(closing, currency),
    ]);
    const body = `<h2>${escape(me.fullName)}</h2>
<p>@${escape(me.username)} · ${formatLagosDate(from)} to ${formatLagosDate(to)}, Lagos time</p>
${table('balances', ['Currency', 'Opening balance', 'Closing balance'], totals)}
${table('lines', ['Date', 'Transaction', 'In', 'Out'], lines.map(lineRow))}`;
    await sharePdf(printedPage({ kind: 'statement', name, body }), name);
}

export async function shareStatementCsv(period) {
    const bytes = await api.get('/statement.csv', period, {
        responseType: 'arraybuffer',
        timeout: 120_000,
    });
    await shareCsv(new Uint8Array(bytes), `statement-${period.from}-to-${period.to}.csv`);
}
