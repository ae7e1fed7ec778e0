import { decimal } from '@crypto-naira/rails/schemas';
import { SECOND } from '@crypto-naira/service/time';
import { plain } from '@crypto-naira/shared/amounts';
import * as AbiFunction from 'ox/AbiFunction';

// A reading is `{price, updatedAt, headTime}`: a feed's answer, and its node's head just before.

const MAX_HEAD_AGE_MS = 90 * SECOND;
const MAX_AHEAD_MS = 15 * SECOND;

const DECIMALS = AbiFunction.from('function decimals() returns (uint8)');
const LATEST_ROUND = AbiFunction.from(
    'function latestRoundData() returns (uint80, int256, uint256, uint256, uint80)',
);

export function isPrice(text) {
    return decimal.safeParse(text).success && text !== '0';
}

export async function readAnswer(chain, address) {
    async function ask(abi) {
        const reply = await chain.call(address, AbiFunction.encodeData(abi));
        if (reply === '0x') throw new Error(`There is no feed at ${address}`);
        return AbiFunction.decodeResult(abi, reply);
    }
    const [[, answer, , updatedAt], decimals] = await Promise.all([
        ask(LATEST_ROUND),
        ask(DECIMALS),
    ]);
    return { price: plain(`${answer}e-${decimals}`), updatedAt: Number(updatedAt) * SECOND };
}

/** Why nothing may be priced from `reading` at `now`, or undefined if it is good. */
export function faultOf({ price, updatedAt, headTime }, { maxAgeSeconds }, now) {
    // If our clock is behind the chain's, an old answer must not pass for a fresh one.
    const age = Math.max(now, headTime) - updatedAt;
    if (now - headTime > MAX_HEAD_AGE_MS) return "Its node's newest block is over 90 seconds old";
    if (!isPrice(price)) return 'Its answer is zero, negative or out of range';
    if (age < -MAX_AHEAD_MS) return 'Its answer is dated in the future';
    if (age > maxAgeSeconds * SECOND) return `Its answer is over ${maxAgeSeconds} seconds old`;
}
