import { randomInt } from 'node:crypto';
import { keyedDigest } from '@crypto-naira/service/secrets';
import { HOUR, MINUTE, plus } from '@crypto-naira/service/time';
import { Refusal } from '@crypto-naira/shared/refusal';
import { sql } from 'kysely';
import { spendTry } from './throttle.js';

const LIFE_MS = 10 * MINUTE;
const MAX_WRONG_TRIES = 5;
const PER_CONTACT_PER_HOUR = 5;
const PURPOSES = {
    register: 'create your account',
    reset_password: 'reset your password',
    reset_pin: 'reset your PIN',
};

function hashCode({ settings }, { contact, purpose, code }) {
    return keyedDigest(settings.pinPepper, `${purpose} ${contact} ${code}`);
}

/** Sends a code whether or not the contact has an account, so that the reply shows nothing. */
export async function sendCode(ctx, { contact, purpose }) {
    const throttles = [
        { key: `code ${contact}`, limit: PER_CONTACT_PER_HOUR, windowMs: HOUR },
        { key: 'codes', limit: ctx.settings.codesPerHour, windowMs: HOUR },
    ];
    await spendTry(ctx, throttles, 'Too many codes have been sent. Try again in an hour.');
    const code = String(randomInt(1_000_000)).padStart(6, '0');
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
    const text = `${code} is your Crypto Naira code to ${PURPOSES[purpose]}. It lasts 10 minutes. Never share it.`;
    // A code is tried once, so it has no id. That also tells the gateway not to let it wait long.
    await ctx.rails.sendMessage({ to: contact, subject: 'Your Crypto Naira code', text });
}

/** Throws WRONG_CODE, and counts the try, unless the code is right. A right one is used up. */
export async function proveCode(ctx, proof, { keep = false } = {}) {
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
    if (tried?.isRight) return;
    const message = tried
        ? 'That code is wrong. Use the newest one that we sent.'
        : 'That code is no longer valid. Ask for a new one.';
    throw new Refusal('WRONG_CODE', message, { fields: { code: message } });
}
