import { randomUUID } from 'node:crypto';
import { listen } from '@crypto-naira/service/listen';
import { createLog } from '@crypto-naira/service/log';
import { repeat } from '@crypto-naira/service/repeat';
import {
    commonSettings,
    httpUrl,
    inCamelCase,
    localUrl,
    parseEnvironment,
    port,
} from '@crypto-naira/service/settings';
import { SetupError } from '@crypto-naira/service/setupError';
import { drain } from '@crypto-naira/service/shutdown';
import { SECOND } from '@crypto-naira/service/time';
import express from 'express';
import { createEventSender } from './events.js';
import { EVENTS, ROUTES, problemOf } from './protocol.js';
import { railsRouter } from './serve.js';

const SETTING_OF_OPTION = {
    mode: 'MODE',
    host: 'HOST',
    port: 'CONNECTOR_PORT',
    token: 'RAILS_TOKEN',
    webhookSecret: 'RAILS_WEBHOOK_SECRET',
    apiUrl: 'API_URL',
    dataDir: 'DATA_DIR',
    logLevel: 'LOG_LEVEL',
};

const live = commonSettings.extend({ CONNECTOR_PORT: port.default(5003), API_URL: httpUrl });
const sandbox = live.extend({ API_URL: httpUrl.default('http://127.0.0.1:5000') });

function readSettings(options) {
    const given = Object.entries(SETTING_OF_OPTION).map(([option, setting]) => [
        setting,
        options[option] ?? process.env[setting] ?? '',
    ]);
    return inCamelCase(parseEnvironment(Object.fromEntries(given), { live, sandbox }));
}

/** A route without a handler answers 404, which for a payout means that it never arrived. */
function requireWholeParts(handlers) {
    const routes = Object.entries(ROUTES);
    const served = routes
        .filter(([name, { parts }]) => handlers[name] && parts.length === 1)
        .map(([, { parts }]) => parts[0]);
    if (served.length === 0)
        throw new SetupError('These handlers serve no part. docs/rails.md gives their names.');
    for (const part of served) {
        const lacking = routes
            .filter(
                ([name, route]) =>
                    route.parts.includes(part) && !route.isOptional && !handlers[name],
            )
            .map(([name]) => name);
        if (lacking.length > 0)
            throw new SetupError(`The ${part} part also needs: ${lacking.join(', ')}.`);
    }
}

function checkEvent(type, data) {
    if (!Object.hasOwn(EVENTS, type))
        throw new TypeError(`An event's type is one of ${Object.keys(EVENTS).join(', ')}.`);
    const { error } = EVENTS[type].data.safeParse(data);
    if (error) throw new TypeError(`That is no ${type} event: ${problemOf(error)}.`);
}

/**
 * Runs a connector that is only its handlers. Each option defaults to its setting in the
 * environment. Events wait in memory: what a restart loses, the API finds on the statement.
 */
export async function startConnector(handlers, options = {}) {
    requireWholeParts(handlers);
    const { mode, host, connectorPort, railsToken, railsWebhookSecret, apiUrl, logLevel } =
        readSettings(options);
    const log = createLog(logLevel);
    const app = express()
        .disable('etag')
        .disable('x-powered-by')
        .use(railsRouter(handlers, { token: railsToken, mode, log }));
    const server = await listen(app, { host, port: connectorPort }, 'CONNECTOR_PORT');

    const events = new Map();
    const outbox = { waiting: () => [...events.values()], remove: (id) => events.delete(id) };
    const sender = createEventSender({ apiUrl, webhookSecret: railsWebhookSecret, outbox, log });
    const sending = repeat('sending events', SECOND / 4, log, sender.deliver);

    return {
        url: localUrl(host, server.address().port),
        sendEvent(type, data, { group } = {}) {
            checkEvent(type, data);
            const id = `msg_${randomUUID()}`;
            events.set(id, { id, type, data: { ...data }, group });
            sending.wake();
        },
        async stop() {
            await drain(server);
            await sending.stop();
            await sender.deliver();
        },
    };
}
