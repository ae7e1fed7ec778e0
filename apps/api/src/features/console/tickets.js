import { found } from '@crypto-naira/shared/refusal';
import { optionalText } from '@crypto-naira/shared/schemas/fields';
import { messageSchema } from '@crypto-naira/shared/schemas/support';
import { sql } from 'kysely';
import { z } from 'zod';
import { logAction } from '../../db/auditLog.js';
import { record } from '../../db/changes.js';
import { makeOnce } from '../../db/makeOnce.js';
import { refreshApps } from '../../db/notify.js';
import { withUser } from '../../db/userLocks.js';
import { sendImage } from '../support/images.js';
import {
    addTicket,
    findTicket,
    readThread,
    replyAsAgent,
    setTicketStatus,
} from '../support/tickets.js';
import { numberedPage, pageNumber, withUserName } from './lists.js';
import { action, changed, read } from './routeKinds.js';

/** Open tickets come longest-waiting first; the others, latest first. */
function ticketQueue({ db }, { query: { status, page } }) {
    const query = withUserName(db, 'tickets')
        .where('status', '=', status)
        .orderBy(status === 'open' ? sql`waiting_since, seq` : sql`updated_at desc, seq`);
    return numberedPage(query, 'tickets', page);
}

function writeAsAgent(ctx, actor, { userId, key, text, title }, action, ticketIn) {
    return withUser(ctx, userId, async (trx, at, user) => {
        found(user, 'user');
        const once = { userId, key: key && `${actor} ${key}`, input: text };
        const id = await makeOnce(trx, at, once, async () => {
            const ticket = await ticketIn(trx, at);
            await replyAsAgent(trx, at, ticket, text, title);
            await record(trx, at, logAction({ actor, action, userId, detail: ticket.subject }));
            return ticket.id;
        });
        return { id };
    });
}

async function answerTicket(ctx, actor, { id, ...message }) {
    const ticket = await findTicket(ctx.db, { id });
    return writeAsAgent(
        ctx,
        actor,
        { ...message, userId: ticket.userId },
        'replied to a ticket',
        () => ticket,
    );
}

function startTicket(ctx, actor, { id: userId, key, text }) {
    return writeAsAgent(
        ctx,
        actor,
        { userId, key, text, title: 'Support wrote to you' },
        'wrote to the user',
        (trx, at) => addTicket(trx, at, { userId, text }),
    );
}

async function closeTicket(ctx, actor, { id, lastMessageId }) {
    const { userId } = await findTicket(ctx.db, { id });
    await withUser(ctx, userId, async (trx, at) => {
        const { status, subject, messages } = await readThread(trx, { id });
        if (lastMessageId && lastMessageId !== messages.at(-1).id)
            throw changed('A new message has come. Read it before you close this ticket.');
        if (status === 'closed') return;
        await setTicketStatus(trx, at, id, 'closed');
        const entry = { actor, action: 'closed a ticket', userId, detail: subject };
        await record(trx, at, logAction(entry), refreshApps({ userId }));
    });
}

export const ticketDeskRoutes = [
    read(
        '/tickets',
        { status: z.enum(['open', 'answered', 'closed']).default('open'), page: pageNumber },
        ticketQueue,
    ),
    read('/tickets/:id', {}, ({ db }, { params }) =>
        readThread(db, { id: params.id }, '/console/api/images'),
    ),
    read('/images/:id', {}, ({ db }, { params, res }) => sendImage(db, res, { id: params.id })),
    action('/tickets/:id/reply', messageSchema, answerTicket),
    action('/tickets/:id/close', { lastMessageId: optionalText(36) }, closeTicket),
    action('/users/:id/message', messageSchema, startTicket),
];
