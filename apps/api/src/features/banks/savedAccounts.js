import { MAX_BANK_ACCOUNTS } from '@crypto-naira/shared/limits';
import { Refusal, found } from '@crypto-naira/shared/refusal';
import { sql } from 'kysely';
import { withUser } from '../../db/userLocks.js';
import { lookUpAccount } from './lookup.js';

const savedAccountId = sql`details #>> '{bank,bankAccountId}'`;

function salesOf(db, userId) {
    return db.selectFrom('transactions').where('userId', '=', userId).where('type', '=', 'sell');
}

/** The account of the latest sale first, then the newest. */
export function listBankAccounts(db, userId) {
    const lastUsed = salesOf(db, userId)
        .select(savedAccountId.as('id'))
        .where('bankCode', 'is not', null)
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

/** A payment's read of the payer's own `bankAccountId`. */
export function readSavedAccount(db, given) {
    return db
        .selectFrom('bankAccounts')
        .select(['id as bankAccountId', 'bankCode', 'bankName', 'accountNumber', 'accountName'])
        .where('id', '=', given('bankAccountId'))
        .where('userId', '=', given('userId'));
}

export async function saveBankAccount(ctx, userId, input) {
    const details = await lookUpAccount(ctx, userId, input);
    return withUser(ctx, userId, async (trx, at) => {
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
            .values({ userId, ...details, createdAt: at })
            .returningAll()
            .executeTakeFirst();
    });
}

export async function deleteBankAccount(ctx, userId, id) {
    await withUser(ctx, userId, async (trx) => {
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
