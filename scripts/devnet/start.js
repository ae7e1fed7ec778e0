import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { localUrl, port } from '@crypto-naira/service/settings';
import { SetupError } from '@crypto-naira/service/setupError';
import { startServer } from '../../apps/api/src/server.js';
import { readSettings } from '../../apps/api/src/settings.js';
import { startGateway } from '../../apps/gateway/src/server.js';
import { readGatewaySettings } from '../../apps/gateway/src/settings.js';
import { seedDemo } from '../../cli/demo.js';
import { forkRails } from '../../cli/everything.js';
import { startAnvil } from './anvil.js';
import { NETWORK, assetOn, furnishChain, gatewayConfig } from './chain.js';
import { claimFolder, recordChain } from './folder.js';
import { welcome } from './welcome.js';

/** The rest could name a real database, connector or mail server, which a devnet must never touch. */
const HONOURED = [
    'HOST',
    'PORT',
    'SANDBOX_HOST',
    'SANDBOX_PORT',
    'PUBLIC_URL',
    'RATE_LIMIT_PER_MINUTE',
];
const DEMO_HOLDINGS = { USDT: '1000', ETH: '0.4' };

function environmentOf(given, folder) {
    const env = {
        ...Object.fromEntries(HONOURED.map((name) => [name, given[name] ?? ''])),
        MODE: 'sandbox',
        DATA_DIR: folder,
        LOG_LEVEL: given.LOG_LEVEL || 'error',
        GATEWAY_CONFIG: join(folder, 'gateway.json'),
    };
    const app = readSettings(env);
    function portOf(name, offset) {
        const { data, error } = port.safeParse(given[name] || app.port + offset);
        if (error) throw new SetupError(`${name} ${error.issues[0].message}.`);
        return data;
    }
    const ports = { GATEWAY_PORT: portOf('GATEWAY_PORT', 2), NODE_PORT: portOf('NODE_PORT', 3) };
    const gatewayUrl = localUrl(app.host, ports.GATEWAY_PORT);
    return { ...env, ...ports, RAILS_CHAINS_URL: gatewayUrl, RAILS_PRICES_URL: gatewayUrl };
}

async function sendDemoCoins(anvil, chain, user) {
    for (const [code, amount] of Object.entries(DEMO_HOLDINGS)) {
        const { address } = await user.api('GET', `/wallets/${code}/address?network=${NETWORK}`);
        await (await assetOn(anvil, chain, code)).transfer(address, amount);
    }
}

/** Runs the gateway and the API here. The node and the sandbox are processes that end with this one. */
export async function startDevnet(given) {
    const folder = await claimFolder(given);
    const env = environmentOf(given, folder);
    const settings = readSettings(env);

    const [anvil] = await Promise.all([startAnvil({ port: env.NODE_PORT }), forkRails(env)]);
    const chain = await furnishChain(anvil);
    writeFileSync(env.GATEWAY_CONFIG, JSON.stringify(gatewayConfig(chain), null, 4));
    const gateway = await startGateway(readGatewaySettings(env), {});
    const server = await startServer(settings);
    await seedDemo(server.ctx, settings.railsUrl, (user) => sendDemoCoins(anvil, chain, user));

    recordChain(folder, chain);
    console.log(welcome(settings, chain, given));
    return {
        async stop() {
            for (const part of [server, gateway, anvil]) await part.stop();
        },
    };
}
