import { posix } from 'node:path';
import { unescape } from 'node:querystring';
import { MINUTE } from '@crypto-naira/service/time';
import { Agent, request } from 'undici';

// The trace of a full block takes seconds, and can run to tens of megabytes.
const TIMEOUT_MS = MINUTE;
const MAX_REPLY_BYTES = 256 * 1024 * 1024;

/** A node gave no usable answer. It has a `code` only if the node sent a JSON-RPC error. */
export class NodeError extends Error {
    name = 'NodeError';

    constructor(message, code) {
        super(message);
        this.code = code;
    }
}

function basicAuth({ username, password }) {
    if (!username && !password) return {};
    const login = Buffer.from(unescape(`${username}:${password}`));
    return { authorization: `Basic ${login.toString('base64')}` };
}

/** The one client of every chain's node. Its errors never hold the URL, which may be secret. */
export function createNode(url, { timeoutMs = TIMEOUT_MS } = {}) {
    const address = new URL(url);
    const headers = { 'content-type': 'application/json', ...basicAuth(address) };
    const dispatcher = new Agent({ maxResponseSize: MAX_REPLY_BYTES });

    async function send(what, path, body) {
        const giveUp = new AbortController();
        const timer = setTimeout(() => giveUp.abort(new Error('timed out')), timeoutMs);
        try {
            const reply = await request(address.origin + path + address.search, {
                method: 'POST',
                headers,
                dispatcher,
                body: JSON.stringify(body),
                signal: giveUp.signal,
            });
            const json = await reply.body.json().catch((error) => {
                if (!(error instanceof SyntaxError)) throw error;
            });
            return { status: reply.statusCode, json };
        } catch (error) {
            throw new NodeError(`The node did not answer ${what}: ${error.message || error.code}`);
        } finally {
            clearTimeout(timer);
        }
    }

    function expectAnswer(what, status, answer) {
        if (status !== 200) throw new NodeError(`The node answered ${what} with HTTP ${status}`);
        if (answer === undefined) throw new NodeError(`The node's reply to ${what} is unreadable`);
        return answer;
    }

    return {
        /** A JSON-RPC call's result, which may be null. */
        async rpc(method, params = []) {
            const call = { jsonrpc: '2.0', id: 1, method, params };
            const { status, json } = await send(method, address.pathname, call);
            // Before the status, as Bitcoin's nodes send their errors with HTTP 404 or 500.
            if (json?.error) {
                const reason = String(json.error.message ?? json.error).slice(0, 300);
                throw new NodeError(`The node refused ${method}: ${reason}`, json.error.code);
            }
            return expectAnswer(method, status, json?.result);
        },

        /** The JSON reply to a POST at `path`, such as `/wallet/getnowblock`, under the URL. */
        async post(path, body = {}) {
            const { status, json } = await send(path, posix.join(address.pathname, path), body);
            return expectAnswer(path, status, json);
        },

        /** Also ends the calls in progress. */
        close: () => dispatcher.destroy(),
    };
}
