import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { test } from 'node:test';
import fc from 'fast-check';
import { toNairaText } from '../src/amounts.js';
import { formatNaira } from '../src/format.js';
import { afterEdit, withMarks } from '../src/groupedInput.js';
import { note } from '../src/schemas/fields.js';
import { parseCrypto, parseNaira } from '../src/typedAmount.js';
import { parseContact, parseHandle } from '../src/typedContact.js';
import { parseAccountNumber, parseFullName } from '../src/typedText.js';

const SAMPLES = JSON.parse(readFileSync(new URL('data/typed-input.json', import.meta.url)));
const PARSERS = {
    nairaKobo: parseNaira,
    btcAmount: (typed) => parseCrypto(typed, { code: 'BTC', decimals: 8 }),
    contact: parseContact,
    accountNumber: parseAccountNumber,
    fullName: parseFullName,
};
const CAUSES = {
    '1.000': /1 or 1000/,
    10.005: /two decimals/,
    '-500': /negative/,
    '1e5': /in digits/,
    '1,00,0': /in digits/,
    '1,500': /1\.5 or 1500/,
    '0.000000001': /8 decimals/,
    '0803 000': /too short/,
    '08030000001': /11 digits.*leave out the first 0/,
    123456789: /9 digits/,
};

for (const { field, typed, value, refuse } of SAMPLES) {
    test(`${field} typed as "${typed}" ${refuse ? 'is refused' : 'is read'}`, () => {
        const parsed = PARSERS[field](typed);
        if (refuse) assert.match(parsed.error, CAUSES[typed]);
        else assert.deepEqual(parsed, { value });
    });
}

test('reads back any naira amount that we show', () => {
    const property = fc.property(fc.integer({ min: 1, max: 1e15 }), (kobo) => {
        assert.deepEqual(parseNaira(formatNaira(kobo)), { value: kobo });
        assert.deepEqual(parseNaira(toNairaText(kobo)), { value: kobo });
    });
    fc.assert(property, { seed: 7, numRuns: 500 });
});

test('reads numbers pasted with invisible marks and wide spaces', () => {
    assert.deepEqual(parseContact('\u202a+234\u00a0803 000 0001\u202c'), {
        value: '+2348030000001',
    });
    assert.deepEqual(parseAccountNumber('\u200e0123\u00a0456789\n'), { value: '0123456789' });
    assert.deepEqual(parseNaira('₦\u00a05\u202f000,50'), { value: 500_050 });
});

test('a handle is a username or a phone number', () => {
    assert.deepEqual(parseHandle(' @Ada.Obi '), { value: 'ada.obi' });
    assert.deepEqual(parseHandle('0803 000 0001'), { value: '+2348030000001' });
});

test('text keeps emoji and line breaks, and refuses what cannot be stored', () => {
    assert.equal(note.parse(' Rent 🏠\nJanuary '), 'Rent 🏠\nJanuary');
    assert.equal(note.safeParse('a\u0000b').success, false);
    assert.equal(note.safeParse('a\ud83d').success, false);
});

test('marks that a field adds never change what was typed', () => {
    const keys = fc.string({ unit: fc.constantFrom(...'01234567890123456789,. '), maxLength: 14 });
    const property = fc.property(keys, (pressed) => {
        assert.equal(
            [...pressed].reduce((typed, key) => afterEdit(typed, withMarks(typed) + key), ''),
            pressed,
        );
    });
    fc.assert(property, { seed: 11, numRuns: 500 });
    assert.equal(withMarks('18239919.90'), '18,239,919.90');
    assert.deepEqual(
        ['12,34', '12345', '129,345', '1.000,50', ''].map((edited) => afterEdit('12345', edited)),
        ['1234', '1345', '129345', '1.000,50', ''],
    );
});
