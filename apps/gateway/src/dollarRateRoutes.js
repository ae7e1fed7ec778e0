import { isSameSecret } from '@crypto-naira/service/secrets';
import { Refusal } from '@crypto-naira/shared/refusal';
import express from 'express';

/** For an operator's own script, which need not name a mode. The rails refuse whom these pass on. */
export function dollarRateRoutes(prices, { token, mode, log }) {
    const isAdmitted = (req) =>
        isSameSecret(req.get('authorization') ?? '', `Bearer ${token}`) &&
        (req.get('rails-mode') ?? mode) === mode;

    function replyWithError(error, _req, res, _next) {
        if (error instanceof Refusal) return res.status(400).json({ message: error.message });
        if (error.expose)
            return res
                .status(error.status)
                .json({ message: 'Send JSON such as {"usdNgn": "1550"}.' });
        log.error({ err: error }, 'changing the dollar rate failed');
        res.status(500).json({ message: "The rate was not changed. The gateway's log says why." });
    }

    return express
        .Router()
        .use((req, _res, next) => next(isAdmitted(req) ? undefined : 'router'))
        .put('/', express.json({ limit: '1kb', type: () => true }), async (req, res) => {
            res.json(await prices.setDollarRate(req.body ?? {}));
        })
        .delete('/', async (_req, res) => {
            await prices.clearDollarRate();
            res.json({});
        })
        .use(replyWithError);
}
