import { describeDatabase } from '@crypto-naira/service/db/open';
import { taskEnvironment } from '@crypto-naira/service/settings';
import { newPassword, requiredText } from '@crypto-naira/shared/schemas/fields';
import { Argument, Command, InvalidArgumentError, Option } from 'commander';
import { z } from 'zod';
import { ROLES } from '../apps/api/src/features/staff/roles.js';
import { readSettings } from '../apps/api/src/settings.js';

function checkedBy(schema) {
    return (text) => {
        const { data, error } = schema.safeParse(text);
        if (error) throw new InvalidArgumentError(error.issues[0].message);
        return data;
    };
}

const inCapitals = (text) => text.trim().toUpperCase();
const email = checkedBy(z.string().trim().toLowerCase().email('That is not an e-mail address.'));
const tier = checkedBy(
    z.coerce.number({ message: 'A tier is a number, such as 2.' }).int().min(1).max(100),
);
const time = checkedBy(
    z.union([z.string().date('Give a date as YYYY-MM-DD.'), z.string().datetime({ offset: true })]),
);

async function run(...parameters) {
    const command = parameters.at(-1);
    const named = command.registeredArguments.map((argument, place) => [
        argument.name(),
        parameters[place],
    ]);
    const settings = readSettings(taskEnvironment(process.env));
    const { runAdminTask } = await import('../apps/api/src/admin/run.js');
    const input = { ...Object.fromEntries(named), ...command.opts() };
    const { lines, failed } = await runAdminTask(settings, command.name(), input);
    console.log(
        [...lines, ...(failed ? [] : [`Database: ${describeDatabase(settings)}`])].join('\n'),
    );
    if (failed) process.exitCode = 1;
}

export function adminCommand() {
    const admin = new Command('admin').description("do an operator's task");
    const task = (name, description) => admin.command(name).description(description).action(run);

    task('add-agent', 'add a support agent, or give one a new password')
        .argument('<email>', "the agent's e-mail address", email)
        .option('--name <name>', 'the name that the console shows')
        .addOption(new Option('--role <role>', 'a new one is an agent').choices(ROLES))
        .option('--new-authenticator', 'for a lost phone: they enrol again at their next sign-in')
        .option(
            '--password <password>',
            'without it, one is made and printed',
            checkedBy(newPassword),
        );
    task('remove-agent', 'remove a support agent').argument(
        '<email>',
        "the agent's e-mail address",
        email,
    );
    task('set-role', "change an agent's role")
        .argument('<email>', "the agent's e-mail address", email)
        .addArgument(new Argument('<role>').choices(ROLES));
    task('set-tier', "set a user's tier")
        .argument('<user>', 'a phone number, e-mail address or username')
        .argument('<tier>', '1 or 2', tier);
    task(
        'reconcile',
        'check the ledger against itself and the rails; exits 1 on a difference',
    ).option('--since <date>', 'compare with the rails only from this date', time);
    task('resolve', 'end a payout, transfer or bill that the rails cannot settle')
        .argument('<reference>', "the transaction's reference", inCapitals)
        .addArgument(
            new Argument('<outcome>', 'failed gives the money back').choices(['paid', 'failed']),
        )
        .requiredOption(
            '--reason <text>',
            'why, for the log',
            checkedBy(requiredText('Give a reason.', 500)),
        )
        .option('--session-id <id>', 'the NIP session id of a paid payout')
        .option('--token <token>', 'the token of a paid power bill');
    task('pause-trading', 'stop all buying and selling');
    task('resume-trading', 'allow buying and selling again');
    task('pause-payouts', 'hold and refuse all payments to banks and billers');
    task('resume-payouts', 'send what was held, and allow payouts and transfers again');
    for (const [name, description] of [
        ['disable-asset', 'stop trading in one asset'],
        ['enable-asset', 'allow trading in it again'],
    ])
        task(name, description).argument('<code>', 'such as BUSD', inCapitals);
    return admin;
}
