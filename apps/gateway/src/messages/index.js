import { ConnectorError } from '@crypto-naira/rails/serve';
import { address } from '@crypto-naira/service/settings';
import { DAY, SECOND } from '@crypto-naira/service/time';
import { LRUCache } from 'lru-cache';
import { z } from 'zod';
import { createEmail, isEmailAddress, isSender } from './email.js';
import { QueuedError, createSms, isPhoneNumber } from './sms.js';

/** The API waits 10 seconds for an answer. */
const DEADLINE_MS = 8 * SECOND;

// These are no base addresses: a closing slash may be part of a password.
const wholeAddress = (scheme, example) => address(scheme, example).innerType().optional();

export const messageSettings = {
    SMTP_URL: wholeAddress(/^smtps?:\/\/[^/?]/, 'smtps://user:password@mail.example.com'),
    MAIL_FROM: z
        .string()
        .refine(isSender, 'must be one sender, like Crypto Naira <no-reply@example.com>')
        .optional(),
    SMS_URL: wholeAddress(
        /^https?:[^#]+$/,
        'http://127.0.0.1:13013/cgi-bin/sendsms?username=wallet&password=secret&from=CryptoNaira',
    ),
};

function notSetUp(setting) {
    throw new ConnectorError(503, `${setting} is not set.`);
}

export function createMessages(settings, { log, deadlineMs = DEADLINE_MS } = {}) {
    const email = settings.smtpUrl && createEmail(settings);
    const sms = settings.smsUrl && createSms(settings);
    // How each id's send ended, or will end. The API repeats an id for a day.
    const sends = new LRUCache({ max: 100_000, ttl: 2 * DAY });

    function channelFor(to) {
        if (isPhoneNumber(to)) return sms || notSetUp('SMS_URL');
        if (isEmailAddress(to)) return email || notSetUp('SMTP_URL');
        throw new ConnectorError(400, 'to must be one E.164 number or one e-mail address.');
    }

    async function send(message) {
        try {
            await channelFor(message.to).send(message, AbortSignal.timeout(deadlineMs));
        } catch (error) {
            log?.warn({ problem: error.message }, 'a message was not sent');
            throw error;
        }
    }

    function sendOnce(message) {
        const key = `${message.id} ${message.to}`;
        if (!sends.has(key)) {
            const sending = send(message).catch((error) => {
                // Kannel cannot take a queued SMS back, so each further try would be another copy.
                if (!(error instanceof QueuedError)) sends.delete(key);
                throw error;
            });
            sends.set(key, sending);
        }
        return sends.get(key);
    }

    return {
        sendMessage: (message) => (message.id ? sendOnce(message) : send(message)),
        close: () => Promise.all([email?.close(), sms?.close()]),
    };
}
