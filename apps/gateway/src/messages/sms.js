import { ConnectorError } from '@crypto-naira/rails/serve';
import { DAY, MINUTE } from '@crypto-naira/service/time';
import { Agent, request } from 'undici';

/** Kannel's carrier link is down. It keeps the SMS until the link is back or its life is over. */
export class QueuedError extends ConnectorError {
    constructor() {
        super(503, "Kannel's link to the carrier is down.");
    }
}

/** Kannel reads a space in `to` as the start of another number. */
export function isPhoneNumber(text) {
    return /^\+[1-9]\d{6,14}$/.test(text);
}

/**
 * How long Kannel and the carrier may hold an SMS. One with an id is worth a day of tries, and
 * must outlast a flat battery. One without, such as a code, is of use only now.
 */
function lifeMs({ id }) {
    return id ? DAY : 5 * MINUTE;
}

export function createSms({ smsUrl }) {
    const dispatcher = new Agent({ connections: 10, maxResponseSize: 64 * 1024 });

    async function ask(fields, signal) {
        const url = new URL(smsUrl);
        for (const [name, value] of Object.entries(fields)) url.searchParams.set(name, value);
        try {
            // This GET sends an SMS, so the client must not repeat it by itself.
            const reply = await request(url, { dispatcher, signal, idempotent: false });
            return { status: reply.statusCode, answer: await reply.body.text() };
        } catch (error) {
            const why = signal.aborted ? 'timed out' : error.code;
            throw new ConnectorError(502, `Kannel did not answer (${why}).`);
        }
    }

    return {
        async send(message, signal) {
            const { to, text } = message;
            const validity = lifeMs(message) / MINUTE;
            const fields = { to, text, charset: 'UTF-8', coding: 0, validity };
            const { status, answer } = await ask(fields, signal);
            // It says "Sent." in place of "0: Accepted" with immediate-sendsms-reply.
            if (status < 300 && /^(0:|Sent\.)/.test(answer)) return;
            if (status < 300 && answer.startsWith('3:')) throw new QueuedError();
            // An error page may repeat the address, which holds the password and the text.
            throw new ConnectorError(502, `Kannel did not take the SMS (HTTP ${status}).`);
        },
        close: () => dispatcher.destroy(),
    };
}
