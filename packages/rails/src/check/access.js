import { randomToken } from '@crypto-naira/service/secrets';
import { ROUTES } from '../protocol.js';
import { inWords, isRefusal, isServed } from './probe.js';
import { sampleFor } from './samples.js';
import { Skip, demand } from './verdicts.js';

export const otherMode = (mode) => (mode === 'live' ? 'sandbox' : 'live');

/** The headers of each caller that must be turned away. */
function strangers(mode) {
    return Object.entries({
        'a wrong token': { authorization: `Bearer ${randomToken()}` },
        'a missing token': { authorization: undefined },
        [`${otherMode(mode)} mode`]: { 'rails-mode': otherMode(mode) },
    });
}

/** Repeats the call that got the reply `welcome`, as each stranger. */
export function accessChecks({ probe, mode }, welcome) {
    const refuses = (headers) => async () => {
        const reply = await probe.call(welcome.route, sampleFor(welcome.route), headers);
        demand(isRefusal(reply) && reply.status !== welcome.status, inWords(reply));
    };
    return Object.fromEntries(
        strangers(mode).map(([who, headers]) => [`refuses ${who}`, refuses(headers)]),
    );
}

/** A connector that guards its routes one by one can forget one. */
export async function checkEveryRoute({ probe, mode }, part) {
    const routes = Object.values(ROUTES).filter(({ parts }) => parts.includes(part));
    const tried = routes.filter(probe.mayCall);
    if (tried.length === 0) throw new Skip('none of them only reads');
    for (const route of tried) {
        for (const [who, headers] of strangers(mode)) {
            const reply = await probe.call(route, sampleFor(route), headers);
            const isLeftOut = route.isOptional && !isServed(reply);
            demand(isRefusal(reply) || isLeftOut, `${inWords(reply)} to ${who}`);
        }
    }
    return `${tried.length} of ${routes.length} tried`;
}
