import assert from 'node:assert/strict';
import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { test } from 'node:test';
import { SetupError } from '@crypto-naira/service/setupError';
import { HDKey } from '@scure/bip32';
import { scratchFolder } from '../../../scripts/sandboxEnv.js';
import { readConfig } from '../src/config/index.js';
import { TEST_KEYS } from './support/gateway.js';

const FILE = join(scratchFolder(), 'gateway.json');
const NODE = 'http://user:hunter2@127.0.0.1:8545';
const OWN = HDKey.fromMasterSeed(Buffer.alloc(32, 7)).derive("m/44'/60'/0'");
const PHRASE = `${'abandon '.repeat(11)}about`;

function read(config, mode = 'live') {
    writeFileSync(FILE, typeof config === 'string' ? config : JSON.stringify(config));
    return readConfig({ gatewayConfig: FILE, mode });
}

const bsc = (fields) => ({
    networks: { bsc: { node: NODE, xpub: OWN.publicExtendedKey, ...fields } },
});

test('a live operator gives only a node and a key', async () => {
    const { networks, feeds } = await read(bsc());
    assert.deepEqual(Object.keys(networks.bsc.tokens), ['USDT', 'USDC', 'BUSD']);
    assert.deepEqual(Object.keys(feeds), ['BTC', 'ETH', 'BNB', 'USDT', 'USDC', 'TRX', 'BUSD']);
});

test('a file as an editor saves it reads the same', async () => {
    const { xpub } = bsc().networks.bsc;
    const saved = `\ufeff{\r\n"networks": {" BSC": {"node": "${NODE}", "xpub": " ${xpub} "}}}\r\n`;
    const [messy, clean] = [await read(saved), await read(bsc())];
    assert.equal(messy.networks.bsc.key.fingerprint, clean.networks.bsc.key.fingerprint);
});

for (const [fault, config, reason] of [
    ['a private key', bsc({ xpub: OWN.privateExtendedKey }), /private key or seed phrase/],
    ['a seed phrase', bsc({ xpub: PHRASE }), /private key or seed phrase/],
    ['a raw private key', bsc({ key: `0x${'ab'.repeat(32)}` }), /private key or seed phrase/],
    ['a public test key', bsc({ xpub: TEST_KEYS.evm.xpub }), /public test key/],
    ['a mistyped key', bsc({ xpub: `${OWN.publicExtendedKey}x` }), /xpub is not a valid key/],
    ["an address's key", bsc({ xpub: OWN.deriveChild(0).publicExtendedKey }), /account's key/],
    ['a misspelt field', bsc({ token: {} }), /bsc.token is unknown/],
    ['an unknown network', { networks: { solana: {} } }, /solana is unknown/],
    ['a node with no scheme', bsc({ node: 'user:hunter2@localhost' }), /node must be an address/],
    ['a bad contract', bsc({ tokens: { USDT: '0x123' } }), /USDT is not a valid address/],
    [
        'a feed on a network that is left out',
        { ...bsc(), feeds: { BTC: { network: 'ethereum', address: TEST_KEYS.evm.addresses[0] } } },
        /not among the networks/,
    ],
    ['broken JSON', `{"networks": {\n"bsc": {"node": "${NODE}",}}}`, /not valid JSON at line 2/],
]) {
    test(`${fault} is refused in one line that repeats no secret`, async () => {
        const error = await read(config).catch((refusal) => refusal);
        assert.ok(error instanceof SetupError, String(error));
        assert.match(error.message, reason);
        assert.doesNotMatch(error.message, /\n|hunter2|xprv|abandon|abab/);
    });
}
