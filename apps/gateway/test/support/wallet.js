import { CLI, runCli, startProcess } from '../../../../scripts/processes.js';
import { clientFor } from '../../../../scripts/sandboxEnv.js';
import { prepareGateway } from './gateway.js';
import { asReceiver } from './receiver.js';

export { TEST_KEYS } from './gateway.js';

export const PIN = '4821';
export const PASSWORD = 'a long password';

/**
 * The real API on the real gateway, each a process. The gateway serves chains if `config` has
 * networks, prices if it has feeds, and messages if `env` has SMTP_URL or SMS_URL. The sandbox
 * serves the rest.
 */
export async function startWallet({ config = {}, env: more } = {}) {
    const gateway = await prepareGateway({ config, env: more });
    const env = {
        ...(config.networks && { RAILS_CHAINS_URL: gateway.url }),
        ...(config.feeds && { RAILS_PRICES_URL: gateway.url }),
        ...((more?.SMTP_URL || more?.SMS_URL) && { RAILS_MESSAGES_URL: gateway.url }),
        ...gateway.env,
    };
    const [rails] = await Promise.all([startProcess(CLI, ['rails'], env), gateway.start()]);
    let api = await startProcess(CLI, ['api'], env);
    const sandbox = clientFor(env);
    let users = 0;

    /** A user with a PIN and a bank account. The sandbox must be serving messages. */
    async function newUser() {
        const user = await sandbox.signUp({
            contact: `user${++users}@example.com`,
            password: PASSWORD,
            fullName: 'Ada Obi',
        });
        await user.api('POST', '/auth/pin', { pin: PIN });
        await user.api('POST', '/bank-accounts', {
            bankCode: '058',
            accountNumber: '0123456789',
        });
        return user;
    }

    return {
        env,
        gateway,
        sandbox,
        api: {
            stop: (signal) => api.stop(signal),
            async start() {
                api = await startProcess(CLI, ['api'], env);
            },
        },
        admin: (...words) => runCli(['admin', ...words], env),
        newUser,
        newReceiver: async (assetCode) => asReceiver(await newUser(), gateway, assetCode),
        stop: () => Promise.all([api.stop(), gateway.stop(), rails.stop()]),
    };
}
