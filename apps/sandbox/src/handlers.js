import { randomInt, randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import { ConnectorError } from '@crypto-naira/rails/serve';
import { BANKS, accountNameAt, holderOf } from './bank.js';
import { BILLERS, findBiller, isPostpaid } from './billers.js';
import { PAIRS } from './chain.js';

function answer({ payment, reply }, req) {
    if (reply === 'error') throw new ConnectorError(503, 'The bank is down.');
    if (reply === 'wait')
        throw new ConnectorError(429, 'Too many calls.', { retryAfterSeconds: 60 });
    if (reply === 'late') return sleep(randomInt(2000, 8001), answer({ payment }));
    if (reply === 'lost') req.socket.destroy();
    if (reply) return new Promise(() => {});
    if (!payment) return null;
    const { status, reason, sessionId, token } = payment;
    return { status, reason, sessionId, token };
}

/** The sandbox as a connector of all five parts. */
export function railsHandlers(world) {
    const { payouts, bills, messages, conditions } = world;

    function list(reply) {
        if (conditions.get('listsDown')) throw new ConnectorError(503, 'The lists are down.');
        return reply;
    }

    return {
        networks: () => ({ pairs: PAIRS }),
        address: ({ network, ownerId }) => ({
            address: world.chain.addressOf(network, ownerId).address,
            memo: null,
        }),

        prices: () => world.prices.feed(),
        priceHistory: ({ assetCode }) => world.prices.history(assetCode),

        sendMessage({ id = randomUUID(), ...message }) {
            if (conditions.get('smsDown') && !message.to.includes('@'))
                throw new ConnectorError(503, 'SMS is down.');
            if (!messages.get(id))
                messages.set(id, { id, ...message, at: world.now().toISOString() });
        },

        banks: () => list({ banks: BANKS }),
        findAccount({ bankCode, accountNumber }) {
            const accountName = accountNameAt(bankCode, accountNumber);
            return accountName && { accountName };
        },
        virtualAccount({ ownerId, name }) {
            const { accountNumber, bankName } = world.virtualBank.accountOf(ownerId, name);
            return { accountNumber, bankName };
        },
        sendPayout: ({ reference, ...payout }, req) =>
            answer(payouts.receive(reference, payout), req),
        findPayout: ({ reference }, req) => answer(payouts.find(reference), req),
        float() {
            const balanceKobo = conditions.get('floatKobo');
            return balanceKobo === null ? null : { balanceKobo };
        },

        billers: () => list({ billers: BILLERS }),
        findCustomer({ code, customerNumber }) {
            const name = findBiller(code) && holderOf(customerNumber);
            return name && { name, postpaid: isPostpaid(customerNumber) };
        },
        sendBill: ({ reference, ...bill }, req) => answer(bills.receive(reference, bill), req),
        findBill: ({ reference }, req) => answer(bills.find(reference), req),

        statement: (query) => world.statement(query),
    };
}
