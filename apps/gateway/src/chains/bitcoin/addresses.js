import { ripemd160 } from '@noble/hashes/legacy.js';
import { hex } from '@scure/base';
import { Address, NETWORK, Script, TEST_NETWORK, p2wpkh, utils } from '@scure/btc-signer';
import { hash160 } from '@scure/btc-signer/utils.js';

// A key is the 20-byte hash, in hex, of the public key or the script that an address stands for.

const FORMATS = { main: NETWORK, test: TEST_NETWORK, regtest: { ...TEST_NETWORK, bech32: 'bcrt' } };

function attempt(task) {
    try {
        return task();
    } catch {
        return undefined;
    }
}

/** `chainName` is the node's word for its chain. All public test chains write addresses alike. */
export function addressOf(publicKey, chainName) {
    return p2wpkh(publicKey, FORMATS[chainName] ?? FORMATS.test).address;
}

/** Null also for Taproot: its spends do not show their address, so none can be a known sender. */
export function keyOf(address) {
    const decoded = Object.values(FORMATS)
        .map((format) => attempt(() => Address(format).decode(address)))
        .find(Boolean);
    if (!decoded?.hash) return null;
    return hex.encode(decoded.type === 'wsh' ? ripemd160(decoded.hash) : decoded.hash);
}

/** The key that an output pays, if it is P2WPKH, the only kind that we give out. */
export function keyPaidBy({ script }) {
    const isP2wpkh = script.length === 22 && script[0] === 0 && script[1] === 20;
    return isP2wpkh ? hex.encode(script.subarray(2)) : null;
}

/**
 * The key that an input spends from. An input ends with the public key or script that its address
 * is the hash of, so the node need not keep an index of old transactions.
 */
export function keySpentBy({ finalScriptSig }, lastWitnessItem) {
    const shown =
        finalScriptSig.length > 0
            ? attempt(() => Script.decode(finalScriptSig).at(-1))
            : lastWitnessItem;
    return utils.isBytes(shown) ? hex.encode(hash160(shown)) : null;
}
