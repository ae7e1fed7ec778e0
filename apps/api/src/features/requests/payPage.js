import { RailsError } from '@crypto-naira/rails/client';
import { plain } from '@crypto-naira/shared/amounts';
import { found, invalidField } from '@crypto-naira/shared/refusal';
import { networkField } from '@crypto-naira/shared/schemas/fields';
import { sql } from 'kysely';
import { z } from 'zod';
import { depositAddress, virtualAccount } from '../incoming/destinations.js';
import { listPairs } from '../incoming/networks.js';
import { listMarkets } from '../prices/market.js';
import { findSharedRequest, requestView } from './queries.js';
import { DOLLAR_COINS, checkOpen } from './state.js';

// What anyone with a request's link may see and do.

const SHOWN_DEPOSITS = 20;

async function dollarPairs(db) {
    const [markets, pairs] = await Promise.all([listMarkets(db), listPairs(db)]);
    return markets
        .filter(({ priceUsd, code }) => priceUsd && DOLLAR_COINS.includes(code))
        .flatMap(({ code }) =>
            pairs.filter(({ watched, assetCode }) => watched && assetCode === code),
        )
        .map(({ watched, ...pair }) => pair);
}

async function depositsFor(db, { id }) {
    const rows = await db
        .selectFrom('transactions')
        .selectAll()
        .where(sql`type = 'deposit_crypto' and listing = 'shown' and details->>'requestId' = ${id}`)
        .orderBy('seq', 'desc')
        .limit(SHOWN_DEPOSITS)
        .execute();
    return rows.map(({ assetCode, cryptoAmount, status, createdAt, details }) => ({
        assetCode,
        cryptoAmount: plain(cryptoAmount),
        status,
        createdAt,
        ...details.deposit,
    }));
}

/** An open naira request has an account, unless the rails are down. */
function accountFor(ctx, { id, requesterId }) {
    return virtualAccount(ctx, id, requesterId).catch((error) => {
        if (error instanceof RailsError) return null;
        throw error;
    });
}

async function sharedRequest(ctx, shareCode) {
    return requestView(ctx, found(await findSharedRequest(ctx.db, shareCode), 'request'));
}

async function publicRequest(ctx, shareCode) {
    const request = await sharedRequest(ctx, shareCode);
    const { requesterName, nairaKobo, receivedKobo, description, dueDate, status, usdCents } =
        request;
    const isOpen = status === 'open';
    const shown = {
        requesterName,
        nairaKobo,
        receivedKobo,
        description,
        dueDate,
        status,
        mode: ctx.settings.mode,
    };
    if (!usdCents) return { ...shown, account: isOpen ? await accountFor(ctx, request) : null };
    const { receivedUsdCents, payerLabel, createdAt } = request;
    return {
        ...shown,
        ...{ usdCents, receivedUsdCents, payerLabel, createdAt },
        account: null,
        pairs: isOpen ? await dollarPairs(ctx.db) : [],
        deposits: await depositsFor(ctx.db, request),
    };
}

async function addressFor(ctx, shareCode, network) {
    const request = await sharedRequest(ctx, shareCode);
    if (!request.usdCents) throw invalidField('network', 'This request is paid by bank transfer.');
    checkOpen(request, ctx.now());
    if (!(await dollarPairs(ctx.db)).some((pair) => pair.network === network))
        throw invalidField('network', 'We do not take dollars on that network.');
    const { address, memo } = await depositAddress(
        ctx,
        { ownerId: request.id, userId: request.requesterId },
        network,
    );
    return { address, ...(memo && { memo }) };
}

/** Under /pay/api. */
export const payPageRoutes = [
    {
        method: 'get',
        path: '/:shareCode',
        handle: (ctx, { params }) => publicRequest(ctx, params.shareCode),
    },
    {
        method: 'post',
        path: '/:shareCode/address',
        body: z.object({ network: networkField }),
        handle: (ctx, { params, body }) => addressFor(ctx, params.shareCode, body.network),
    },
].map((route) => ({ ...route, access: 'public', isRoutine: true }));
