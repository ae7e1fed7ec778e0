/** A feed writes at least once a heartbeat. The margin is for that write to be mined and read. */
function feed(network, address, heartbeatSeconds) {
    return {
        network,
        address,
        maxAgeSeconds: heartbeatSeconds + Math.max(60, heartbeatSeconds / 100),
    };
}

/** Chainlink's dollar feeds on the main networks. One that is retired grows old and is left out. */
export const MAIN_FEEDS = {
    BTC: feed('bsc', '0x264990fbd0A4796A3E3d8E37C4d5F87a3aCa5Ebf', 60),
    ETH: feed('bsc', '0x9ef1B8c0E4F7dc8bF5719Ea496883DC6401d5b2e', 60),
    BNB: feed('bsc', '0x0567F2323251f0Aab15c8dFb1967E4e8A7D42aeE', 27),
    USDT: feed('bsc', '0xB97Ad0E74fa7d920791E90258A6E2085088b4320', 900),
    USDC: feed('bsc', '0x51597f405303C4377E36123cBc172b13269EA163', 900),
    TRX: feed('bsc', '0xF4C5e535756D11994fCBB12Ba8adD0192D9b88be', 600),
    BUSD: feed('bsc', '0xcBb98864Ef56E9042e7d2efef76141f15731B82f', 900),
    NGN: feed('ethereum', '0x3e59bc23ea3f39e69b5e662B6fC5e7e6D22B6914', 86_400),
};
