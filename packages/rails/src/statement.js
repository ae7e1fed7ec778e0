import { isDeepStrictEqual } from 'node:util';
import { z } from 'zod';
import { PART_OF_KIND, problemOf } from './protocol.js';
import { statement, statementEntry, text } from './schemas.js';

const MAX_IDLE_PAGES = 1000;

/** Entries are checked one by one, so that a bad one does not hide the rest of its page. */
export const loosePage = statement.extend({ entries: z.array(z.unknown()) });

function sortOut(listed, parts) {
    const page = { entries: [], unreadable: [] };
    for (const entry of listed) {
        const part = PART_OF_KIND.get(entry?.kind);
        if (part && !parts.includes(part)) continue;
        const { data, error } = statementEntry.safeParse(entry);
        if (data) page.entries.push(data);
        else page.unreadable.push({ entry, problem: text.parse(problemOf(error)) });
    }
    return page;
}

/** Yields `{entries, unreadable}` for each page, with only the kinds that `parts` own. */
export async function* readStatement(readPage, parts, since) {
    const cursors = new Set();
    let idlePages = 0;
    let last;
    do {
        const cursor = last?.nextCursor;
        if (cursors.has(cursor) || idlePages === MAX_IDLE_PAGES)
            throw new Error("the statement's cursor does not advance");
        cursors.add(cursor);
        const page = await readPage({ since: since.toISOString(), ...(cursor && { cursor }) });
        idlePages = isDeepStrictEqual(page.entries, last?.entries) ? idlePages + 1 : 0;
        if (idlePages === 0) yield sortOut(page.entries, parts);
        last = page;
    } while (last.nextCursor);
}
