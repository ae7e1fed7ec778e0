import { CRYPTO_DIGITS } from '@crypto-naira/shared/amounts';
import { parseCrypto, parseNaira } from '@crypto-naira/shared/typedAmount';
import { visibleText, withoutSeparators } from '@crypto-naira/shared/typedText';
import { sql } from 'kysely';
import { REFERENCE_SHAPE } from '../../money/transactions.js';

const MAX_WORDS = 8;

function isAmount(typed) {
    const kobo = parseNaira(typed).value;
    const [, number, code] = typed.match(/^(.*?)\s*([a-z]*)$/is);
    const coins = parseCrypto(number, { code: 'coins', decimals: CRYPTO_DIGITS }).value;
    return [
        kobo && sql`${kobo} in (naira_kobo, naira_kobo - fee_kobo)`,
        coins && sql`(crypto_amount = ${coins} and starts_with(asset_code, ${code.toUpperCase()}))`,
    ].filter(Boolean);
}

/** The condition that a transaction has every word of `typed`, or is for that amount. */
export function matching(typed) {
    const reference = withoutSeparators(typed).toUpperCase();
    if (REFERENCE_SHAPE.test(reference)) return sql`reference = ${reference}`;
    const words = visibleText(typed).split(/\s+/, MAX_WORDS);
    const hasWords = sql.join(
        words.map((word) => sql`strpos(search_text, searchable(${word})) > 0`),
        sql` and `,
    );
    return sql`(${sql.join([hasWords, ...isAmount(typed)], sql` or `)})`;
}
