/**
 * The networks that the gateway can follow.
 *
 *   family           its folder in chains/
 *   fastestBlockMs   less than its blocks ever take on average
 *   tokens           the contracts on its main chain
 */
export const NETWORKS = {
    bitcoin: { family: 'bitcoin', coin: 'BTC', fastestBlockMs: 300_000, tokens: {} },
    ethereum: {
        family: 'evm',
        coin: 'ETH',
        fastestBlockMs: 6000,
        tokens: {
            USDT: '0xdAC17F958D2ee523a2206206994597C13D831ec7',
            USDC: '0xA0b86991c6218b36c1d19D4a2e9Eb0cE3606eB48',
        },
    },
    bsc: {
        family: 'evm',
        coin: 'BNB',
        fastestBlockMs: 250,
        tokens: {
            USDT: '0x55d398326f99059fF775485246999027B3197955',
            USDC: '0x8AC76a51cc950d9822D68b83fE1Ad97B32Cd580d',
            BUSD: '0xe9e7CEA3DedcA5984780Bafc599bD69ADd087D56',
        },
    },
    tron: {
        family: 'tron',
        coin: 'TRX',
        fastestBlockMs: 2000,
        tokens: { USDT: 'TR7NHqjeKQxGTCi8q8ZY4pL8otSzgjLj6t' },
    },
};
