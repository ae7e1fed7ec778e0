import { randomInt } from 'node:crypto';
import { keyedDigest } from '@crypto-naira/service/secrets';
import { HOUR, MINUTE, plus } from '@crypto-naira/service/time';
import { Refusal, invalidField } from '@crypto-naira/shared/refusal';
import { sql } from 'kysely';
import { parsePhoneNumberFromString } from 'libphonenumber-js/mobile';
import { spendTry } from '../../db/throttles.js';
import { codeThrottles } from './codeAllowances.js';

const LIFE_MS = 10 * MINUTE;
const MAX_WRONG_TRIES = 5;
/** Fewer than it takes to spoil all the codes that their owner can ask for. */
const WRONG_PER_ADDRESS_PER_HOUR = 3 * MAX_WRONG_TRIES;
const PURPOSES = {
    register: 'create your account',
    reset_password: 'reset your password',
    reset_pin: 'reset your PIN',
};

function hashCode({ settings }, { contact, purpose, code }) {
    return keyedDigest(settings.pinPepper, `${purpose} ${contact} ${code}`);
}

/** A satellite or premium number costs dollars a message, and a landline gets none. */
function checkReachable(contact) {
    if (contact.includes('@')) return;
    const phone = parsePhoneNumberFromString(contact);
    if (!phone?.country || !phone.isValid())
        throw invalidField('contact', 'We send codes only to mobile numbers and e-mail addresses.');
}

function notSent(contact, error) {
    const what = contact.includes('@') ? 'e-mail' : 'SMS';
    const refusal = new Refusal(
        'SERVICE_UNAVAILABLE',
        `We could not send the ${what} just now. Try again shortly.`,
    );
    return Object.assign(refusal, { cause: error.cause });
}

/**
 * Sends a code whether or not the contact has an account, so that the reply shows nothing. It is
 * stored only once it has gone, so a failed send leaves the earlier one good.
 */
export async function sendCode(ctx, { contact, purpose }, address) {
    checkReachable(contact);
    const throttles = codeThrottles(ctx.settings, { contact, purpose }, address);
    const takeBack = await spendTry(
        ctx,
        throttles,
        'Too many codes have been sent. Try again in an hour.',
    );
    const code = String(randomInt(1_000_000)).padStart(6, '0');
    const text = `${code} is your Crypto Naira code to ${PURPOSES[purpose]}. It lasts 10 minutes. Never share it.`;
    try {
        // A code is tried once, so it has no id. That also tells the gateway not to let it wait long.
        await ctx.rails.sendMessage({ to: contact, subject: 'Your Crypto Naira code', text });
    } catch (error) {
        await takeBack();
        throw notSent(contact, error);
    }
    const fresh = {
        hash: hashCode(ctx, { contact, purpose, code }),
        wrongTries: 0,
        expiresAt: plus(ctx.now(), LIFE_MS),
    };
    await ctx.db
        .insertInto('oneTimeCodes')
        .values({ contact, purpose, ...fresh })
        .onConflict((conflict) => conflict.columns(['contact', 'purpose']).doUpdateSet(fresh))
        .execute();
}

/** Throws WRONG_CODE, and counts the try, unless the code is right. A right one is used up. */
export async function proveCode(ctx, proof, { address, keep = false }) {
    const key = `wrong codes ${proof.contact} ${address}`;
    const takeBack = await spendTry(
        ctx,
        [{ key, limit: WRONG_PER_ADDRESS_PER_HOUR, windowMs: HOUR }],
        'Too many wrong codes. Try again in an hour.',
    );
    const isRight = sql`(hash = ${hashCode(ctx, proof)})`;
    const tried = await ctx.db
        .updateTable('oneTimeCodes')
        .set({
            wrongTries: sql`wrong_tries + (not ${isRight})::int`,
            expiresAt: sql`case when ${isRight} and ${!keep} then to_timestamp(0) else expires_at end`,
        })
        .where('contact', '=', proof.contact)
        .where('purpose', '=', proof.purpose)
        .where('wrongTries', '<', MAX_WRONG_TRIES)
        .where('expiresAt', '>', ctx.now())
        .returning(isRight.as('isRight'))
        .executeTakeFirst();
    if (tried?.isRight) return void (await takeBack());
    const message = tried
        ? 'That code is wrong. Use the newest one that we sent.'
        : 'That code is no longer valid. Ask for a new one.';
    throw new Refusal('WRONG_CODE', message, { fields: { code: message } });
}
