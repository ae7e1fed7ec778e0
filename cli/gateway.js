import { taskEnvironment } from '@crypto-naira/service/settings';
import { runUntilStopped } from '@crypto-naira/service/shutdown';
import { Command, InvalidArgumentError } from 'commander';
import { NETWORKS } from '../apps/gateway/src/mainNetworks.js';

const SETTINGS_HELP = `
Settings are environment variables:
  GATEWAY_CONFIG        the JSON file that names the nodes and public keys
  MODE                  live or sandbox (live)
  HOST, GATEWAY_PORT    where the gateway listens (127.0.0.1, 5002)
  DATA_DIR              its files go in the folder "gateway" here (.data)
  SMTP_URL, MAIL_FROM   the mail server and the sender, for e-mail
  SMS_URL               Kannel's sendsms address, for SMS
Live mode also needs DATABASE_URL, API_URL, RAILS_TOKEN and RAILS_WEBHOOK_SECRET.
docs/gateway.md has the rest.`;

const NETWORK_NAMES = Object.keys(NETWORKS).join(', ');

function wholeNumber(min, max) {
    return (typed) => {
        const number = /^(\d+|\d{1,3}(,\d{3})+)$/.test(typed.trim())
            ? Number(typed.replaceAll(',', ''))
            : NaN;
        if (number >= min && number <= max) return number;
        throw new InvalidArgumentError(`Give a whole number from ${min} to ${max}.`);
    };
}

function networkName(typed) {
    const name = typed.trim().toLowerCase();
    if (Object.hasOwn(NETWORKS, name)) return name;
    throw new InvalidArgumentError(`The networks are ${NETWORK_NAMES}.`);
}

async function settingsFrom(env) {
    const { readGatewaySettings } = await import('../apps/gateway/src/settings.js');
    return readGatewaySettings(env);
}

async function serve() {
    const settings = await settingsFrom(process.env);
    const { startGateway } = await import('../apps/gateway/src/server.js');
    const onReplaced = ({ message }) => {
        console.error(message);
        process.exit(1);
    };
    runUntilStopped(await startGateway(settings, { onReplaced }));
}

async function run(name, input) {
    const { env } = process;
    // skip-addresses comes before a first start, so a named mode may make its data.
    const settings = await settingsFrom(env.MODE ? env : taskEnvironment(env));
    const { runGatewayTask } = await import('../apps/gateway/src/tasks.js');
    const { lines, failed } = await runGatewayTask(settings, { name, input });
    (failed ? console.error : console.log)(lines.join('\n'));
    if (failed) process.exitCode = 1;
}

export function gatewayCommand() {
    const gateway = new Command('gateway')
        .description('run the gateway to your own nodes, mail server and SMS gateway')
        .addHelpText('after', SETTINGS_HELP)
        .action(serve);
    const task = (name, description, inputOf = () => ({})) =>
        gateway
            .command(name)
            .description(description)
            .action((...words) => run(name, inputOf(...words)));

    task('set-dollar-rate', 'override the dollar rate for 24 hours', (usdNgn, { force }) => ({
        usdNgn,
        force,
    }))
        .argument('<naira>', 'naira for one dollar, such as 1,550.50')
        .option('--force', 'allow a move of over 5%');
    task('clear-dollar-rate', 'go back to the dollar rate of the NGN feed');
    task('skip-addresses', 'leave indexes unused, after a restore', (count) => ({
        count,
    })).argument('<count>', 'how many, of each key', wholeNumber(1, 1_000_000));
    task('addresses', 'print a CSV of every address that has been paid, with its derivation path');
    task('rescan', 'read a chain again', (network, height) => ({ network, height }))
        .argument('<network>', NETWORK_NAMES, networkName)
        .argument('<height>', 'the first block to read', wholeNumber(0, 2 ** 31 - 1));
    return gateway;
}
