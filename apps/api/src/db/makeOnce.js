import { findRow } from '@crypto-naira/service/db/findRow';
import { digest } from '@crypto-naira/service/secrets';
import { DAY } from '@crypto-naira/service/time';
import { Refusal } from '@crypto-naira/shared/refusal';
import { z } from 'zod';

export const KEY_LIFE_MS = 7 * DAY;

const KEY_RULE = 'Send an Idempotency-Key header of 1 to 255 printable characters.';

export const idempotencyKey = z.string({ message: KEY_RULE }).regex(/^[ -~]{1,255}$/, KEY_RULE);
export const optionalKeyHeader = z.object({ 'idempotency-key': idempotencyKey.optional() });

/** The id that `make()` gives, or that it gave when this `key` first came. The caller holds the user's lock. */
export async function makeOnce(trx, at, { userId, key, input }, make) {
    if (!key) return make();
    const fingerprint = digest(JSON.stringify(input));
    const earlier = await findRow(trx, 'idempotencyKeys', { userId, key });
    if (earlier?.fingerprint === fingerprint) return earlier.recordId;
    if (earlier) throw new Refusal('KEY_REUSED', 'That key has been used for something else.');
    const recordId = await make();
    await trx
        .insertInto('idempotencyKeys')
        .values({ userId, key, fingerprint, recordId, createdAt: at })
        .execute();
    return recordId;
}
