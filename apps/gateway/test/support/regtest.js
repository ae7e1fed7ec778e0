import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { bech32 } from '@scure/base';
import which from 'which';
import { eventually } from '../../../../scripts/eventually.js';
import { freePort } from '../../../../scripts/processes.js';
import { createNode } from '../../src/chains/node.js';

const FLAGS = [
    '-regtest',
    '-listen=0',
    '-dnsseed=0',
    '-connect=0',
    '-rpcbind=127.0.0.1',
    '-rpcallowip=127.0.0.1',
    '-rpcuser=test',
    '-rpcpassword=test',
    '-fallbackfee=0.0002',
    '-keypool=5',
];

// These make Litecoin's blocks and mempool behave as Bitcoin's do.
const LITECOIN_FLAGS = ['-vbparams=mweb:-2:0', '-mempoolreplacement=1', '-walletrbf=1'];

function findProgram() {
    const { BITCOIND } = process.env;
    const program = which.sync(BITCOIND || 'litecoind', { nothrow: true });
    if (!program) throw new Error('Install litecoind, or set BITCOIND to a bitcoind.');
    return { program, flags: BITCOIND ? FLAGS : [...FLAGS, ...LITECOIN_FLAGS] };
}

function withPrefix(prefix, address) {
    return bech32.encode(prefix, bech32.decode(address).words);
}

/**
 * A private Bitcoin chain on loopback, with a funded wallet that plays the outside world. Addresses
 * go in and come out as `bcrt1…`, whatever the node's own prefix is.
 */
export async function startRegtest() {
    const { program, flags } = findProgram();
    const home = mkdtempSync(join(tmpdir(), 'crypto-naira-regtest-'));
    const port = await freePort();
    const url = `http://test:test@127.0.0.1:${port}`;
    const { rpc } = createNode(url);
    let child, exited;

    async function start(...more) {
        child = spawn(program, [...flags, `-datadir=${home}`, `-rpcport=${port}`, ...more], {
            stdio: ['ignore', 'ignore', 'inherit'],
        });
        exited = once(child, 'exit');
        // A failed test that never stops it must still be able to end.
        child.unref();
        await eventually(() => rpc('getblockcount'));
    }

    process.once('exit', () => {
        child.kill('SIGKILL');
        rmSync(home, { recursive: true, force: true, maxRetries: 3 });
    });
    await start();
    await rpc('createwallet', { wallet_name: 'world', load_on_startup: true });
    const miner = await rpc('getnewaddress', ['', 'bech32']);
    const native = (address) => withPrefix(bech32.decode(miner).prefix, address);
    const outputsOf = (amounts) =>
        Object.entries(amounts).map(([address, amount]) => ({ [native(address)]: amount }));
    const mine = (blocks = 1, to = miner) => rpc('generatetoaddress', [blocks, native(to)]);
    const signed = async (raw) => (await rpc('signrawtransactionwithwallet', [raw])).hex;
    await mine(120);

    return {
        url,
        rpc,
        mine,
        start,
        async stop() {
            child.ref();
            child.kill();
            await exited;
        },
        newAddress: async () => withPrefix('bcrt', await rpc('getnewaddress', ['', 'bech32'])),
        /** Pays `{address: amount}` in that order, with the change last, and gives the txid. */
        async pay(amounts) {
            const outputs = outputsOf(amounts);
            const { hex } = await rpc('fundrawtransaction', [
                await rpc('createrawtransaction', [[], outputs]),
                { changePosition: outputs.length, replaceable: true },
            ]);
            return rpc('sendrawtransaction', [await signed(hex)]);
        },
        /** A raw transaction that spends the coins of the wallet's `txid` on something else. */
        async doubleSpend(txid) {
            const { hex } = await rpc('gettransaction', [txid]);
            const { vin } = await rpc('decoderawtransaction', [hex]);
            return signed(
                await rpc('createrawtransaction', [vin, outputsOf({ [miner]: '0.001' })]),
            );
        },
        /** Mines a block of just these raw transactions, whatever the mempool holds. */
        mineOnly: (transactions) => rpc('generateblock', [miner, transactions]),
    };
}
