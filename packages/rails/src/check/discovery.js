import { DEFAULT_PAIRS, PARTS, ROUTES } from '../protocol.js';
import { otherMode } from './access.js';
import { EMPTY_MESSAGE, inWords, isRefusal, isServed, isSuccess } from './probe.js';
import { sampleFor } from './samples.js';
import { Fault, demand } from './verdicts.js';

const { address, banks, billers, networks, prices, sendMessage, statement } = ROUTES;

const tryRoute = (probe, route, headers) => probe.call(route, sampleFor(route), headers);

async function firstReply(probe) {
    const replies = [];
    for (const route of [prices, banks, billers, networks, statement]) {
        const reply = await tryRoute(probe, route);
        if (isSuccess(reply)) return reply;
        replies.push(reply);
    }
    return replies.find(isServed) ?? tryRoute(probe, EMPTY_MESSAGE);
}

/** A reply which shows that a connector is there, and that it takes our token and mode. */
export async function findWelcome({ probe, mode }) {
    const reply = await firstReply(probe);
    demand(isServed(reply), 'it serves no part of the rails');
    const isTurnedAway =
        reply.route === EMPTY_MESSAGE ? [401, 403].includes(reply.status) : isRefusal(reply);
    if (!isTurnedAway) return reply;
    const retry = await tryRoute(probe, reply.route, { 'rails-mode': otherMode(mode) });
    const advice = isSuccess(retry)
        ? `Set MODE=${otherMode(mode)}`
        : "Set MODE and RAILS_TOKEN, or the sandbox's DATA_DIR, to the connector's";
    throw new Fault(`${inWords(reply)}. ${advice}`);
}

async function answers(probe, route, more) {
    const reply = await probe.call(route, { ...sampleFor(route), ...more }).catch(() => null);
    // A route that hangs is there. A gateway without chains lists no pairs.
    return !reply || (isServed(reply) && reply.json?.pairs?.length !== 0);
}

/** The parts that give any sign of being served, so that half a part is checked and fails. */
export async function findParts({ probe }) {
    const found = new Set();
    async function lookFor(route, more) {
        const [part] = route.parts;
        if (!found.has(part) && (await answers(probe, route, more))) found.add(part);
    }

    for (const route of Object.values(ROUTES)) {
        if (route.method === 'GET' && route !== statement) await lookFor(route);
    }
    // Chains and messages need have no route of their own that only reads.
    if (probe.mayCall(address)) for (const pair of DEFAULT_PAIRS) await lookFor(address, pair);
    if (probe.mayCall(sendMessage) || found.size === 0) await lookFor(EMPTY_MESSAGE);
    if (found.size === 0 && (await answers(probe, statement))) found.add('chains');
    return PARTS.filter((part) => found.has(part));
}
