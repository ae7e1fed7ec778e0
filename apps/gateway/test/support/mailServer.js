import { once } from 'node:events';
import { buffer } from 'node:stream/consumers';
import PostalMime from 'postal-mime';
import { SMTPServer } from 'smtp-server';

const MAIL_PASSWORD = 'p@ss/word:1';
export const MAIL_FROM = 'Crypto Naira <no-reply@wallet.example>';

/** A mail server on loopback. It refuses the recipients in `refused`, and keeps the rest in `inbox`. */
export async function startMailServer({ host = '127.0.0.1', ...options } = {}) {
    const inbox = [];
    const logins = [];
    const refused = new Set();
    const server = new SMTPServer({
        disabledCommands: ['STARTTLS'],
        disableReverseLookup: true,
        allowInsecureAuth: true,
        closeTimeout: 1,
        onAuth({ username, password }, { secure }, done) {
            logins.push({ username, secure });
            if (password === MAIL_PASSWORD) done(null, { user: username });
            else done(new Error(`${password} is wrong`));
        },
        onRcptTo: ({ address }, _session, done) =>
            done(refused.has(address) ? new Error(`No mailbox for ${address}`) : null),
        async onData(stream, { envelope }, done) {
            const recipients = envelope.rcptTo.map(({ address }) => address);
            inbox.push({ ...(await PostalMime.parse(await buffer(stream))), recipients });
            done();
        },
        ...options,
    });
    // A client that hangs up is no fault of the server's.
    server.on('error', () => {});
    const listener = server.listen(0, host);
    await once(listener, 'listening');
    const urlWith = (password) =>
        `smtp://wallet:${encodeURIComponent(password)}@${host}:${listener.address().port}`;
    return {
        url: urlWith(MAIL_PASSWORD),
        urlWith,
        inbox,
        logins,
        refused,
        mailTo: (address) => inbox.filter(({ recipients }) => recipients.includes(address)),
        stop: () => new Promise((resolve) => server.close(resolve)),
    };
}
