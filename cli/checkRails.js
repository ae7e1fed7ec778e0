import { PARTS } from '@crypto-naira/rails/protocol';
import { commonSettings, httpUrl, parseEnvironment } from '@crypto-naira/service/settings';
import { SetupError } from '@crypto-naira/service/setupError';
import { parseContact } from '@crypto-naira/shared/typedContact';
import { Command, InvalidArgumentError } from 'commander';

const LABELS = { passed: 'ok  ', failed: 'FAIL', skipped: 'skip' };

const HELP = `
Settings are environment variables:
  MODE          live or sandbox; the default is live if RAILS_TOKEN is set
  RAILS_TOKEN   the connector's token; the sandbox's is found in DATA_DIR (.data)
In live mode it pays nothing, makes nothing and sends no message. In sandbox mode it
does all three, once the connector has refused a wrong token and live mode.`;

function readSettings(env) {
    const schema = commonSettings.pick({ MODE: true, RAILS_TOKEN: true });
    // With no token given, the only one there can be is the sandbox's.
    const MODE = env.MODE || (env.RAILS_TOKEN ? 'live' : 'sandbox');
    return parseEnvironment({ ...env, MODE }, { live: schema, sandbox: schema });
}

function addParts(typed, earlier = []) {
    const parts = typed.toLowerCase().match(/[^\s,]+/g);
    if (!parts?.every((part) => PARTS.includes(part)))
        throw new InvalidArgumentError(`After the URL, choose from ${PARTS.join(', ')}.`);
    return [...new Set([...earlier, ...parts])];
}

function addContact(typed, earlier = []) {
    const { value, error } = parseContact(typed);
    if (error) throw new InvalidArgumentError(error);
    return [...earlier, value];
}

function codeAndNumber(example) {
    return (typed) => {
        const match = typed.trim().match(/^(?<code>[^\s:]+):(?<number>\d+)$/);
        if (!match) throw new InvalidArgumentError(`Give it like ${example}.`);
        return match.groups;
    };
}

async function run(typedUrl, { part: parts, ...options }) {
    const { data: url } = httpUrl.safeParse(typedUrl);
    if (!url) throw new SetupError("Give the connector's address like http://127.0.0.1:5003.");
    const { MODE: mode, RAILS_TOKEN: token } = readSettings(process.env);
    const { checkRails } = await import('@crypto-naira/rails/check/index');

    const counts = { passed: 0, failed: 0, skipped: 0 };
    for await (const verdict of checkRails({ url, token, mode, parts, ...options })) {
        const { subject, name, result, detail } = verdict;
        counts[result]++;
        console.log(`${LABELS[result]}  ${subject.padEnd(9)}  ${name}${detail && `: ${detail}`}`);
    }
    console.log(`\n${counts.passed} passed, ${counts.failed} failed, ${counts.skipped} skipped.`);
    if (counts.failed > 0) process.exitCode = 1;
}

export function checkRailsCommand() {
    return new Command('check-rails')
        .description('test a connector against the rails protocol; exits 1 on a fault')
        .argument('<url>', "the connector's address")
        .option(
            '--part <parts...>',
            `what it must serve, from ${PARTS.join(', ')} (default: what it does)`,
            addParts,
        )
        .option(
            '--account <bank:number>',
            'a bank account to look up and pay',
            codeAndNumber('058:0123456789'),
        )
        .option(
            '--customer <biller:number>',
            "a biller's customer to look up and pay",
            codeAndNumber('ikedc:45012345678'),
        )
        .option(
            '--to <contact>',
            'a phone number or e-mail address to send to; can be repeated',
            addContact,
        )
        .addHelpText('after', HELP)
        .action(run);
}
