import { hash } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { HARDENED_OFFSET, HDKey } from '@scure/bip32';
import * as evm from '../chains/evm/addresses.js';

const ACCOUNT_DEPTH = 3;

// From SLIP 132.
const VERSIONS = {
    xpub: { public: 0x0488b21e, private: 0x0488ade4 },
    zpub: { public: 0x04b24746, private: 0x04b2430c },
    tpub: { public: 0x043587cf, private: 0x04358394 },
    vpub: { public: 0x045f1cf6, private: 0x045f18bc },
};

function decode(text, versions) {
    try {
        return versions && HDKey.fromExtendedKey(text, versions);
    } catch {
        return undefined;
    }
}

/** An extended public key, or null if `text` is none. Its `fingerprint` ignores its prefix. */
export function readAccountKey(text) {
    const prefix = text.slice(0, 4);
    const key = decode(text, VERSIONS[prefix]);
    if (!key) return null;
    let receiving;
    return {
        prefix,
        fingerprint: hash('sha256', Buffer.concat([key.chainCode, key.publicKey])).slice(0, 32),
        isAccount: key.depth === ACCOUNT_DEPTH && key.index >= HARDENED_OFFSET,
        isForTestChains: ['tpub', 'vpub'].includes(prefix),
        accountNumber: key.index - HARDENED_OFFSET,
        /** The key at /0/index, with the hash that Bitcoin knows it by and the one that the rest do. */
        derive(index) {
            receiving ??= key.deriveChild(0);
            const { publicKey, pubKeyHash } = receiving.deriveChild(index);
            const keccak = Buffer.from(evm.keyOf(evm.addressOf(publicKey)), 'hex');
            return { publicKey, hash160: pubKeyHash, keccak };
        },
    };
}

/** Whether it comes from BIP 39's test phrase, which everyone knows. */
export function isPublicTestKey({ fingerprint }) {
    const { about, ...keys } = JSON.parse(readFileSync(new URL('testKeys.json', import.meta.url)));
    return Object.values(keys).some(({ xpub }) => readAccountKey(xpub).fingerprint === fingerprint);
}
