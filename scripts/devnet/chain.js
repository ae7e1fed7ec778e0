import { readFileSync } from 'node:fs';
import { Decimal } from '@crypto-naira/shared/amounts';
import { deployFeed, deployToken, tokenAt } from './contracts.js';

// What is on the devnet's chain, which the gateway serves as Ethereum.

export const NETWORK = 'ethereum';

/** Unlike the sandbox's, so that it is plain where a rate came from. */
export const DOLLAR_PRICES = { USDT: '0.999', USDC: '1', ETH: '2500' };
export const NAIRA_PER_DOLLAR = '1600';

/** anvil's second account, whose key anvil publishes. The first is left to `send`. */
export const WALLET_KEY = '0x59c6995e998f97a5a0044966f0945389dc9e86dae88c7a8412f4603b6b78690d';

const TEST_KEYS = new URL('../../apps/gateway/src/addresses/testKeys.json', import.meta.url);

/** Deploys the tokens and feeds, and starts making a block a second. */
export async function furnishChain(anvil) {
    const tokens = {};
    for (const symbol of ['USDT', 'USDC']) {
        const token = await deployToken(anvil, { symbol });
        await token.mint(anvil.accounts[1], '1000000');
        tokens[symbol] = token.address;
    }
    const feeds = {};
    const prices = { ...DOLLAR_PRICES, NGN: Decimal(1).div(NAIRA_PER_DOLLAR).toFixed(8) };
    for (const [code, price] of Object.entries(prices))
        feeds[code] = { network: NETWORK, address: (await deployFeed(anvil, { price })).address };
    await anvil.rpc('evm_setIntervalMining', [1]);
    return { node: anvil.url, chainId: anvil.chainId, tokens, feeds };
}

export function gatewayConfig({ node, tokens, feeds }) {
    const { xpub } = JSON.parse(readFileSync(TEST_KEYS)).evm;
    return { networks: { [NETWORK]: { node, xpub, tokens } }, feeds };
}

/** A token or the chain's own coin, as `{decimals, transfer(to, amount)}`. */
export async function assetOn(anvil, { tokens }, code) {
    return code === 'ETH'
        ? { decimals: 18, transfer: (to, amount) => anvil.send({ to, amount }) }
        : tokenAt(anvil, tokens[code]);
}
