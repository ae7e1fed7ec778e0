import { SetupError } from '@crypto-naira/service/setupError';
import { formatCrypto } from '@crypto-naira/shared/format';
import { parseCrypto } from '@crypto-naira/shared/typedAmount';
import * as Address from 'ox/Address';
import { NodeError } from '../../apps/gateway/src/chains/node.js';
import { connectAnvil } from './anvil.js';
import { DOLLAR_PRICES, assetOn } from './chain.js';
import { runningChain } from './folder.js';

const ASSETS = Object.keys(DOLLAR_PRICES);

async function transfer(anvil, asset, to, typedAmount) {
    const { value: amount, error } = parseCrypto(typedAmount, asset);
    if (error) throw new SetupError(error);
    const txid = await asset.transfer(to, amount);
    const what = formatCrypto(amount, asset.code);
    if ((await anvil.receiptOf(txid)).status !== '0x1')
        throw new SetupError(`The chain refused to send ${what}. Try less, or another address.`);
    return `Sent ${what} to ${to} in transaction ${txid}.`;
}

/** Sends coins on the running devnet, from words as they were typed. Returns a line to print. */
export async function send(env, { address, amount, asset }) {
    const [to, code] = [address.trim(), asset.trim().toUpperCase()];
    if (!Address.validate(to))
        throw new SetupError('That is not an Ethereum address. Copy one from Receive in the app.');
    if (!ASSETS.includes(code)) throw new SetupError(`The devnet has only ${ASSETS.join(', ')}.`);

    const chain = await runningChain(env);
    const anvil = await connectAnvil(chain.node);
    try {
        return await transfer(anvil, { code, ...(await assetOn(anvil, chain, code)) }, to, amount);
    } catch (error) {
        throw error instanceof NodeError ? new SetupError(error.message) : error;
    } finally {
        await anvil.close();
    }
}
