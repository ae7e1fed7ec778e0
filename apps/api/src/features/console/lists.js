import { z } from 'zod';
import { transactionView } from '../transactions/view.js';

const PAGE_SIZE = 50;

export const pageNumber = z.coerce.number().int().min(1).max(100_000).default(1);

export function withUserName(db, table) {
    return db
        .selectFrom(table)
        .leftJoin('users', 'users.id', `${table}.userId`)
        .selectAll(table)
        .select(['fullName', 'frozenReason']);
}

/** `{[name]: rows, nextPage}`, for a list in an order of its own. */
export async function numberedPage(query, name, page, view = (row) => row) {
    const rows = await query
        .offset((page - 1) * PAGE_SIZE)
        .limit(PAGE_SIZE + 1)
        .execute();
    return {
        [name]: rows.slice(0, PAGE_SIZE).map(view),
        nextPage: rows.length > PAGE_SIZE ? page + 1 : null,
    };
}

export function namedTransaction(row) {
    return { ...transactionView(row), fullName: row.fullName, frozenReason: row.frozenReason };
}
