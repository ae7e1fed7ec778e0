import { keyedDigest } from '@crypto-naira/service/secrets';
import { HOUR } from '@crypto-naira/service/time';
import { Refusal } from '@crypto-naira/shared/refusal';
import { sql } from 'kysely';
import { Secret, TOTP } from 'otpauth';
import { spendTry } from '../../db/throttles.js';

const SECRET_BYTES = 20;

/** The secret needs the pepper too, so a copy of the database gives no codes. */
function authenticatorOf({ pinPepper }, { email, authenticatorSeed }) {
    const key = Buffer.from(
        keyedDigest(pinPepper, `authenticator ${authenticatorSeed}`),
        'base64url',
    );
    const secret = Secret.fromHex(key.toString('hex', 0, SECRET_BYTES));
    return new TOTP({ issuer: 'Crypto Naira', label: email, secret });
}

function codeRequired(agent, authenticator) {
    if (agent.authenticatorStep !== null)
        return new Refusal('CODE_REQUIRED', 'Enter the code from your authenticator app.');
    return new Refusal(
        'CODE_REQUIRED',
        'Scan this with an authenticator app, and enter its code.',
        {
            enrolment: { uri: authenticator.toString(), secret: authenticator.secret.base32 },
        },
    );
}

function useUpStep(db, { id }, step) {
    return db
        .updateTable('agents')
        .set({ authenticatorStep: step })
        .where('id', '=', id)
        .where(sql`coalesce(authenticator_step, 0) < ${step}`)
        .returning('id')
        .executeTakeFirst();
}

/** Throws unless `code` is the agent's present one, and unused. Their first right code enrols them. */
export async function proveAuthenticator(ctx, agent, code) {
    const authenticator = authenticatorOf(ctx.settings, agent);
    if (!code) throw codeRequired(agent, authenticator);
    const takeBack = await spendTry(
        ctx,
        [{ key: `authenticator ${agent.id}`, limit: 5, windowMs: HOUR }],
        'Too many wrong codes. Try again in an hour.',
    );
    const timestamp = ctx.now().getTime();
    const drift = authenticator.validate({ token: code, timestamp });
    if (
        drift === null ||
        !(await useUpStep(ctx.db, agent, authenticator.counter({ timestamp }) + drift))
    )
        throw new Refusal('WRONG_CODE', 'That code is wrong, or has been used. Wait for the next.');
    await takeBack();
}
