import { findRow } from '@crypto-naira/service/db/findRow';
import { digest } from '@crypto-naira/service/secrets';
import { DAY } from '@crypto-naira/service/time';
import { found, invalidField } from '@crypto-naira/shared/refusal';
import { sql } from 'kysely';
import { record } from '../../db/changes.js';
import { makeOnce } from '../../db/makeOnce.js';
import { notify } from '../../db/notify.js';
import { readPage } from '../../db/paging.js';
import { spendTry } from '../../db/throttles.js';
import { withUser } from '../../db/userLocks.js';
import { findTransaction } from '../../money/transactions.js';
import { cleanImage } from './images.js';

const MESSAGES_PER_DAY = 200;

function firstLine(text) {
    return text.split(/\r?\n/)[0].replace(/^(.{79}).{2,}$/su, '$1…');
}

function ticketView({ seq, waitingSince, ...ticket }) {
    return ticket;
}

export async function findTicket(db, where) {
    const ticket = await findRow(db, 'tickets', where);
    return found(ticket, 'ticket');
}

/** A ticket with its messages. `imageBase` is where this reader fetches images. */
export async function readThread(db, where, imageBase = '/api/images') {
    const ticket = await findTicket(db, where);
    const rows = await db
        .selectFrom('ticketMessages')
        .select(['id', 'ticketId', 'sender as from', 'text', 'imageId', 'createdAt'])
        .where('ticketId', '=', ticket.id)
        .orderBy('seq')
        .execute();
    const messages = rows.map(({ imageId, ...message }) => ({
        ...message,
        imageUrl: imageId && `${imageBase}/${imageId}`,
    }));
    return { ...ticketView(ticket), messages };
}

export async function listTickets(db, userId, { page, transactionRef } = {}) {
    const query = db
        .selectFrom('tickets')
        .selectAll()
        .where((is) => is.and({ userId, transactionRef }));
    const { rows, nextPage } = await readPage(query, 'tickets', page);
    return { tickets: rows.map(ticketView), nextPage };
}

/** A ticket that was already open keeps its place in the queue. */
export async function setTicketStatus(db, at, id, status) {
    const waitingSince = status === 'open' ? sql`coalesce(waiting_since, ${at})` : null;
    await db
        .updateTable('tickets')
        .set({ status, waitingSince, updatedAt: at })
        .where('id', '=', id)
        .execute();
}

/** A user's message opens a ticket again, even a closed one. */
async function addMessage(trx, at, ticket, { sender, text, jpeg }) {
    const image =
        jpeg &&
        (await trx
            .insertInto('images')
            .values({ userId: ticket.userId, jpeg })
            .returning('id')
            .executeTakeFirst());
    await trx
        .insertInto('ticketMessages')
        .values({ ticketId: ticket.id, sender, text, imageId: image?.id, createdAt: at })
        .execute();
    await setTicketStatus(trx, at, ticket.id, sender === 'user' ? 'open' : 'answered');
}

async function writeAsUser(ctx, userId, { text = '', file, key, ...about }, ticketIn) {
    if (!text && !file) throw invalidField('text', 'Write a message.');
    await spendTry(
        ctx,
        [{ key: `support messages ${userId}`, limit: MESSAGES_PER_DAY, windowMs: DAY }],
        `You can send support ${MESSAGES_PER_DAY} messages a day. We will answer those that you have sent.`,
    );
    const jpeg = file && (await cleanImage(file.buffer));
    return withUser(ctx, userId, async (trx, at) => {
        const input = { text, about, image: file && digest(file.buffer) };
        const id = await makeOnce(trx, at, { userId, key, input }, async () => {
            const ticket = await ticketIn(trx, at);
            await addMessage(trx, at, ticket, { sender: 'user', text, jpeg });
            return ticket.id;
        });
        return readThread(trx, { id });
    });
}

export function addTicket(trx, at, { userId, transactionRef, text }) {
    const subject = text ? firstLine(text) : 'A photo';
    return trx
        .insertInto('tickets')
        .values({ userId, transactionRef, subject, status: 'open', createdAt: at, updatedAt: at })
        .returningAll()
        .executeTakeFirst();
}

/** A message about a transaction joins the ticket that is still going on about it. */
export function openTicket(ctx, userId, message) {
    return writeAsUser(ctx, userId, message, async (trx, at) => {
        const transactionRef = message.transactionRef?.toUpperCase();
        if (transactionRef) {
            found(await findTransaction(trx, { userId, reference: transactionRef }), 'transaction');
            const { tickets } = await listTickets(trx, userId, { transactionRef });
            const going = tickets.find(({ status }) => status !== 'closed');
            if (going) return going;
        }
        return addTicket(trx, at, { userId, transactionRef, text: message.text });
    });
}

export function replyAsUser(ctx, userId, id, message) {
    return writeAsUser(ctx, userId, { ...message, id }, (trx) => findTicket(trx, { id, userId }));
}

export async function replyAsAgent(trx, at, ticket, text, title = 'Support replied') {
    await addMessage(trx, at, ticket, { sender: 'agent', text });
    const notice = {
        userId: ticket.userId,
        ticketId: ticket.id,
        title,
        body: firstLine(text),
        message: { kind: 'update', parts: [`${title}: "`, text, '" Answer in the app.'] },
    };
    await record(trx, at, notify(notice));
}
