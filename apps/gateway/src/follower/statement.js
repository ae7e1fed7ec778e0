import { ConnectorError } from '@crypto-naira/rails/serve';
import { sql } from 'kysely';
import { UNKNOWN } from '../chains/transferLogs.js';
import { describeDeposit, paceOf } from './confirmations.js';

const PAGE_SIZE = 500;

/** Its count rises with every block, and it may be short of what the API asks for. */
function isYoung({ network, height }) {
    return sql`(deposits.network = ${network} and deposits.height > ${height + 1 - paceOf(network).young}
        and state = 'mined' and asset_code <> ${UNKNOWN})`;
}

/** The deposits that are young or were reported since `since`, each with its count as of now. */
export async function statementPage({ db }, { since = new Date(0), cursor }) {
    if (cursor && !/^\d{1,15}$/.test(cursor)) {
        throw new ConnectorError(400, 'That cursor is not from this statement.');
    }
    const cursors = await db.selectFrom('cursors').selectAll().execute();
    const rows = await db
        .selectFrom('deposits')
        // A deposit and its cursor are read at one moment, or a re-org could inflate its count.
        .innerJoin('cursors', 'cursors.network', 'deposits.network')
        .selectAll('deposits')
        .select('cursors.height as cursorHeight')
        .where('id', '>', Number(cursor ?? 0))
        .where((is) => is.or([is('reportedAt', '>=', since), ...cursors.map(isYoung)]))
        .orderBy('id')
        .limit(PAGE_SIZE)
        .execute();
    return {
        entries: rows.map((row) => ({
            kind: 'deposit',
            ...describeDeposit(row, row.cursorHeight),
        })),
        nextCursor: rows.length === PAGE_SIZE ? String(rows.at(-1).id) : null,
    };
}
