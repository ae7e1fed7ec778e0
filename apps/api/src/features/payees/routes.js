import { id, list, object, text, time } from '@crypto-naira/shared/schemas/replyFields';
import { sql } from 'kysely';
import { z } from 'zod';
import { bankDetails } from '../banks/bankAccountReply.js';

/** How many of each kind's latest payments are looked at, so that a long history costs no more. */
const LOOKED_AT = 30;

const Payee = z.discriminatedUnion('kind', [
    object({ kind: z.literal('user'), id, fullName: text, username: text, lastPaidAt: time }),
    object({ kind: z.literal('bank'), ...bankDetails, lastPaidAt: time }),
    object({
        kind: z.literal('bill'),
        category: text,
        providerCode: text,
        providerName: text,
        customerNumber: text,
        customerName: text.nullable(),
        lastPaidAt: time,
    }),
]);

async function listPayees(db, userId) {
    const kinds = sql`'transfer_user', 'request_payment', 'transfer_bank', 'bill'`;
    const { rows } = await sql`
        select payee, max(paid.created_at) as last_paid_at
        from unnest(array[${kinds}]) as kinds (name),
            lateral (
                select details, created_at, seq from transactions
                where user_id = ${userId} and kind = name and kind in (${kinds}) and status <> 'reversed'
                order by created_at desc limit ${LOOKED_AT}) paid,
            coalesce(
                (details->'bank') || '{"kind": "bank"}',
                ((details->'bill') - 'planCode' - 'planName') || '{"kind": "bill"}',
                (select jsonb_build_object('kind', 'user', 'id', id, 'fullName', full_name, 'username', username)
                    from users where id = (details->>'otherUserId')::uuid and closed_at is null)) as payee
        where payee is not null
        group by payee order by last_paid_at desc, max(seq) desc`.execute(db);
    return rows.map(({ payee, lastPaidAt }) => ({ ...payee, lastPaidAt }));
}

export const payeeRoutes = [
    {
        method: 'get',
        path: '/payees',
        summary:
            'List the users, bank accounts and bill customers that were paid lately, newest first',
        reply: list('payees', Payee),
        handle: async ({ db }, { auth }) => ({ payees: await listPayees(db, auth.userId) }),
    },
];
