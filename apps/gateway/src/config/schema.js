import { wholeNumber } from '@crypto-naira/service/settings';
import { z } from 'zod';
import { readAccountKey } from '../addresses/accountKey.js';
import { loadFamily } from '../families.js';
import { NETWORKS } from '../mainNetworks.js';

const expecting = (what) => ({
    required_error: 'is missing',
    invalid_type_error: `must be ${what}`,
});
const text = z.string(expecting('text in quotes')).trim();
const isObject = (value) => value?.constructor === Object;

/** An object that takes no other field, since a misspelt one would silently be left out. */
function only(shape) {
    const known = Object.keys(shape).join(', ');
    return z
        .object(shape, expecting('an object'))
        .catchall(z.unknown().refine(() => false, `is unknown: use ${known}`));
}

/** Lets an object's names be written in any case. */
function withNames(spell, schema) {
    return z.preprocess((given, context) => {
        if (!isObject(given)) return given;
        const entries = Object.entries(given).map(([name, value]) => [spell(name.trim()), value]);
        if (new Map(entries).size < entries.length) {
            context.addIssue({ code: 'custom', message: 'has one name twice' });
        }
        return Object.fromEntries(entries);
    }, schema);
}

function byAsset(value) {
    const code = z
        .string()
        .regex(/^[A-Z\d]{2,10}$/, 'must be named by an asset code, such as USDT');
    return withNames((name) => name.toUpperCase(), z.record(code, value, expecting('an object')));
}

const NOT_AN_ADDRESS = {
    bitcoin:
        'must be an address starting 1, 3 or bc1q, since Taproot spends do not show their sender',
    evm: 'is not a valid address: copy it again',
    tron: 'is not a valid address: copy it again, with its capitals as they are',
};

function addressOn(network) {
    const { family } = NETWORKS[network];
    return (family === 'evm' ? text.toLowerCase() : text).refine(
        async (address) => (await loadFamily(network)).keyOf(address),
        NOT_AN_ADDRESS[family],
    );
}

// With a stray / ? or # in its password, a URL names another host, which would be sent the rest.
const node = text.refine(
    (url) => URL.canParse(url) && /^https?:\/\/[^/\\?#]+([/?][^@#]*)?$/i.test(url),
    'must be an address like http://user:password@127.0.0.1:8545, with signs in the password percent-encoded',
);

function accountKey(prefixes) {
    return text.transform((given, context) => {
        const key = readAccountKey(given);
        const refuse = (message) => context.addIssue({ code: 'custom', message });
        if (!prefixes.includes(given.slice(0, 4))) {
            refuse(`must be an account's public key, starting ${prefixes.join(' or ')}`);
        } else if (!key) refuse('is not a valid key: copy it again');
        else if (!key.isAccount)
            refuse("must be an account's key, from a path like m/44'/60'/0' or m/84'/0'/0'");
        return key;
    });
}

const path = text
    .transform((given) => given.replace(/[h’]/gi, "'"))
    .refine(
        (given) => /^m(\/\d+'){3}$/.test(given),
        "must be an account's path, like m/44'/60'/0'",
    );

function tokensOn(network) {
    const { coin } = NETWORKS[network];
    return byAsset(addressOn(network))
        .refine((tokens) => !tokens[coin] && !tokens.UNKNOWN, `cannot name ${coin} or UNKNOWN`)
        .refine(
            (tokens) => new Set(Object.values(tokens)).size === Object.keys(tokens).length,
            'gives one contract to two assets',
        );
}

function networkSchema(network) {
    const isBitcoin = network === 'bitcoin';
    return only({
        node,
        xpub: accountKey(isBitcoin ? ['xpub', 'zpub', 'tpub', 'vpub'] : ['xpub']),
        path: path.optional(),
        ...(!isBitcoin && { tokens: tokensOn(network).optional() }),
        ownSenders: z.array(addressOn(network), expecting('a list of addresses')).default([]),
    }).optional();
}

const feed = only({
    network: text
        .toLowerCase()
        .pipe(z.enum(['ethereum', 'bsc'], { message: 'must be ethereum or bsc' })),
    address: addressOn('ethereum'),
    maxAgeSeconds: wholeNumber(1, 1e9).optional(),
});

export const configSchema = only({
    networks: withNames(
        (name) => name.toLowerCase(),
        only(Object.fromEntries(Object.keys(NETWORKS).map((name) => [name, networkSchema(name)]))),
    ).default({}),
    feeds: byAsset(feed).optional(),
});
