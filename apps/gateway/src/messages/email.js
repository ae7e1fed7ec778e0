import { ConnectorError } from '@crypto-naira/rails/serve';
import { digest } from '@crypto-naira/service/secrets';
import { SetupError } from '@crypto-naira/service/setupError';
import { SECOND } from '@crypto-naira/service/time';
import { createTransport } from 'nodemailer';
import parseAddresses from 'nodemailer/lib/addressparser';
import { z } from 'zod';

const EMAIL = z.string().email();
const THIS_MACHINE = ['localhost', '127.0.0.1', '[::1]'];

export function isEmailAddress(text) {
    return EMAIL.safeParse(text).success;
}

export function isSender(text) {
    const senders = parseAddresses(text);
    return senders.length === 1 && /^[^@\s]+@[^@\s]+$/.test(senders[0].address);
}

/** A server's own words may repeat the recipient or the password, so only codes are passed on. */
function refusal({ code, responseCode }) {
    const codes = [code, responseCode].filter(Boolean).join(' ');
    return new ConnectorError(502, `The mail server did not take the e-mail (${codes}).`);
}

export function createEmail({ smtpUrl, mailFrom }) {
    if (!mailFrom) throw new SetupError('MAIL_FROM is required with SMTP_URL.');
    const [from] = parseAddresses(mailFrom);
    const { hostname, password } = new URL(smtpUrl);
    const transport = createTransport({
        url: smtpUrl,
        requireTLS: Boolean(password) && !THIS_MACHINE.includes(hostname),
        // Mail servers limit one client's connections, and the API sends many messages at once.
        pool: true,
        maxConnections: 10,
        idleTimeout: 10 * SECOND,
    });

    return {
        async send({ to, text, subject = 'Crypto Naira', id }, signal) {
            const mail = {
                from,
                to: { address: to },
                subject,
                text,
                // If the server's answer is lost, the next try is the same e-mail to a mailbox.
                messageId: id && `<${digest(id)}@${from.address.split('@')[1]}>`,
                headers: { 'Auto-Submitted': 'auto-generated' },
            };
            await transport.sendMail({ ...mail, signal }).catch((error) => {
                throw refusal(error);
            });
        },
        close: () => transport.close(),
    };
}
