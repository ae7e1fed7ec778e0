import { DAY, plus } from '@crypto-naira/service/time';
import { Decimal } from '@crypto-naira/shared/amounts';
import { formatRate } from '@crypto-naira/shared/format';
import { invalidField } from '@crypto-naira/shared/refusal';
import { parseNairaRate } from '@crypto-naira/shared/typedAmount';
import { isPrice } from './reading.js';

const OVERRIDE_LIFE_MS = DAY;
const MAX_MOVE = '0.05';
const RATE_DECIMALS = 8;

const storedRate = (db) => db.selectFrom('dollarRate').selectAll();

/** The NGN feed's dollars per naira as `{usdNgn, headTime}`, or `{fault}`. */
function fromFeed(reading = { fault: 'It is not configured' }) {
    if (reading.fault) return reading;
    const usdNgn = Decimal(1).div(reading.price).round(RATE_DECIMALS).toFixed();
    if (!isPrice(usdNgn)) return { fault: 'Its answer is out of range' };
    return { usdNgn, headTime: reading.headTime };
}

/** The rate to price with, as `{usdNgn, headTime?}`, or the `{fault}` that stops prices. */
export async function rateInUse({ db, now }, nairaReading) {
    const { override, lapsesAt } = await storedRate(db).executeTakeFirstOrThrow();
    if (override) {
        if (now() < lapsesAt) return { usdNgn: override };
        // Falling back to the official rate would move every price with nobody having chosen to.
        return {
            fault:
                `The dollar rate that was set lapsed at ${lapsesAt.toISOString()}. ` +
                'Run set-dollar-rate again, or clear-dollar-rate to use the NGN feed.',
        };
    }
    const rate = fromFeed(nairaReading);
    if (!rate.fault) return rate;
    return { fault: `The NGN feed gives no dollar rate. ${rate.fault}. Run set-dollar-rate.` };
}

export async function keepFeedRate({ db }, nairaReading) {
    const { usdNgn } = fromFeed(nairaReading);
    if (!usdNgn) return;
    await db
        .updateTable('dollarRate')
        .set({ lastFromFeed: usdNgn })
        .where('lastFromFeed', 'is distinct from', usdNgn)
        .execute();
}

function checkMove(from, to) {
    if (Decimal(to).minus(from).abs().lte(Decimal(from).times(MAX_MOVE))) return;
    throw invalidField(
        'usdNgn',
        `${formatRate(to)} is over 5% from the last rate, ${formatRate(from)}. ` +
            'If you mean it, set it again with --force.',
    );
}

export async function setDollarRate({ db, now }, { usdNgn: typed, force }) {
    const text = typeof typed === 'object' ? '' : String(typed ?? '');
    const { value: usdNgn, error } = parseNairaRate(text, RATE_DECIMALS);
    if (error) throw invalidField('usdNgn', error);
    const lapsesAt = plus(now(), OVERRIDE_LIFE_MS);
    await db.transaction().execute(async (trx) => {
        const stored = await storedRate(trx).forUpdate().executeTakeFirstOrThrow();
        const last = stored.override ?? stored.lastFromFeed;
        if (last && force !== true) checkMove(last, usdNgn);
        await trx.updateTable('dollarRate').set({ override: usdNgn, lapsesAt }).execute();
    });
    return { usdNgn, lapsesAt };
}

export async function clearDollarRate({ db }) {
    await db.updateTable('dollarRate').set({ override: null, lapsesAt: null }).execute();
}
