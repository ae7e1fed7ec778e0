import { Agent, request } from 'undici';
import { RAILS_TIMEOUT_MS } from '../client.js';
import { ROUTES, pathOf, problemOf } from '../protocol.js';
import { Fault, Skip, demand } from './verdicts.js';

/** With no body it names nobody, so it shows that the route is there and can send nothing. */
export const EMPTY_MESSAGE = { ...ROUTES.sendMessage, body: undefined };

export const isSuccess = ({ status }) => status >= 200 && status < 300;
export const isRefusal = ({ status }) => status >= 400 && status < 500 && status !== 404;
export const isServed = ({ status }) => ![404, 405, 501].includes(status);

const nameOf = ({ method, path }) => `${method} ${path}`;

export function inWords({ route, status, json }) {
    const why = typeof json?.message === 'string' ? ` (${json.message})` : '';
    return `${nameOf(route)} answered ${status}${why}`;
}

function parseJson(body) {
    try {
        return JSON.parse(body);
    } catch {
        return undefined;
    }
}

/** The schemas drop a faulty extra or price to save the rest, and its author should hear of that. */
function droppedFields(given, read) {
    return Object.entries(read).flatMap(([key, value]) => {
        if (given?.[key] == null) return [];
        if (value == null) return [key];
        return typeof value === 'object' ? droppedFields(given[key], value) : [];
    });
}

/** A reply as the API would read it. Anything but a success that fits its schema is a Fault. */
export function contentOf(reply) {
    const { route, json } = reply;
    demand(isSuccess(reply), inWords(reply));
    if (!route.reply) return null;
    demand(json !== undefined, `the reply to ${nameOf(route)} is not JSON`);
    const { data, error } = route.reply.safeParse(json);
    const problem = error ? problemOf(error) : droppedFields(json, data).join(', ');
    demand(!problem, `the reply to ${nameOf(route)} does not fit: ${problem}`);
    return data;
}

/** Calls a connector as the API does, but keeps the status. It only reads until `allowWrites`. */
export function createProbe({ url, token, mode }) {
    const dispatcher = new Agent({ maxResponseSize: 16 * 1024 * 1024 });
    let whyReadOnly =
        mode === 'sandbox'
            ? 'only once a wrong token and live mode are refused'
            : 'only in sandbox mode';

    const mayCall = (route) => !whyReadOnly || route.method === 'GET' || route === EMPTY_MESSAGE;

    /** `input` holds the path's parameters, the query and the body, as a handler gets them. */
    async function call(route, input = {}, headers = {}) {
        if (!mayCall(route)) throw new Skip(whyReadOnly);
        const path = pathOf(route, (name) => encodeURIComponent(input[name]));
        const body = route.body?.parse(input) ?? {};
        try {
            const reply = await request(url + path, {
                method: route.method,
                headers: {
                    authorization: `Bearer ${token}`,
                    'rails-mode': mode,
                    'content-type': 'application/json',
                    ...headers,
                },
                query: route.query && input,
                body: route.method === 'GET' ? undefined : JSON.stringify(body),
                signal: AbortSignal.timeout(RAILS_TIMEOUT_MS),
                dispatcher,
            });
            return { route, status: reply.statusCode, json: parseJson(await reply.body.text()) };
        } catch (error) {
            throw new Fault(`${nameOf(route)} got no answer (${error.message || error.code})`);
        }
    }

    return {
        call,
        mayCall,
        ask: async (route, input) => contentOf(await call(route, input)),
        /** Like `ask`, but a 404 gives null. */
        async find(route, input) {
            const reply = await call(route, input);
            return reply.status === 404 ? null : contentOf(reply);
        },
        allowWrites() {
            whyReadOnly = null;
        },
        close: () => dispatcher.destroy(),
    };
}
