import { networkField } from '@crypto-naira/shared/schemas/fields';
import { count, decimal, kobo, list, object, text } from '@crypto-naira/shared/schemas/replyFields';
import { z } from 'zod';
import { balancesOf, nairaKoboOf } from '../../ledger/queries.js';
import { depositAddress, virtualAccount } from '../incoming/destinations.js';
import { chooseNetwork } from '../incoming/networks.js';
import { holdingsOf } from './holdings.js';

export const Wallet = object({
    assetCode: text,
    balance: decimal,
    valueKobo: kobo,
    asset: object({
        code: text,
        name: text,
        network: text.nullable().describe('Its default network'),
        networkName: text.nullable(),
        decimals: count,
        confirmations: count.nullable(),
        enabled: z.boolean(),
        priced: z.boolean().describe('Whether it has ever had a price'),
        minTrade: decimal,
    }),
    networks: z
        .array(object({ network: text, name: text, confirmations: count, waitSeconds: count }))
        .describe('The networks to offer for a deposit'),
});

export const walletRoutes = [
    {
        method: 'get',
        path: '/wallets',
        summary: 'Get a wallet for each asset',
        reply: list('wallets', Wallet, { nairaKobo: kobo }),
        handle: ({ db }, { auth }) => holdingsOf(db, auth.userId),
    },
    {
        method: 'get',
        path: '/wallets/:assetCode/address',
        summary: "Get an asset's deposit address on a network, or on its default one",
        query: z.object({ network: networkField.optional() }),
        reply: object({ address: text, network: text, memo: text.nullable() }),
        async handle(ctx, { auth, params, query }) {
            const network = await chooseNetwork(ctx.db, params.assetCode, query.network);
            const { address, memo } = await depositAddress(
                ctx,
                { ownerId: auth.userId, userId: auth.userId },
                network,
            );
            return { address, network, memo };
        },
    },
    {
        method: 'get',
        path: '/naira-account',
        summary: 'Get the naira balance and the bank account that funds it',
        reply: object({
            balanceKobo: kobo,
            virtualAccountNumber: text,
            virtualBankName: text,
            virtualAccountName: text,
        }),
        async handle(ctx, { auth: { userId } }) {
            const account = await virtualAccount(ctx, userId, userId);
            return {
                balanceKobo: nairaKoboOf(await balancesOf(ctx.db, userId)),
                virtualAccountNumber: account.accountNumber,
                virtualBankName: account.bankName,
                virtualAccountName: account.accountName,
            };
        },
    },
];
