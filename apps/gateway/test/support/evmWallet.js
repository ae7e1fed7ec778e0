import { startAnvil } from '../../../../scripts/devnet/anvil.js';
import { deploy, deployToken } from '../../../../scripts/devnet/contracts.js';
import { startNodeProxy } from './nodeProxy.js';
import { TEST_KEYS, startWallet } from './wallet.js';

async function startNetwork({ decimals, confirmations }) {
    const anvil = await startAnvil();
    const proxy = await startNodeProxy(anvil.url);
    const usdt = await deployToken(anvil, { symbol: 'USDT', decimals });
    const usdc = await deployToken(anvil, { symbol: 'USDC', decimals });
    const ownSender = anvil.accounts.at(-1);
    return {
        ...anvil,
        proxy,
        usdt,
        usdc,
        ownSender,
        payer: await deploy(anvil, 'Payer'),
        config: {
            node: proxy.url,
            xpub: TEST_KEYS.evm.xpub,
            tokens: { USDT: usdt.address, USDC: usdc.address },
            ownSenders: [ownSender],
        },
        /** Mines enough for the API to credit what is in the newest block. */
        confirm: () => anvil.mine(confirmations - 1),
        stop: () => Promise.all([proxy.stop(), anvil.stop()]),
    };
}

/** The real API and gateway on two anvils, each behind a proxy, with the main networks' decimals. */
export async function startEvmWallet() {
    const [ethereum, bsc] = await Promise.all([
        startNetwork({ decimals: 6, confirmations: 12 }),
        startNetwork({ decimals: 18, confirmations: 15 }),
    ]);
    const networks = { ethereum: ethereum.config, bsc: bsc.config };
    const wallet = await startWallet({ config: { networks } });

    // A user's address is the same on both networks.
    const newUser = () => wallet.newReceiver('ETH');
    const stop = () => wallet.stop().finally(() => Promise.all([ethereum.stop(), bsc.stop()]));
    return { ...wallet, ethereum, bsc, newUser, stop };
}
