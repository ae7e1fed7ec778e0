import { CRYPTO_DIGITS, plain } from '@crypto-naira/shared/amounts';
import { LRUCache } from 'lru-cache';
import { NodeError } from './node.js';

// What Ethereum, BSC and Tron have in common. A key is an address as 40 lower-case hex digits.

/** keccak256 of `Transfer(address,address,uint256)`. */
export const TRANSFER_TOPIC = 'ddf252ad1be2c89b69c2b068fc378daa952ba7f163c4a11628f55a4df523b3ef';
export const UNKNOWN = 'UNKNOWN';

const WORD = /^[0-9a-f]{64}$/;
const MAX_DECIMALS = 40;
const MAX_AMOUNT = 10n ** BigInt(CRYPTO_DIGITS) - 1n;

/**
 * A payment's index within its transaction, from its place (from 0) among its own kind. The kinds
 * never meet, so none depends on whether another was read.
 */
export const INDEX = {
    topLevel: 0,
    log: (place) => 2 * place + 1,
    innerCall: (place) => 2 * place + 2,
};

const bare = (hex) => hex.replace(/^0x/, '').toLowerCase();
const fits = (units, decimals) => units <= MAX_AMOUNT * 10n ** BigInt(decimals);

/** A BigInt of smallest units as a decimal, capped at the most that the rails can carry. */
export function amountOf(units, decimals) {
    return fits(units, decimals) ? plain(`${units}e-${decimals}`) : String(MAX_AMOUNT);
}

/**
 * The token transfers among all of one transaction's logs, as `{index, token, from, to, units}`
 * with keys for addresses. Those of zero are left out, and so are collectibles (four topics).
 */
export function tokenTransfers(logs) {
    return logs.flatMap(({ address, topics = [], data = '' }, place) => {
        if (topics.length !== 3 || bare(topics[0]) !== TRANSFER_TOPIC) return [];
        const words = [topics[1], topics[2], data].map(bare);
        if (!words.every((word) => WORD.test(word))) return [];
        const [token, from, to] = [bare(address), ...words].map((hex) => hex.slice(-40));
        const units = BigInt(`0x${words[2]}`);
        return units > 0n ? [{ index: INDEX.log(place), token, from, to, units }] : [];
    });
}

/**
 * Knows tokens by their contracts. `tokens` is the config's `{USDT: address}`; `keyOf` and
 * `addressOf` turn an address into a key and back. `askDecimals(key)` gives the hex that the
 * contract's `decimals()` returned, or '' if that call failed, and throws if the node is down.
 */
export function createTokens({ tokens, keyOf, addressOf, askDecimals }) {
    const assetCodes = new Map(
        Object.entries(tokens).map(([assetCode, address]) => [keyOf(address), assetCode]),
    );
    const known = new LRUCache({ max: 10_000 });

    /** Undefined when the contract does not say. */
    async function decimalsOf(token) {
        if (!known.has(token)) {
            const word = bare(await askDecimals(token));
            const decimals = Number(`0x${word}`);
            if (WORD.test(word) && decimals <= MAX_DECIMALS) known.set(token, { decimals });
            // One of ours is asked again, as its deposits wait for the answer.
            else if (!assetCodes.has(token)) known.set(token, {});
        }
        return known.get(token)?.decimals;
    }

    /** A transfer's `{assetCode, amount, contract?}`. It throws rather than guess at an asset's. */
    async function describe({ token, units }) {
        const assetCode = assetCodes.get(token);
        const contract = addressOf(token);
        const decimals = await decimalsOf(token);
        if (assetCode && decimals === undefined)
            throw new NodeError(`${assetCode}'s contract, ${contract}, did not give its decimals`);
        const amount = amountOf(units, decimals ?? 0);
        // A capped amount is not the true one, so it is never reported as an asset's.
        return assetCode && fits(units, decimals)
            ? { assetCode, amount }
            : { assetCode: UNKNOWN, amount, contract };
    }

    return { decimalsOf, describe };
}
