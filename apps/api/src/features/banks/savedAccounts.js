import { MAX_BANK_ACCOUNTS } from '@crypto-naira/shared/limits';
import { Refusal } from '@crypto-naira/shared/refusal';
import { sql } from 'kysely';
import { lockUser } from '../../money/holds.js';
import { found } from '../../refusals.js';
import { lookUpAccount } from './lookup.js';

const savedAccountId = sql`details #>> '{bank,bankAccountId}'`;

function salesOf(db, userId) {
    return db.selectFrom('transactions').where('userId', '=', userId).where('type', '=', 'sell');
}

/** The account of the latest sale first, then the newest. */
export function listBankAccounts(db, userId) {
    const lastUsed = salesOf(db, userId)
        .select(savedAccountId.as('id'))
        .orderBy('createdAt', 'desc')
        .orderBy('seq', 'desc')
        .limit(1);
    return db
        .selectFrom('bankAccounts')
        .selectAll()
        .where('userId', '=', userId)
        .orderBy(sql`id::text is distinct from ${lastUsed}`)
        .orderBy('createdAt', 'desc')
        .execute();
}

export async function saveBankAccount(ctx, userId, input) {
    const details = await lookUpAccount(ctx.rails, input);
    return ctx.db.transaction().execute(async (trx) => {
        await lockUser(trx, userId);
        const saved = await listBankAccounts(trx, userId);
        const same = saved.find(
            ({ bankCode, accountNumber }) =>
                bankCode === input.bankCode && accountNumber === input.accountNumber,
        );
        if (same) return same;
        if (saved.length >= MAX_BANK_ACCOUNTS) {
            throw new Refusal(
                'TOO_MANY_ACCOUNTS',
                `You can save ${MAX_BANK_ACCOUNTS} bank accounts. Delete one first.`,
            );
        }
        return trx
            .insertInto('bankAccounts')
            .values({ userId, ...details, createdAt: ctx.now() })
            .returningAll()
            .executeTakeFirst();
    });
}

export async function deleteBankAccount(db, userId, id) {
    await db.transaction().execute(async (trx) => {
        await lockUser(trx, userId);
        const deleted = await trx
            .deleteFrom('bankAccounts')
            .where('id', '=', id)
            .where('userId', '=', userId)
            .returning('id')
            .executeTakeFirst();
        const pendingSale = await salesOf(trx, userId)
            .select('id')
            .where('status', '=', 'pending')
            .where(savedAccountId, '=', found(deleted, 'bank account').id)
            .executeTakeFirst();
        if (pendingSale) {
            throw new Refusal(
                'ACCOUNT_IN_USE',
                'A sale is still being paid to this account. Delete it once that ends.',
            );
        }
    });
}
