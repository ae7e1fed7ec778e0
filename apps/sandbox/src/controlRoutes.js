import { formatCrypto, formatNaira } from '@crypto-naira/shared/format';
import {
    accountNumber,
    code,
    requiredText,
    typed,
    typedNaira,
} from '@crypto-naira/shared/schemas/fields';
import { parseCrypto } from '@crypto-naira/shared/typedAmount';
import express from 'express';
import { z } from 'zod';
import { BANKS } from './bank.js';
import { PAIRS } from './chain.js';
import { conditionsSchema } from './conditions.js';
import { BEHAVIOURS } from './payments.js';

const SHOWN_ROWS = 30;

const switchSchema = z.object({
    mode: z.enum([...Object.keys(BEHAVIOURS), 'mixed']).nullable(),
    bankCode: z.string().optional(),
    delayMs: z.number().int().nonnegative().optional(),
});
const outcomeSchema = z.object({
    status: z.enum(['paid', 'failed', 'returned']),
    notify: z.boolean().optional(),
});
const depositSchema = z.object({
    address: requiredText('Open Wallets, then Receive, in the app to get an address.', 200),
    assetCode: code('Choose an asset.'),
    network: code('Choose a network.').optional(),
    contract: z.string().optional(),
    txid: z.string().optional(),
    index: z.number().int().nonnegative().optional(),
    confirmations: z.number().int().nonnegative().optional(),
    dropped: z.boolean().optional(),
});
const transferSchema = z.object({
    accountNumber,
    amount: typedNaira,
    sessionId: z.string().optional(),
});

const newest = (rows) => rows.slice(-SHOWN_ROWS).reverse();

function stateOf(world, setup, ownerId) {
    const owned = (rows) => newest(rows.filter((row) => !ownerId || row.ownerId === ownerId));
    const shown = (payment) => ({
        ...payment,
        amount: formatNaira(payment.amountKobo),
        bankName: BANKS.find((bank) => bank.code === payment.bankCode)?.name,
    });
    return {
        ...setup,
        banks: BANKS,
        pairs: PAIRS,
        demo: world.notes.get('demo') ?? null,
        switches: {
            payouts: world.payouts.switches(),
            bills: world.bills.switches(),
            prices: world.prices.mode(),
        },
        conditions: world.conditions.all(),
        messages: newest(world.messages.all()),
        addresses: owned(world.chain.addresses()),
        virtualAccounts: owned(world.virtualBank.accounts()),
        payouts: newest(world.payouts.all()).map(shown),
        bills: newest(world.bills.all()).map(shown),
        waitingEvents: world.outbox.waiting(),
    };
}

/** What the control page does to the outside world. */
export function controlRoutes(world, setup) {
    const router = express.Router();
    router.get('/state', (req, res) => res.json(stateOf(world, setup, req.query.owner)));
    router.put('/demo', (req, res) =>
        res.json(world.notes.set('demo', z.record(z.string()).parse(req.body))),
    );
    router.put('/prices', (req, res) => {
        res.json({
            mode: world.prices.setMode(z.enum(['fixed', 'moving', 'stale']).parse(req.body?.mode)),
        });
    });
    router.put('/conditions', (req, res) => {
        world.conditions.set(conditionsSchema.parse(req.body));
        res.json(world.conditions.all());
    });
    for (const kind of ['payouts', 'bills']) {
        router.put(`/${kind}`, (req, res) => {
            world[kind].setSwitch(switchSchema.parse(req.body));
            res.json(world[kind].switches());
        });
        router.put(`/${kind}/:reference`, ({ params, body }, res) => {
            const { status, notify } = outcomeSchema.parse(body);
            if (!world[kind].get(params.reference))
                return res.status(404).json({ message: 'No such reference.' });
            res.json(world[kind].change(params.reference, status, { notify }));
        });
    }
    router.post('/deposits', ({ body }, res) => {
        if (setup.elsewhere.includes('chains'))
            return res.status(409).json({
                message: 'Deposits come from RAILS_CHAINS_URL, so send coins on its chain.',
            });
        const deposit = depositSchema.parse(body);
        const asset = { code: deposit.assetCode, decimals: 18 };
        const amount = typed((text) => parseCrypto(text, asset), 'Enter an amount.').parse(
            body.amount,
        );
        const network = deposit.network ?? world.chain.networkFor(deposit);
        const sent = world.chain.send({ ...deposit, amount, network });
        res.json({
            ...sent,
            message: `Sent ${formatCrypto(amount, asset.code)}. It confirms in about 2 seconds.`,
        });
    });
    router.post('/transfers', (req, res) => {
        const { amount: amountKobo, ...transfer } = transferSchema.parse(req.body);
        const sent = world.virtualBank.transfer({
            ...transfer,
            amountKobo,
            senderName: 'SANDBOX SENDER',
        });
        res.json({ ...sent, message: `Sent ${formatNaira(amountKobo)}.` });
    });
    return router;
}
