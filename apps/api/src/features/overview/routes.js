import {
    count,
    kobo,
    nextPage,
    object,
    text,
    time,
} from '@crypto-naira/shared/schemas/replyFields';
import { z } from 'zod';
import { BankAccount } from '../banks/bankAccountReply.js';
import { listBankAccounts } from '../banks/savedAccounts.js';
import { cursorQuery, unreadQuery } from '../notifications/queries.js';
import { countWaitingRequests } from '../requests/queries.js';
import { listTransactions } from '../transactions/queries.js';
import { Transaction } from '../transactions/transactionReply.js';
import { limitsOf } from '../users/limits.js';
import { findUser, userView } from '../users/queries.js';
import { Limits } from '../users/routes.js';
import { User } from '../users/userReply.js';
import { holdingsOf } from '../wallets/holdings.js';
import { Wallet } from '../wallets/routes.js';

const HOME_ROWS = 5;

const totalOf = (wallets) => wallets.reduce((sum, { valueKobo }) => sum + valueKobo, 0);

async function activityOf(db, userId, size) {
    const [holdings, latest, pending] = await Promise.all([
        holdingsOf(db, userId),
        listTransactions(db, { userId }, size),
        listTransactions(db, { userId, status: ['pending'] }, size),
    ]);
    return {
        ...holdings,
        cryptoValueKobo: totalOf(holdings.wallets),
        ...latest,
        pending: pending.transactions,
    };
}

async function overviewOf(ctx, userId) {
    const { db } = ctx;
    const serverTime = ctx.now();
    const [activity, user, limits, bankAccounts, waitingRequests, unread, place] =
        await Promise.all([
            activityOf(db, userId),
            findUser(db, { id: userId }),
            limitsOf(ctx, userId),
            listBankAccounts(db, userId),
            countWaitingRequests(db, userId, serverTime),
            unreadQuery(db, userId).executeTakeFirst(),
            cursorQuery(db, userId).executeTakeFirst(),
        ]);
    return {
        ...activity,
        user: userView(user),
        limits,
        bankAccounts,
        waitingRequests,
        ...unread,
        ...place,
        serverTime,
    };
}

const home = {
    nairaKobo: kobo,
    cryptoValueKobo: kobo,
    transactions: z.array(Transaction),
    pending: z.array(Transaction),
};

export const overviewRoutes = [
    {
        method: 'get',
        path: '/overview',
        summary: "Get all that the app's tabs show, as it stood at one moment",
        reply: object({
            ...home,
            nextPage,
            wallets: z.array(Wallet),
            user: User,
            limits: Limits,
            bankAccounts: z.array(BankAccount),
            waitingRequests: count,
            unreadCount: count,
            cursor: text.describe('For GET /notifications?after='),
            serverTime: time,
        }),
        handle: (ctx, { auth }) =>
            ctx.db
                .transaction()
                .setIsolationLevel('repeatable read')
                .execute((db) => overviewOf({ ...ctx, db }, auth.userId)),
    },
    {
        method: 'get',
        path: '/home',
        summary: 'Get the balances, the latest 5 transactions and up to 5 pending ones',
        reply: object(home),
        async handle({ db }, { auth }) {
            const { nairaKobo, cryptoValueKobo, transactions, pending } = await activityOf(
                db,
                auth.userId,
                HOME_ROWS,
            );
            return { nairaKobo, cryptoValueKobo, transactions, pending };
        },
    },
];
