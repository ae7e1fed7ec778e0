import assert from 'node:assert/strict';
import { spawnSync } from 'node:child_process';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { test } from 'node:test';
import { parseEnv } from 'node:util';
import { readSettings } from '../../../apps/api/src/settings.js';
import { readGatewaySettings } from '../../../apps/gateway/src/settings.js';
import { ROOT } from '../../../scripts/expo.js';

test('systemd accepts the units', () => {
    const units = ['crypto-naira@.service', 'crypto-naira-gateway.service'].map((name) =>
        join(ROOT, 'deploy', name),
    );
    const { status, stderr } = spawnSync('systemd-analyze', ['verify', ...units], {
        encoding: 'utf8',
    });
    assert.deepEqual(
        [status, stderr.split('\n').filter((line) => line.includes('crypto-naira'))],
        [0, []],
    );
});

test('the example settings start nothing until their secrets are filled in, and each is one that is read', () => {
    const text = readFileSync(join(ROOT, '.env.example'), 'utf8');
    const example = parseEnv(text.replace(/^#(?=[A-Z_]+=)/gm, '').replace(/=$/gm, '=""'));
    assert.throws(() => readSettings(example), /JWT_SECRET is required/);
    const secret = 'x'.repeat(32);
    const filled = {
        ...example,
        JWT_SECRET: secret,
        PIN_PEPPER: secret,
        RAILS_TOKEN: secret,
        RAILS_WEBHOOK_SECRET: `whsec_${secret}`,
    };
    const read = Object.keys({ ...readSettings(filled), ...readGatewaySettings(filled) }).map(
        (name) => name.toUpperCase(),
    );
    assert.deepEqual(
        Object.keys(example).filter((name) => !read.includes(name.replaceAll('_', ''))),
        [],
    );
});
