import { signedOut } from '@crypto-naira/shared/refusal';
import DataLoader from 'dataloader';
import { holdUntil } from '../../db/holdUntil.js';
import { newsFor } from '../../db/notify.js';
import { composeReading } from '../../db/readings.js';
import { standingSignIn } from '../../db/standingSignIn.js';
import { cursorQuery, listNotifications, unreadQuery } from './queries.js';

/** However many apps are open, a process asks the database about them once in this time. */
const GATHER_MS = 100;

const READS = {
    signIn: (db, given) => standingSignIn(db, given('signInId')),
    place: (db, given) => cursorQuery(db, given('userId')),
    unread: (db, given) => unreadQuery(db, given('userId')),
    newer: (db, given) =>
        db
            .selectFrom('notifications')
            .select('seq')
            .where('userId', '=', given('userId'))
            .where('createdAt', '>', given('since', 'timestamptz')),
};

const loaders = new WeakMap();

function createLoader({ db, database, now }) {
    const reading = composeReading(db, 'news', READS);
    let lastRead = 0;
    async function readAll(inputs) {
        lastRead = performance.now();
        const serverTime = now();
        // With no name it is planned afresh, for the tables as they have grown.
        const { name, ...statement } = reading.statementFor(inputs);
        return reading
            .statesOf(await database.pool.query(statement))
            .map((state) => ({ ...state, serverTime }));
    }
    const batchScheduleFn = (run) =>
        setTimeout(run, Math.max(lastRead + GATHER_MS - performance.now(), 0));
    const loader = new DataLoader(readAll, { cache: false, maxBatchSize: 1000, batchScheduleFn });
    return (input, canWait) =>
        canWait ? loader.load(input) : readAll([input]).then(([state]) => state);
}

/** A user's notifications. With `since` or `after`, it waits up to `waitMs` for there to be news. */
export async function pollNotifications(ctx, { userId, signInId }, { waitMs, ...asked }, res) {
    if (!loaders.has(ctx)) loaders.set(ctx, createLoader(ctx));
    const { since, after } = asked;
    const hasNews = ({ place, newer }) =>
        after ? place.cursor !== after : !since || Boolean(newer);
    const state = await holdUntil(ctx, {
        topic: newsFor(userId),
        waitMs,
        read: () =>
            loaders.get(ctx)({ userId, signInId, since: since && new Date(since) }, waitMs > 0),
        isDone: (read) => !read.signIn || hasNews(read),
    });
    if (!state.signIn) throw signedOut();
    // An app that has hung up fetches nothing, so its user still gets the SMS.
    const isEmpty = !hasNews(state) || res.closed;
    res.isUnremarkable = isEmpty;
    const list = isEmpty
        ? { notifications: [], nextPage: null }
        : await listNotifications(ctx.db, userId, asked);
    return { ...list, ...state.unread, ...state.place, serverTime: state.serverTime };
}
