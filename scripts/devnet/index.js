import { SetupError } from '@crypto-naira/service/setupError';
import { runUntilStopped } from '@crypto-naira/service/shutdown';
import { Command } from 'commander';

const SETTINGS_HELP = `
Settings are environment variables:
  HOST, PORT     where the app listens (127.0.0.1, 5000)
  SANDBOX_PORT   the sandbox's control page (PORT + 1)
  GATEWAY_PORT   the gateway (PORT + 2)
  NODE_PORT      the EVM node, always on 127.0.0.1 (PORT + 3)
  DATA_DIR       its data goes in the folder "devnet" here (.data)`;

const program = new Command('npm run devnet --')
    .description('Runs the wallet on a local EVM node, through the real gateway.')
    .addHelpText('after', SETTINGS_HELP)
    .showHelpAfterError();

program
    .command('start', { isDefault: true })
    .description('start a new chain, the gateway, the sandbox and the app (the default)')
    .action(async () => {
        await import('../build.js');
        const { startDevnet } = await import('./start.js');
        runUntilStopped(await startDevnet(process.env));
    });

program
    .command('send')
    .description('send test coins on the running devnet')
    .argument('<address>', 'as Receive shows it')
    .argument('<amount>', 'such as 100 or 0.05')
    .argument('[asset]', 'USDT, USDC or ETH', 'USDT')
    .action(async (address, amount, asset) => {
        const { send } = await import('./send.js');
        console.log(await send(process.env, { address, amount, asset }));
    });

try {
    await program.parseAsync();
} catch (error) {
    console.error(error instanceof SetupError ? error.message : error);
    process.exit(1);
}
