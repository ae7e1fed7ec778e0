import { payOnce } from './payOnce.js';
import { contentOf, inWords, isRefusal } from './probe.js';
import { callAtOnce } from './race.js';
import { sampleFor } from './samples.js';
import { Skip, demand } from './verdicts.js';

/** A race can be won by luck, and the first also has its connections to open. */
const RACES = 3;

/**
 * The checks of payouts or of bills. `rail` has their statement's `kind`, the routes `send` and
 * `find`, `newPayment()`, and the `option` that names whom to pay.
 */
export function paymentChecks(run, rail) {
    const { probe } = run;
    const { kind, send, find, option } = rail;

    async function pay(put, times = 1) {
        const outcomes = [];
        while (outcomes.length < times) outcomes.push(await payOnce(run, rail, put));
        if (outcomes.some(({ status }) => status !== 'failed')) return;
        const reason = outcomes[0].reason ?? 'no reason given';
        throw new Skip(`the ${kind} failed (${reason}); name one that can be paid with ${option}`);
    }

    return {
        async [`answers 404 for a ${kind} that never arrived`]() {
            const reply = await probe.call(find, sampleFor(find));
            demand(reply.status === 404, inWords(reply));
        },
        [`takes a ${kind}, knows it afterwards, and lists it on the statement`]: () =>
            pay(async (payment) => [await probe.ask(send, payment)]),
        'pays once for a repeated PUT': () =>
            pay(async (payment, ended) => [
                await probe.ask(send, payment),
                await probe.ask(send, payment),
                await ended(),
                await probe.ask(send, payment),
            ]),
        'pays once for a reference that comes again with another amount': () =>
            pay(async (payment) => {
                const first = await probe.ask(send, payment);
                const again = await probe.call(send, {
                    ...payment,
                    amountKobo: 2 * payment.amountKobo,
                });
                return isRefusal(again) ? [first] : [first, contentOf(again)];
            }),
        'pays once for simultaneous PUTs': () =>
            pay((payment) => callAtOnce(probe, send, payment), RACES),
    };
}
