import { fork } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import { setTimeout as sleep } from 'node:timers/promises';
import { SetupError } from '@crypto-naira/service/setupError';
import * as Hex from 'ox/Hex';
import * as Value from 'ox/Value';
import { createNode } from '../../apps/gateway/src/chains/node.js';

// Fixed, so that a call which reverts is mined too, and not refused by the node's estimate.
const GAS = Hex.fromNumber(2_000_000);

/** Drives the anvil at `url`. Its `accounts` hold coin, and the node signs for them. */
export async function connectAnvil(url) {
    const { rpc, close } = createNode(url);
    const accounts = await rpc('eth_accounts');

    /** Waits until a transaction is mined. */
    async function receiptOf(txid) {
        const receipt = await rpc('eth_getTransactionReceipt', [txid]);
        return receipt ?? sleep(10).then(() => receiptOf(txid));
    }

    /**
     * Sends a transaction with `amount` of the coin, and returns its id. Where each transaction
     * gets a block at once, as it does by default, this waits for that block.
     */
    async function send({ from = accounts[0], amount = '0', ...fields }) {
        const value = Hex.fromNumber(Value.fromEther(amount));
        const txid = await rpc('eth_sendTransaction', [{ from, value, gas: GAS, ...fields }]);
        if (await rpc('anvil_getAutomine')) await receiptOf(txid);
        return txid;
    }

    const mine = (blocks = 1) => rpc('anvil_mine', [Hex.fromNumber(blocks)]);
    return { url, accounts, rpc, send, receiptOf, mine, close };
}

async function announcedUrl(output) {
    for await (const line of createInterface({ input: output })) {
        const [, address] = line.match(/^Listening on (\S+)/) ?? [];
        if (address) return `http://${address}`;
    }
}

/**
 * Starts a local EVM node on loopback, at a free port unless one is given. `words` are more of
 * anvil's own options. It ends when this process does.
 */
export async function startAnvil({ port = 0, chainId = 31337, words = [] } = {}) {
    const child = fork(
        new URL('anvilProcess.js', import.meta.url),
        ['--host', '127.0.0.1', '--port', port, '--chain-id', chainId, ...words].map(String),
        { execArgv: [], stdio: ['ignore', 'pipe', 'pipe', 'ipc'] },
    );
    const closed = once(child, 'close');
    let complaint = '';
    child.stderr.on('data', (text) => (complaint += text));

    const url = await announcedUrl(child.stdout);
    if (!url) {
        await closed;
        throw new SetupError(`anvil did not start on port ${port}. ${complaint.split('\n')[0]}`);
    }
    child.stdout.resume();
    // A failed test that never stops it must still be able to end.
    const handles = [child, child.stdout, child.stderr];
    for (const handle of [...handles, child.channel]) handle.unref();

    const anvil = await connectAnvil(url);
    async function stop() {
        await anvil.close();
        for (const handle of handles) handle.ref();
        child.kill();
        await closed;
    }
    return { ...anvil, chainId, stop };
}
