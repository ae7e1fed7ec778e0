import { requiredText } from '@crypto-naira/shared/schemas/fields';
import { parseContact } from '@crypto-naira/shared/typedContact';
import { parseUsername, visibleText, withoutSeparators } from '@crypto-naira/shared/typedText';
import { sql } from 'kysely';
import { addressKey, depositKey } from '../incoming/identity.js';
import { namedTransaction, withUserName } from './lists.js';
import { read } from './routeKinds.js';
import { staffViewOf } from './users.js';

const MAX_FOUND = 50;

/** The condition that `column` is the key of an output of the chain transaction `txid`. */
async function isOutputOf(db, txid) {
    const networks = await db.selectFrom('networks').select('code').execute();
    const starts = networks.map(({ code }) => depositKey({ network: code, txid, index: '' }));
    return (column) => (is) => is.or(starts.map((start) => is.between(column, start, `${start}~`)));
}

function usersMatching(db, typed, isOutput) {
    const code = withoutSeparators(typed);
    const contact = parseContact(typed).value ?? '';
    const users = (...condition) =>
        db
            .selectFrom('users')
            .select('id')
            .where(...condition)
            .limit(MAX_FOUND);
    const owners = (table, ...condition) =>
        db
            .selectFrom(table)
            .select('userId')
            .where(...condition)
            .limit(MAX_FOUND);
    const ids = [
        ...['phone', 'email', 'closedContact'].map((column) => users(column, '=', contact)),
        users('username', '=', parseUsername(typed).value ?? ''),
        users(sql`name_words(full_name) @> nullif(name_words(${typed}), '{}')`),
        owners('bankAccounts', 'accountNumber', '=', code),
        owners('virtualAccounts', 'accountNumber', '=', code),
        owners('depositAddresses', 'matchKey', '=', addressKey(typed)),
        owners('setAsides', isOutput('key')),
    ];
    return db
        .selectFrom('users')
        .selectAll()
        .where(sql`id = any (array(${sql.join(ids, sql` union `)}))`)
        .orderBy(sql`username = ${parseUsername(typed).value ?? ''} desc, full_name`)
        .execute();
}

function transactionsMatching(db, typed, isOutput) {
    const code = withoutSeparators(typed);
    return withUserName(db, 'transactions')
        .where((is) =>
            is.or([
                is('reference', '=', code.toUpperCase()),
                is('sessionId', 'in', [code, typed]),
                sql`(kind = 'transfer_bank' and details#>>'{bank,accountNumber}' = ${code})`,
                isOutput('sourceKey')(is),
            ]),
        )
        .where('userId', 'is not', null)
        .limit(MAX_FOUND)
        .execute();
}

export const searchRoute = read(
    '/search',
    { q: requiredText('Type what to look for.', 254).transform(visibleText) },
    async ({ db }, { query: { q } }) => {
        const isOutput = await isOutputOf(db, q);
        const [users, transactions] = await Promise.all([
            usersMatching(db, q, isOutput),
            transactionsMatching(db, q, isOutput),
        ]);
        return { users: users.map(staffViewOf), transactions: transactions.map(namedTransaction) };
    },
);
