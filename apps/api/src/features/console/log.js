import { lagosDayEnd, lagosDayStart } from '@crypto-naira/shared/lagosTime';
import { optionalText } from '@crypto-naira/shared/schemas/fields';
import { periodSchema } from '@crypto-naira/shared/schemas/period';
import { sql } from 'kysely';
import { z } from 'zod';
import { numberedPage, pageNumber, withUserName } from './lists.js';
import { read } from './routeKinds.js';

/** A page of the log, newest first. Each word of `q` must be in an entry's actor, action or detail. */
export function readLog(db, { q = '', userId, from, to, page = 1 }) {
    const hasWord = (word) =>
        sql`strpos(lower(concat_ws(' ', actor, action, detail)), lower(${word})) > 0`;
    const query = withUserName(db, 'auditLog')
        .where((is) => is.and(q.split(/\s+/, 8).map(hasWord)))
        .$if(Boolean(userId), (some) => some.where('userId', '=', userId))
        .$if(Boolean(from), (some) => some.where('auditLog.createdAt', '>=', lagosDayStart(from)))
        .$if(Boolean(to), (some) => some.where('auditLog.createdAt', '<', lagosDayEnd(to)))
        .orderBy('seq', 'desc');
    return numberedPage(query, 'actions', page);
}

export const logRoute = read(
    '/log',
    {
        ...periodSchema.shape,
        q: optionalText(140),
        userId: z.string().uuid().optional(),
        page: pageNumber,
    },
    ({ db }, { query }) => readLog(db, query),
);
