import { sha256 } from '@noble/hashes/sha2.js';
import { createBase58check, hex } from '@scure/base';
import * as evm from '../evm/addresses.js';

// A Tron address is an Ethereum one behind the byte 0x41, written in Base58Check.

export const PREFIX = '41';

const base58check = createBase58check(sha256);

/** The key of an address in hex, as a node gives it, or null. */
export function keyOfHex(address) {
    return /^41[0-9a-f]{40}$/.test(address) ? address.slice(PREFIX.length) : null;
}

export function keyOf(address) {
    try {
        return keyOfHex(hex.encode(base58check.decode(address)));
    } catch {
        return null;
    }
}

export function addressOfKey(key) {
    return base58check.encode(hex.decode(PREFIX + key));
}

export function addressOf(publicKey) {
    return addressOfKey(evm.keyOf(evm.addressOf(publicKey)));
}
