import { sql } from 'kysely';
import { z } from 'zod';

const PAGE_SIZE = 20;
const CURSOR = /^(\d{1,14})-(\d{1,15})$/;

/** The `page` of a query: the last reply's `nextPage`. Leaving it out, or 1, is the first page. */
export const pageField = z
    .string()
    .refine((page) => page === '1' || CURSOR.test(page), 'Pass the nextPage of the last reply.')
    .optional();

/** A page of rows, newest first. The cursor is a row's place, so new rows never shift a page. */
export async function readPage(query, table, page, size = PAGE_SIZE) {
    const [createdAt, seq] = [sql.ref(`${table}.createdAt`), sql.ref(`${table}.seq`)];
    const [, time, place] = page?.match(CURSOR) ?? [];
    const rows = await query
        .$if(time !== undefined, (older) =>
            older.where(sql`(${createdAt}, ${seq}) < (${new Date(Number(time))}, ${place})`),
        )
        .orderBy(createdAt, 'desc')
        .orderBy(seq, 'desc')
        .limit(size + 1)
        .execute();
    const last = rows.length > size && rows[size - 1];
    return {
        rows: rows.slice(0, size),
        nextPage: last ? `${last.createdAt.getTime()}-${last.seq}` : null,
    };
}
