import { plus } from '@crypto-naira/service/time';
import { found } from '@crypto-naira/shared/refusal';
import { parseContact } from '@crypto-naira/shared/typedContact';
import { parseUsername, withoutSeparators } from '@crypto-naira/shared/typedText';
import { STUCK_AFTER_MS } from '../../money/settlementQueue.js';
import { setAsidesOf } from '../incoming/setAside.js';
import { listTickets, ticketView } from '../support/tickets.js';
import { transactionView } from '../transactions/view.js';
import { limitsOf } from '../users/limits.js';
import { contactColumn, findUser, userView } from '../users/queries.js';
import { holdingsOf } from '../wallets/holdings.js';

const MAX_ROWS = 200;

function withUserName(db, table) {
    return db
        .selectFrom(table)
        .leftJoin('users', 'users.id', `${table}.userId`)
        .selectAll(table)
        .select('fullName')
        .limit(MAX_ROWS);
}

function namedTransaction(row) {
    return { ...transactionView(row), fullName: row.fullName };
}

/** Open tickets come longest-waiting first; the others, latest first. */
export async function ticketQueue(db, status) {
    const tickets = await withUserName(db, 'tickets')
        .where('status', '=', status)
        .orderBy('updatedAt', status === 'open' ? 'asc' : 'desc')
        .execute();
    return { tickets: tickets.map(ticketView) };
}

export async function needsAttention({ db, now }) {
    const [stuck, items] = await Promise.all([
        withUserName(db, 'transactions')
            .innerJoin('settlements', 'transactionId', 'transactions.id')
            .where('status', '=', 'pending')
            .where('transactions.createdAt', '<', plus(now(), -STUCK_AFTER_MS))
            .orderBy('transactions.createdAt')
            .execute(),
        withUserName(db, 'attentionItems')
            .leftJoin('transactions', 'transactions.id', 'transactionId')
            .select('transactions.type as transactionType')
            .where('handledAt', 'is', null)
            .orderBy('attentionItems.createdAt')
            .execute(),
    ]);
    return { stuck: stuck.map(namedTransaction), items };
}

/** The user with this phone number, e-mail address or username, however it was typed. */
export async function findUserByAnyName(db, typed) {
    const [contact, username] = [parseContact(typed).value, parseUsername(typed).value];
    if (contact) return findUser(db, contactColumn(contact));
    return username && findUser(db, { username });
}

export async function search(db, typed) {
    const code = withoutSeparators(typed);
    const [user, transactions] = await Promise.all([
        findUserByAnyName(db, typed),
        withUserName(db, 'transactions')
            .where((is) =>
                is('reference', '=', code.toUpperCase()).or('sessionId', 'in', [code, typed]),
            )
            .execute(),
    ]);
    return {
        users: user ? [userView(user)] : [],
        transactions: transactions.map(namedTransaction),
    };
}

export async function userFile(ctx, id) {
    const { db } = ctx;
    const user = userView(found(await findUser(db, { id }), 'user'));
    const [holdings, limits, { tickets }, actions, setAsides] = await Promise.all([
        holdingsOf(db, id),
        limitsOf(ctx, id),
        listTickets(db, id),
        recentActions(db, id),
        setAsidesOf(db, id),
    ]);
    return { user, ...holdings, limits, tickets, actions, setAsides };
}

export function recentActions(db, userId) {
    return db
        .selectFrom('auditLog')
        .leftJoin('users', 'users.id', 'userId')
        .selectAll('auditLog')
        .select('fullName')
        .$if(Boolean(userId), (theirs) => theirs.where('userId', '=', userId))
        .orderBy('seq', 'desc')
        .limit(100)
        .execute();
}
