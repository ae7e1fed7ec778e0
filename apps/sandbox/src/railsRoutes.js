import { randomUUID } from 'node:crypto';
import express from 'express';
import { z } from 'zod';
import { BANKS, accountNameAt, holderOf } from './bank.js';
import { BILLERS, findBiller } from './billers.js';

const STATEMENT_PAGE = 1000;

const text = z.string().min(1);
const amountKobo = z.number().int().positive();
const INSTRUCTIONS = {
    payouts: z.object({
        bankCode: text,
        accountNumber: text,
        accountName: text,
        amountKobo,
        narration: z.string(),
    }),
    bills: z.object({
        providerCode: text,
        customerNumber: text,
        amountKobo,
        planCode: text.optional(),
    }),
};
const statementQuery = z.object({
    since: z.coerce.date().default(new Date(0)),
    cursor: z.string().default(''),
});

function replyOr404(res, body) {
    if (body) res.json(body);
    else res.status(404).json({ message: 'Not found.' });
}

function answer(res, { payment, reply }) {
    if (reply === 'never') return;
    if (reply === 'lost') return res.destroy();
    if (reply === 'error') return res.status(503).json({ message: 'The bank is down.' });
    const { status, reason, sessionId, token } = payment ?? {};
    replyOr404(res, payment && { status, reason, sessionId, token });
}

/** The cursor is an entry's own key, so entries that arrive meanwhile shift nothing. */
function statementPage(entries, { since, cursor }) {
    const keyOf = ({ kind, reference, network, txid, index, sessionId }) =>
        [kind, reference ?? sessionId, network, txid, index].join(' ');
    const rest = entries
        .map((entry) => ({ entry, key: keyOf(entry) }))
        .filter(({ entry, key }) => key > cursor && new Date(entry.at) >= since)
        .sort((a, b) => (a.key < b.key ? -1 : 1));
    return {
        entries: rest.slice(0, STATEMENT_PAGE).map(({ entry }) => entry),
        nextCursor: rest.length > STATEMENT_PAGE ? rest[STATEMENT_PAGE - 1].key : null,
    };
}

/** The rails protocol, as docs/rails.md gives it. */
export function railsRoutes(world, token) {
    const router = express.Router();
    router.use((req, res, next) => {
        if (req.get('authorization') !== `Bearer ${token}`)
            return res.status(401).json({ message: 'Wrong token.' });
        if (req.get('rails-mode') !== 'sandbox')
            return res.status(403).json({ message: 'These rails are a sandbox.' });
        next();
    });

    for (const [kind, instruction] of Object.entries(INSTRUCTIONS)) {
        router
            .route(`/${kind}/:reference`)
            .put((req, res) =>
                answer(res, world[kind].receive(req.params.reference, instruction.parse(req.body))),
            )
            .get((req, res) => answer(res, world[kind].find(req.params.reference)));
    }
    router.get('/prices', (_req, res) => res.json(world.prices.feed()));
    router.get('/price-history/:assetCode', ({ params }, res) =>
        replyOr404(res, world.prices.history(params.assetCode)),
    );
    router.post('/messages', (req, res) => {
        const message = z.object({ to: text, text }).parse(req.body);
        world.messages.set(randomUUID(), { ...message, at: world.now().toISOString() });
        res.json({});
    });
    router.get('/banks', (_req, res) => res.json({ banks: BANKS }));
    router.get('/banks/:bankCode/accounts/:accountNumber', ({ params }, res) => {
        const accountName = accountNameAt(params.bankCode, params.accountNumber);
        replyOr404(res, accountName && { accountName });
    });
    router.put('/addresses/:network/:ownerId', ({ params }, res) => {
        res.json({
            address: world.chain.addressOf(params.network, params.ownerId).address,
            memo: null,
        });
    });
    router.put('/virtual-accounts/:ownerId', ({ params, body }, res) => {
        const { accountNumber, bankName } = world.virtualBank.accountOf(
            params.ownerId,
            text.parse(body?.name),
        );
        res.json({ accountNumber, bankName });
    });
    router.get('/billers', (_req, res) => res.json({ billers: BILLERS }));
    router.get('/billers/:code/customers/:customerNumber', ({ params }, res) => {
        const name = findBiller(params.code) && holderOf(params.customerNumber);
        replyOr404(res, name && { name });
    });
    router.get('/statement', (req, res) =>
        res.json(statementPage(world.statement(), statementQuery.parse(req.query))),
    );
    return router;
}
