import { formatRate } from '@crypto-naira/shared/format';
import { DEMO } from '../../cli/demo.js';
import { DOLLAR_PRICES, NAIRA_PER_DOLLAR, WALLET_KEY } from './chain.js';

const quoted = (word) => `'${word.replaceAll("'", String.raw`'\''`)}'`;

/** What a devnet prints once it is ready. */
export function welcome({ railsUrl, publicUrl }, { node, chainId, tokens }, { DATA_DIR }) {
    const command = `${DATA_DIR ? `DATA_DIR=${quoted(DATA_DIR)} ` : ''}npm run devnet -- send`;
    const prices = Object.entries(DOLLAR_PRICES).map(([code, price]) => `${code} $${price}`);
    return `
Crypto Naira is running on a local chain. No money here is real.

  Open this:        ${railsUrl}
  The app alone:    ${publicUrl}
  Ready account:    ${DEMO.contact}, password ${DEMO.password}, PIN ${DEMO.pin}
  Price feeds:      ${prices.join(', ')}; ${formatRate(NAIRA_PER_DOLLAR)} to the dollar

Tap Receive, copy the address, and send it coins from another terminal:

  ${command} <address> 100
  ${command} <address> 0.04 ETH

Or send from a browser wallet, with this network and account:

  RPC address:      ${node}
  Chain id:         ${chainId}
  Funded test key:  ${WALLET_KEY}
  USDT token:       ${tokens.USDT}
  USDC token:       ${tokens.USDC}

Every key here is public, so never send real coins to these addresses.
Each start begins with a new chain and no other accounts. Press Ctrl+C to stop.`;
}
