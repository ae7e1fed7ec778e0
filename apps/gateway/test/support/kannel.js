import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { writeFileSync } from 'node:fs';
import { delimiter, join } from 'node:path';
import { createInterface } from 'node:readline';
import { eventually } from '../../../../scripts/eventually.js';
import { freePort } from '../../../../scripts/processes.js';
import { scratchFolder, urlAt } from '../../../../scripts/sandboxEnv.js';

// Where Debian's kannel and kannel-extras put their programs.
const PATH = [process.env.PATH, '/usr/sbin', '/usr/lib/kannel/test'].join(delimiter);

const configFor = ({ admin, box, carrier, send }) => `
group = core
admin-port = ${admin}
admin-interface = 127.0.0.1
admin-password = admin
smsbox-port = ${box}
smsbox-interface = 127.0.0.1

group = smsc
smsc = fake
port = ${carrier}
connect-allow-ip = 127.0.0.1

group = smsbox
bearerbox-host = 127.0.0.1
sendsms-port = ${send}
sendsms-interface = 127.0.0.1

group = sendsms-user
username = wallet
password = secret
max-messages = 5
`;

/** A real Kannel, whose carrier is its own fakesmsc. `delivered` has each SMS part that reached it. */
export async function startKannel(t) {
    const [admin, box, carrier, send] = await Promise.all(Array.from({ length: 4 }, freePort));
    const config = join(scratchFolder(), 'kannel.conf');
    writeFileSync(config, configFor({ admin, box, carrier, send }));
    const delivered = [];

    async function run(program, ...words) {
        const child = spawn(program, words.map(String), { env: { PATH }, stdio: 'pipe' });
        await once(child, 'spawn');
        t.after(() => child.kill('SIGKILL'));
        createInterface({ input: child.stderr }).on('line', (line) => {
            const sms = line.match(/Got message \d+: <(?<from>\S+) (?<to>\S+) text (?<text>.*)>$/);
            if (sms) delivered.push({ ...sms.groups });
        });
        return child;
    }

    const statusShows = (pattern) =>
        eventually(async () =>
            pattern.test(await (await fetch(`${urlAt(admin)}/status.txt?password=admin`)).text()),
        );

    await run('bearerbox', '-v', 2, config);
    await statusShows(/Status: running/);
    await run('smsbox', '-v', 2, config);
    const link = await run(
        'fakesmsc',
        '-H',
        '127.0.0.1',
        '-r',
        carrier,
        '-m',
        0,
        '1 2 text unused',
    );
    await statusShows(/smsbox:.*FAKE.*online/s);

    return {
        url: `${urlAt(send)}/cgi-bin/sendsms?username=wallet&password=secret&from=CryptoNaira`,
        textsTo: (phone) => delivered.filter(({ to }) => to === phone).map(({ text }) => text),
        async dropCarrier() {
            link.kill('SIGKILL');
            await statusShows(/FAKE.*connecting/);
        },
    };
}
