import { randomUUID } from 'node:crypto';
import { ROUTES } from '../protocol.js';
import { EMPTY_MESSAGE, inWords, isServed, isSuccess } from './probe.js';
import { NOBODY, sampleFor } from './samples.js';
import { Fault, Skip, demand } from './verdicts.js';

const NOT_SET_UP = [501, 503];

export function messageChecks({ probe, to }) {
    const send = (contact) =>
        probe.call(ROUTES.sendMessage, {
            ...sampleFor(ROUTES.sendMessage),
            to: contact,
            ...(contact.includes('@') && { subject: 'A test from Crypto Naira', id: randomUUID() }),
        });

    const toNamed = (contact) => async () => {
        const reply = await send(contact);
        demand(isSuccess(reply), inWords(reply));
    };

    // An operator may do without SMS or without e-mail, but not without both.
    let isOneLeftOut = false;
    const toNobody = (contact) => async () => {
        const reply = await send(contact);
        if (isSuccess(reply)) return;
        if (!NOT_SET_UP.includes(reply.status))
            throw new Fault(`${inWords(reply)}. If it needs a real recipient, give --to`);
        demand(!isOneLeftOut, `it sends neither e-mail nor SMS: ${inWords(reply)}`);
        isOneLeftOut = true;
        throw new Skip(inWords(reply));
    };

    const [contacts, checkOf] = to ? [to, toNamed] : [Object.values(NOBODY), toNobody];
    return {
        async 'has the route'() {
            const reply = await probe.call(EMPTY_MESSAGE);
            demand(isServed(reply), inWords(reply));
        },
        ...Object.fromEntries(contacts.map((contact) => [`sends to ${contact}`, checkOf(contact)])),
    };
}
